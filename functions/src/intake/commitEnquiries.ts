import type { Alert } from '../../../domain/alerts/alert';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { asNotification } from '../alerts/sendAlert';
import { readExisting } from '../core/records';
import { leadUpdateOver, type WorkspaceData } from '../core/workspaceData';
import { waitForImportOf } from '../importing/importLock';
import { readMembers } from '../team/members';
import { readContactLocks } from './contactLocks';
import { asNewLead, asRepeat, asReturn, type Arrival, type Enquiry, type Intake } from './enquiry';
import { findTimedMatches } from './findMatches';
import { placeEnquiries, type Placement } from './placeEnquiries';
import { rotationFor } from './rotation';

export interface StoredEnquiry {
  leadId: string;
  /** In the owner's inbox, but not yet pushed or mailed. */
  undelivered?: { owner: Member; alert: Alert };
}

interface Attempt extends Pick<Arrival, 'workspace' | 'stage' | 'at'> {
  movesRotation: boolean;
}

/** One try at writing enquiries with distinct ids, all of them or none. Gives each one's result by its id. */
export async function commitEnquiries(
  data: WorkspaceData,
  enquiries: readonly Enquiry[],
  { movesRotation, ...setting }: Attempt,
): Promise<Map<string, StoredEnquiry>> {
  const now = setting.at;
  const contacts = enquiries.map(enquiry => enquiry.fields);
  const ids = enquiries.map(enquiry => enquiry.id);
  const [locks, importLock, takenBefore] = await Promise.all([
    readContactLocks(data, contacts),
    waitForImportOf(data, contacts, now),
    readExisting(data.activities, ids),
  ]);
  const results = new Map<string, StoredEnquiry>(
    takenBefore.map(entry => [entry.id, { leadId: entry.data().leadId }]),
  );
  const matches = await findTimedMatches(data, contacts);
  const leads = byId(matches.map(match => match.lead));
  const fresh = enquiries.filter(enquiry => !results.has(enquiry.id));
  const placements = placeEnquiries(fresh, [...leads.values()]);

  const owners = await readActiveOwners(data, placements, leads);
  const formerOwnerOf = ({ previous }: Placement) => previous && owners.get(previous.ownerId);
  const ownerless = placements.filter(each => !each.joinsId && !formerOwnerOf(each));
  // Read last, which leaves others the least time to take a turn first.
  const rotation = await rotationFor(
    data,
    ownerless.map(({ enquiry }) => enquiry.fields),
    now,
  );

  function takeIn(placement: Placement): Intake {
    const { enquiry, joinsId = '', previous } = placement;
    const joined = leads.get(joinsId);
    if (joined) return asRepeat(enquiry, joined, arrivalFor(joined.ownerId));

    const owner = formerOwnerOf(placement) ?? rotation.nextOwner(enquiry.fields);
    owners.set(owner.id, owner);
    if (previous) return asReturn(enquiry, previous, arrivalFor(owner.id));
    return asNewLead(enquiry, owner.id, setting.stage, now);
  }

  function arrivalFor(ownerId: string): Arrival {
    return { ...setting, ownerId, language: owners.get(ownerId)?.language ?? 'en' };
  }

  const batch = data.db.batch();
  const touched = new Map<string, Lead>();
  for (const placement of placements) {
    const { lead, stageChange, activities, alert } = takeIn(placement);
    leads.set(lead.id, lead);
    touched.set(lead.id, lead);
    for (const activity of activities) batch.create(data.activities.doc(activity.id), activity);
    if (stageChange) {
      batch.create(data.stageChanges.doc(stageChange.id), stageChange);
      locks.take(batch, lead, now);
    }

    const owner = owners.get(lead.ownerId);
    if (owner) batch.set(data.notificationsOf(owner.id).doc(alert.id), asNotification(alert, now));
    results.set(placement.enquiry.id, { leadId: lead.id, undelivered: owner && { owner, alert } });
  }

  for (const lead of touched.values()) {
    const lastUpdateTime = matches.find(match => match.lead.id === lead.id)?.lastUpdateTime;
    if (lastUpdateTime)
      batch.update(data.leads.doc(lead.id), leadUpdateOver(lead, {}), { lastUpdateTime });
    else batch.create(data.leads.doc(lead.id), lead);
  }
  if (placements.some(({ joinsId }) => !joinsId)) importLock.guard(batch);
  if (movesRotation) rotation.saveTurns(batch);
  await batch.commit();
  return results;
}

/** Of the deals that these enquiries join or follow. */
async function readActiveOwners(
  data: WorkspaceData,
  placements: readonly Placement[],
  leads: ReadonlyMap<string, Lead>,
) {
  const ownerIds = placements.flatMap(
    ({ joinsId = '', previous }) => (previous ?? leads.get(joinsId))?.ownerId ?? [],
  );
  return byId((await readMembers(data, ownerIds)).filter(member => member.active));
}
