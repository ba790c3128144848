import { FieldValue } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { refuse } from '../../../domain/refusal';
import { isClash, MOST_CLASHES_LISTED, type Clash } from '../../../domain/team/clashes';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readAll, readExisting, readOne, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';

interface StoredClash {
  id: string;
  /** The lead that was there first, then the one saved over it. */
  leadIds: string[];
  /** Their owners when last looked at, by which a Manager's clashes are found. */
  ownerIds: string[];
  /** Managers who see one side only, and so can dismiss it only for themselves. */
  dismissedByIds: string[];
  at: number;
}

const clashesOf = (data: WorkspaceData) => recordsIn<StoredClash>(data.workspace, 'clashes');

export function clashesNaming(data: WorkspaceData, leadId: string) {
  return data.workspace.collection('clashes').where('leadIds', 'array-contains', leadId);
}

/** Gives the clash's id, which tells nothing of either lead's. */
export async function recordClash(data: WorkspaceData, first: Lead, second: Lead, at: number) {
  const leadIds = [first.id, second.id];
  const ownerIds = [first.ownerId, second.ownerId];
  const id = derivedId('clash', ...[...leadIds].sort());
  await clashesOf(data).doc(id).set({ id, leadIds, ownerIds, dismissedByIds: [], at });
  return id;
}

/** Each is judged by its leads as they now stand, and one that has been settled some other way is dropped. */
export async function findClashes(_: Services, caller: Caller): Promise<Clash[]> {
  const { data, member } = caller;
  const stored = await readNewest(caller);
  const leads = await readLeadsOf(data, stored);
  const sideOf = (lead: Lead) => ({
    ownerId: lead.ownerId,
    lead: oversees(member, lead.ownerId) ? lead : null,
  });

  const batch = data.db.batch();
  const clashes: Clash[] = [];
  for (const clash of stored) {
    const { id, at } = clash;
    const [first, second] = clash.leadIds.map(leadId => leads.get(leadId));
    if (!first || !second || !isClash(first, second)) {
      batch.delete(clashesOf(data).doc(id));
      continue;
    }
    const ownerIds = [first.ownerId, second.ownerId];
    if (ownerIds.join() !== clash.ownerIds.join())
      batch.set(clashesOf(data).doc(id), { ...clash, ownerIds });
    if (ownerIds.some(ownerId => oversees(member, ownerId)))
      clashes.push({ id, at, first: sideOf(first), second: sideOf(second) });
  }
  await batch.commit();
  return clashes;
}

export async function dropClash(_: Services, { data, member }: Caller, { id }: { id: string }) {
  const reference = clashesOf(data).doc(id);
  const clash = await readOne(reference);
  if (!clash) return;
  const leads = [...(await readLeadsOf(data, [clash])).values()];
  const seen = leads.filter(lead => oversees(member, lead.ownerId));

  if (seen.length === leads.length) await reference.delete();
  else if (seen.length === 0) throw refuse('notAllowed');
  else await reference.update({ dismissedByIds: FieldValue.arrayUnion(member.id) });
}

async function readNewest({ data, member }: Caller): Promise<StoredClash[]> {
  const newest = clashesOf(data).orderBy('at', 'desc').limit(MOST_CLASHES_LISTED);
  if (member.role === 'admin') return readAll(newest);
  const ofTeam = chunksOf([member.id, ...member.teamIds], VALUES_PER_QUERY).map(ids =>
    newest.where('ownerIds', 'array-contains-any', ids),
  );
  // The workspace's newest too, since a lead of theirs may have been given to this team.
  const found = await Promise.all([newest, ...ofTeam].map(query => readAll(query)));
  return [...byId(found.flat()).values()]
    .filter(clash => !clash.dismissedByIds.includes(member.id))
    .sort((a, b) => b.at - a.at);
}

async function readLeadsOf(data: WorkspaceData, clashes: StoredClash[]) {
  const leadIds = clashes.flatMap(clash => clash.leadIds);
  return byId((await readExisting(data.leads, leadIds)).map(lead => lead.data()));
}
