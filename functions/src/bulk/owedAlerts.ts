import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { SECOND } from '../../../domain/time';
import { sendAlert } from '../alerts/sendAlert';
import { forEachDue } from '../core/forEachDue';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { asRecords, readOne, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { BulkReceipt } from './receipts';

/** Counts a reassignment's leads, part by part, for the one alert that their new owner gets. */
interface OwedAlert {
  id: string;
  recipientId: string;
  count: number;
  /** The latest part's, so a run that is taken up again after its alert gets another. */
  alertId: string;
  /** When the run counts as abandoned, if no further part has come. */
  dueAt: number;
}

const OWED_ALERTS = 'owedAlerts';

export function owedAlertOf({ data, member }: Caller, runId: string) {
  return recordsIn<OwedAlert>(data.workspace, OWED_ALERTS).doc(derivedId(member.id, runId));
}

export function addToOwedAlert(
  batch: WriteBatch,
  caller: Caller,
  { runId, recipientId }: { runId: string; recipientId: string },
  receipt: BulkReceipt,
  now: number,
): void {
  const owed = {
    recipientId,
    count: FieldValue.increment(receipt.changedCount),
    alertId: receipt.id,
    dueAt: now + CALL_TIMEOUT_SECONDS * SECOND,
  };
  batch.set(owedAlertOf(caller, runId), owed, { merge: true });
}

export async function sendOwedAlert(
  services: Services,
  data: WorkspaceData,
  snapshot: DocumentSnapshot<OwedAlert>,
): Promise<void> {
  const owed = snapshot.data();
  if (!owed) return;
  const recipient = await readOne(data.members.doc(owed.recipientId));
  if (recipient) {
    await sendAlert(services, data, recipient, {
      id: owed.alertId,
      kind: 'leadsAssigned',
      params: { count: owed.count },
      leadId: null,
    });
  }
  await snapshot.ref.delete();
}

export function alertAbandonedReassignments(services: Services, now: number): Promise<void> {
  const owed = services.db.collectionGroup(OWED_ALERTS).withConverter(asRecords<OwedAlert>());
  return forEachDue(owed.where('dueAt', '<=', new Date(now)), (snapshot, data) =>
    sendOwedAlert(services, data, snapshot),
  );
}
