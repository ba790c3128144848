import type { CollectionReference } from 'firebase-admin/firestore';
import { passedOn } from '../../../domain/leads/reassignment';
import type { Lead } from '../../../domain/model/lead';
import { forEachDue } from '../core/forEachDue';
import { asRecords, readOne, recordsIn, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import { recordOptOut } from '../sequences/optOuts';
import { stopClosedEnrolments } from '../sequences/stop';
import type { Services } from '../services';
import { receiptEraser } from '../sync/receipts';
import { mergesIn, survivorIdOf, type MergeRecord } from './merges';

const MOVES_PER_COMMIT = 400;

/** These name their lead, and change in nothing else. */
const HISTORY = ['activities', 'stageChanges', 'whatsAppSenders'];

export function finishInterruptedMerges(services: Services, now: number): Promise<void> {
  const merges = services.db.collectionGroup('merges').withConverter(asRecords<MergeRecord>());
  return forEachDue(merges.where('resumeAt', '<=', new Date(now)), (merge, data) =>
    finishMerge(services, data, merge.data()),
  );
}

/** Moves what still names the erased lead. Each step finds its own work, so it can run again. */
export async function finishMerge(services: Services, data: WorkspaceData, merge: MergeRecord) {
  const survivor = await readKept(data, merge);
  if (survivor) {
    if (merge.wasOptedOut) await recordOptOut(services, data, survivor);
    await stopClosedEnrolments(services, data, [survivor.id]);
    await receiptEraser()(data, { ...survivor, id: merge.id });
  }

  await moveAll(data, merge, data.tasks, (task, kept) =>
    task.done || task.assigneeId !== merge.formerOwnerId ? {} : passedOn(task, kept.ownerId),
  );
  for (const name of HISTORY) await moveAll(data, merge, recordsIn(data.workspace, name));
  await moveAll(data, merge, data.notificationsOf(merge.formerOwnerId));
  await mergesIn(data).doc(merge.id).update({ resumeAt: null });
}

async function moveAll<T extends object>(
  data: WorkspaceData,
  merge: MergeRecord,
  collection: CollectionReference<T>,
  furtherChanges: (record: T, kept: Lead) => Partial<T> = () => ({}),
) {
  const remaining = collection.where('leadId', '==', merge.id).limit(MOVES_PER_COMMIT);

  async function movePage(): Promise<number> {
    const { docs } = await remaining.get();
    const kept = docs.length > 0 && (await readKept(data, merge));
    if (!kept) return 0;
    // This fails, and is tried again, if the kept lead has itself been merged away meanwhile.
    const batch = data.db.batch().update(data.leads.doc(kept.id), leadUpdate({}));
    for (const record of docs) {
      const changes = stored({ ...furtherChanges(record.data(), kept), leadId: kept.id });
      batch.update(record.ref, changes, { lastUpdateTime: record.updateTime });
    }
    await batch.commit();
    return docs.length;
  }

  let moved = MOVES_PER_COMMIT;
  while (moved === MOVES_PER_COMMIT) moved = await retryIfContended(movePage);
}

async function readKept(data: WorkspaceData, { keptId }: MergeRecord) {
  return readOne(data.leads.doc(await survivorIdOf(data, keptId)));
}
