import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { departureOf } from '../../../domain/leads/lifecycle';
import type { Lead } from '../../../domain/model/lead';
import { restorableSince } from '../../../domain/setup/deletedLeads';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { asRecords, pagesOf } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const HISTORY = ['activities', 'stageChanges', 'tasks', 'enrolments'];
const DELETES_PER_COMMIT = 500;

export function eraseDeletedLeads({ db }: Services, now: number): Promise<void> {
  // A restore that began in its last moment has ended by this time.
  const cutOff = new Date(restorableSince(now) - CALL_TIMEOUT_SECONDS * SECOND);
  const leads = db.collectionGroup('leads').withConverter(asRecords<Lead>());
  return forEachDue(leads.where('deletedAt', '<=', cutOff), (lead, data) => erase(data, lead, now));
}

/** The lead goes last, so the next run finds it again if this one is cut off. */
async function erase(data: WorkspaceData, lead: QueryDocumentSnapshot<Lead>, now: number) {
  await Promise.all(HISTORY.map(collection => eraseHistory(data, collection, lead.id)));
  const departure = departureOf(lead.data(), now);
  await data.db
    .batch()
    .delete(lead.ref, { lastUpdateTime: lead.updateTime })
    .set(data.departures.doc(departure.id), departure)
    .commit();
}

async function eraseHistory(data: WorkspaceData, collection: string, leadId: string) {
  const entries = data.workspace.collection(collection).where('leadId', '==', leadId).select();
  for await (const page of pagesOf(entries, DELETES_PER_COMMIT)) {
    const batch = data.db.batch();
    for (const entry of page) batch.delete(entry.ref);
    await batch.commit();
  }
}
