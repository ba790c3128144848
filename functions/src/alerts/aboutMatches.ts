import { oversees } from '../../../domain/access';
import { groupedBy } from '../../../domain/lists';
import { personOf, type Lead } from '../../../domain/model/lead';
import { isClash } from '../../../domain/team/clashes';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readOne } from '../core/records';
import { findMatches } from '../intake/findMatches';
import type { Services } from '../services';
import { recordClash } from '../team/clashes';
import { readSuperior } from '../team/members';
import { colleaguesOf } from './colleagues';
import { sendAlert } from './sendAlert';

interface Seen {
  seenLeadIds: string[];
  /** How many matches the member was shown by their owner's name alone. */
  seenHidden?: number;
}

/** After a lead is saved with a phone or an email that others have. */
export async function alertAboutMatches(
  services: Services,
  caller: Caller,
  lead: Lead,
  seen: Seen,
) {
  const found = await findMatches(caller.data, [lead]);
  const matches = found.filter(match => personOf(match) !== personOf(lead));
  await alertAboutUnseen(services, caller, lead, matches, seen);

  const clashing = matches.filter(match => isClash(lead, match));
  for (const [oldest] of groupedBy(clashing, match => match.ownerId).values())
    await raiseClash(services, caller, oldest, lead);
}

async function alertAboutUnseen(
  services: Services,
  { data, member }: Caller,
  lead: Lead,
  matches: Lead[],
  { seenLeadIds, seenHidden = 0 }: Seen,
) {
  const unlisted = matches.filter(match => !seenLeadIds.includes(match.id));
  const hidden = unlisted.filter(match => !oversees(member, match.ownerId));
  const unseen = unlisted.find(match => oversees(member, match.ownerId)) ?? hidden[seenHidden];
  if (!unseen) return;
  const owner = await readOne(data.members.doc(unseen.ownerId));
  await sendAlert(services, data, member, {
    id: derivedId('duplicate', lead.id, unseen.id),
    kind: 'duplicateFound',
    params: { leadName: lead.name, ownerName: owner?.displayName ?? '' },
    leadId: lead.id,
  });
}

/** Both alerts name only the first lead, which the owner and their Manager may see. */
async function raiseClash(services: Services, caller: Caller, first: Lead, second: Lead) {
  const { data } = caller;
  const now = services.clock();
  const id = await recordClash(data, first, second, now);
  const [owner, rival] = await Promise.all(
    [first, second].map(lead => readOne(data.members.doc(lead.ownerId))),
  );
  if (!owner || !rival) return;

  const colleagues = colleaguesOf(services, caller);
  const about = { id, leadId: first.id };
  const params = { leadName: first.name, byName: rival.displayName };
  const superior = await readSuperior(data, owner, now);
  await colleagues.alert([owner.id], about, () => ({ kind: 'clash', params }));
  await colleagues.alert([superior?.id ?? null], about, () => ({
    kind: 'teamClash',
    params: { ...params, ownerName: owner.displayName },
  }));
}
