import type { Alert } from '../../../domain/alerts/alert';
import { ContactIndex } from '../../../domain/leadFields/addresses';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { firstOpenStage } from '../../../domain/model/workspace';
import { asNotification } from '../alerts/sendAlert';
import { readAll, readExisting } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdate, readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readContactLocks } from './contactLocks';
import { asNewLead, asRepeat, type Enquiry } from './enquiry';
import { findTimedMatches } from './findMatches';
import { loadRotation } from './rotation';

export const ENQUIRIES_PER_COMMIT = 80;

export interface StoredEnquiries {
  /** Each enquiry's lead, by enquiry id. */
  leadIds: Map<string, string>;
  /** In the owners' inboxes, but not yet pushed or mailed. Each has its enquiry's id. */
  alerts: { owner: Member; alert: Alert }[];
}

/** Writes up to `ENQUIRIES_PER_COMMIT` enquiries, all of them or none. */
export async function storeEnquiries(
  { clock }: Services,
  data: WorkspaceData,
  enquiries: Enquiry[],
): Promise<StoredEnquiries> {
  const setup = await readSetup(data);
  // In a crowd, the last tries leave the rotation where it is rather than lose the lead.
  return retryIfContended(({ isLate }) =>
    commitEnquiries(data, setup, enquiries, { now: clock(), movesRotation: !isLate }),
  );
}

async function readSetup(data: WorkspaceData) {
  const [workspace, members, stages] = await Promise.all([
    readWorkspace(data),
    readAll(data.members.where('active', '==', true)),
    readAll(data.stages),
  ]);
  return { workspace, members, stage: firstOpenStage(stages) };
}

async function commitEnquiries(
  data: WorkspaceData,
  { workspace, members, stage }: Awaited<ReturnType<typeof readSetup>>,
  enquiries: Enquiry[],
  { now, movesRotation }: { now: number; movesRotation: boolean },
): Promise<StoredEnquiries> {
  const contacts = enquiries.map(enquiry => enquiry.fields);
  const ids = enquiries.map(enquiry => enquiry.id);
  const [locks, takenBefore] = await Promise.all([
    readContactLocks(data, contacts),
    readExisting(data.activities, ids),
  ]);
  const matches = await findTimedMatches(data, contacts);
  // Read last, which leaves others the least time to take a turn first.
  const rotation = await loadRotation(data, members);

  const membersById = byId(members);
  const known = new ContactIndex(matches.map(match => match.lead));
  const batch = data.db.batch();
  const leadIds = new Map(takenBefore.map(entry => [entry.id, entry.data().leadId]));
  const touched = new Map<string, Lead>();
  const alerts: StoredEnquiries['alerts'] = [];

  function create(enquiry: Enquiry) {
    const created = asNewLead(enquiry, rotation.nextOwner(enquiry.fields), stage, now);
    batch.create(data.stageChanges.doc(created.stageChange.id), created.stageChange);
    locks.take(batch, created.lead, now);
    known.add(created.lead);
    return created;
  }

  function join(enquiry: Enquiry, match: Lead) {
    const language = membersById.get(match.ownerId)?.language ?? 'en';
    return asRepeat(enquiry, touched.get(match.id) ?? match, workspace, language, now);
  }

  for (const enquiry of enquiries) {
    if (leadIds.has(enquiry.id)) continue;
    const match = known.find(enquiry.fields);
    const { lead, activity, alert } = match ? join(enquiry, match) : create(enquiry);
    batch.create(data.activities.doc(activity.id), activity);
    touched.set(lead.id, lead);
    leadIds.set(enquiry.id, lead.id);

    const owner = membersById.get(lead.ownerId);
    if (!owner) continue;
    batch.set(data.notificationsOf(owner.id).doc(alert.id), asNotification(alert, now));
    alerts.push({ owner, alert });
  }

  for (const lead of touched.values()) {
    const lastUpdateTime = matches.find(match => match.lead.id === lead.id)?.lastUpdateTime;
    if (lastUpdateTime) batch.update(data.leads.doc(lead.id), leadUpdate(lead), { lastUpdateTime });
    else batch.create(data.leads.doc(lead.id), lead);
  }
  if (movesRotation) rotation.saveTurns(batch);
  await batch.commit();
  return { leadIds, alerts };
}
