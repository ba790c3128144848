import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { applyAction } from '../../../domain/bulk/applyAction';
import type { BulkPart, SeenLead } from '../../../domain/bulk/calls';
import { byId } from '../../../domain/lists';
import { writeOutcome, type OpTransaction } from '../../../domain/ops/commit';
import { Refusal, refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readExisting, readOne, stored } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { addToAuditLog } from '../team/auditLog';
import { addToOwedAlert } from './owedAlerts';
import { readDocuments } from './readDocuments';
import { RECEIPT_LIFETIME, receiptId, receiptsIn, type BulkReceipt } from './receipts';

/** Writes a part's leads and its receipt in one commit, which fails if any of them changed since it was read. */
export async function commitPart(
  caller: Caller,
  part: BulkPart,
  now: number,
): Promise<BulkReceipt> {
  const { data, member } = caller;
  const { runId, index, action, leads } = part;
  const id = receiptId(member.id, runId, index);
  const seenLeads = byId(leads);
  const [earlier, snapshots, documentsOf] = await Promise.all([
    readOne(receiptsIn(data).doc(id)),
    readExisting(data.leads, [...seenLeads.keys()]).then(byId),
    readDocuments(data, part),
  ]);
  if (earlier) return earlier;

  const batch = data.db.batch();
  const receipt: BulkReceipt = {
    id,
    changedCount: 0,
    refused: [],
    expiresAt: now + RECEIPT_LIFETIME,
  };

  function change(seen: SeenLead) {
    const snapshot = snapshots.get(seen.id);
    if (!snapshot) throw refuse('leadGone');
    const attempt = {
      id: derivedId(id, seen.id),
      workspaceId: data.id,
      createdAt: now,
      action,
      seen,
    };
    const lead = snapshot.data();
    const outcome = applyAction(attempt, member, { ...documentsOf(lead), lead });
    writeOutcome(guardedWriter(batch, data, snapshot.updateTime), outcome);
    if (outcome.lead) receipt.changedCount++;
  }

  for (const seen of seenLeads.values()) {
    try {
      change(seen);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      receipt.refused.push({ leadId: seen.id, reason: error.reason });
    }
  }

  if (action.kind === 'reassign' && action.ownerId !== member.id && receipt.changedCount > 0)
    addToOwedAlert(batch, caller, { runId, recipientId: action.ownerId }, receipt, now);
  if (action.kind === 'delete' && receipt.changedCount > 0)
    addToAuditLog(batch, caller, {
      kind: 'bulkDeletion',
      count: receipt.changedCount,
      key: id,
      at: now,
    });
  batch.create(receiptsIn(data).doc(id), receipt);
  await batch.commit();
  return receipt;
}

/** Adds one lead's documents to a batch. The lead itself is written only over the copy of `lastUpdateTime`. */
function guardedWriter(
  batch: WriteBatch,
  { workspace }: WorkspaceData,
  lastUpdateTime: Timestamp,
): Omit<OpTransaction, 'get'> {
  return {
    set(collection, record) {
      const document = workspace.collection(collection).doc(record.id);
      if (collection === 'leads')
        batch.update(document, stored<object>(record), { lastUpdateTime });
      else batch.set(document, stored<object>(record));
    },
    delete: (collection, id) => batch.delete(workspace.collection(collection).doc(id)),
  };
}
