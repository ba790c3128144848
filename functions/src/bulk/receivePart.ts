import type { BulkAction, BulkPart } from '../../../domain/bulk/calls';
import type { Member } from '../../../domain/model/member';
import type { OpDocuments } from '../../../domain/ops/outcome';
import { sendAlert } from '../alerts/sendAlert';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readExisting, readOne } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { commitPart } from './commitPart';
import { receiptId, receiptsIn } from './receipts';

export async function receivePart(services: Services, caller: Caller, part: BulkPart) {
  const destination = await readDestination(caller.data, part.action);
  const { refused } = await retryIfContended(() =>
    commitPart(caller, part, destination, services.clock()),
  );

  const { recipient } = destination;
  if (part.isLast && recipient && recipient.id !== caller.member.id)
    await alertRecipient(services, caller, part, recipient);
  return { refused };
}

/** The stage or the member that the leads go to. */
async function readDestination(data: WorkspaceData, action: BulkAction): Promise<OpDocuments> {
  switch (action.kind) {
    case 'move':
      return { stage: await readOne(data.stages.doc(action.stageId)) };
    case 'reassign':
      return { recipient: await readOne(data.members.doc(action.ownerId)) };
    default:
      return {};
  }
}

/** One alert counts the leads of every part. */
async function alertRecipient(
  services: Services,
  { data, member }: Caller,
  lastPart: BulkPart,
  recipient: Member,
) {
  const ids = Array.from({ length: lastPart.index + 1 }, (_, index) =>
    receiptId(member.id, lastPart.runId, index),
  );
  const receipts = await readExisting(receiptsIn(data), ids);
  const count = receipts.reduce((sum, receipt) => sum + receipt.data().changedCount, 0);
  if (count === 0) return;
  await sendAlert(services, data, recipient, {
    id: derivedId('bulk', member.id, lastPart.runId),
    kind: 'leadsAssigned',
    params: { count },
    leadId: null,
  });
}
