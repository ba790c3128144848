import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { departureOf } from '../../../domain/leads/lifecycle';
import type { Lead } from '../../../domain/model/lead';
import { restorableSince } from '../../../domain/setup/deletedLeads';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { asRecords, deleteAll } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { receiptEraser } from '../sync/receipts';
import { clashesNaming } from '../team/clashes';

/** Its alerts and webhook deliveries are older than its deletion, so their own 30 days have run out. */
const HISTORY = ['activities', 'stageChanges', 'tasks', 'enrolments', 'whatsAppSenders'];

export function eraseDeletedLeads({ db }: Services, now: number): Promise<void> {
  // A restore that began in its last moment has ended by this time.
  const cutOff = new Date(restorableSince(now) - CALL_TIMEOUT_SECONDS * SECOND);
  const leads = db.collectionGroup('leads').withConverter(asRecords<Lead>());
  const eraseFromReceipts = receiptEraser();
  return forEachDue(leads.where('deletedAt', '<=', cutOff), async (lead, data) => {
    await eraseFromReceipts(data, lead.data());
    await erase(data, lead, now);
  });
}

/** The lead goes last, so the next run finds it again if this one is cut off. */
async function erase(data: WorkspaceData, lead: QueryDocumentSnapshot<Lead>, now: number) {
  const history = HISTORY.map(name =>
    data.workspace.collection(name).where('leadId', '==', lead.id),
  );
  await Promise.all([...history, clashesNaming(data, lead.id)].map(deleteAll));
  const departure = departureOf(lead.data(), now);
  await data.db
    .batch()
    .delete(lead.ref, { lastUpdateTime: lead.updateTime })
    .set(data.departures.doc(departure.id), departure)
    .commit();
}
