import pMap from 'p-map';
import type { Alert } from '../../../domain/alerts/alert';
import { ContactIndex } from '../../../domain/leads/duplicates';
import { byId, chunksOf } from '../../../domain/lists';
import type { Member } from '../../../domain/model/member';
import { firstOpenStage } from '../../../domain/model/workspace';
import { asNotification, deliverAlert } from '../alerts/sendAlert';
import { readAll, readExisting } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdate, readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readContactLocks } from './contactLocks';
import { asNewLead, asRepeat, type Enquiry } from './enquiry';
import { findMatches } from './findMatches';
import { loadRotation } from './rotation';

const ENQUIRIES_PER_COMMIT = 90;

/**
 * The one way in: each enquiry becomes a lead and is assigned, or joins the lead
 * it matches, and the owner is alerted. Returns each enquiry's lead id, by enquiry id.
 */
export async function receiveEnquiries(
  services: Services,
  data: WorkspaceData,
  enquiries: readonly Enquiry[],
): Promise<Map<string, string>> {
  const setup = await readSetup(data);
  const leadIds = new Map<string, string>();
  for (const chunk of chunksOf(enquiries, ENQUIRIES_PER_COMMIT)) {
    // In a crowd, the last tries leave the rotation where it is rather than lose the lead.
    const taken = await retryIfContended(({ isLate }) =>
      commitEnquiries(data, setup, chunk, { now: services.clock(), movesRotation: !isLate }),
    );
    taken.leadIds.forEach((leadId, enquiryId) => leadIds.set(enquiryId, leadId));
    await pMap(taken.alerts, ({ owner, alert }) => deliverAlert(services, owner, alert), {
      concurrency: 20,
    });
  }
  return leadIds;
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
) {
  const contacts = enquiries.map(enquiry => enquiry.fields);
  const [locks, takenBefore] = await Promise.all([
    readContactLocks(data, contacts),
    readExisting(
      data.activities,
      enquiries.map(enquiry => enquiry.id),
    ),
  ]);
  const known = new ContactIndex(await findMatches(data, contacts));
  const rotation = await loadRotation(data, members);
  const membersById = byId(members);

  const batch = data.db.batch();
  const leadIds = new Map(takenBefore.map(entry => [entry.id, entry.data().leadId]));
  const alerts: { owner: Member; alert: Alert }[] = [];

  function create(enquiry: Enquiry) {
    const created = asNewLead(enquiry, rotation.nextOwner(enquiry.fields), stage, now);
    batch.create(data.leads.doc(created.lead.id), created.lead);
    batch.create(data.stageChanges.doc(created.stageChange.id), created.stageChange);
    locks.take(batch, created.lead, now);
    known.add(created.lead);
    return created;
  }

  function join(enquiry: Enquiry) {
    const lead = known.find(enquiry.fields);
    if (!lead) return undefined;
    const repeat = asRepeat(
      enquiry,
      lead,
      workspace,
      membersById.get(lead.ownerId)?.language ?? 'en',
      now,
    );
    batch.update(data.leads.doc(lead.id), leadUpdate(repeat.changes));
    return { ...repeat, lead };
  }

  for (const enquiry of enquiries) {
    if (leadIds.has(enquiry.id)) continue;
    const { lead, activity, alert } = join(enquiry) ?? create(enquiry);
    batch.create(data.activities.doc(activity.id), activity);
    leadIds.set(enquiry.id, lead.id);

    const owner = membersById.get(lead.ownerId);
    if (!owner) continue;
    batch.set(data.notificationsOf(owner.id).doc(alert.id), asNotification(alert, now));
    alerts.push({ owner, alert });
  }

  if (movesRotation) rotation.saveTurns(batch);
  await batch.commit();
  return { leadIds, alerts };
}
