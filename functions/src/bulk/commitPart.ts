import type { WriteBatch } from 'firebase-admin/firestore';
import { applyAction } from '../../../domain/bulk/applyAction';
import type { BulkPart, SeenLead } from '../../../domain/bulk/calls';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { writeOutcome, type OpTransaction } from '../../../domain/ops/commit';
import { Refusal, refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readExisting, readOne, stored } from '../core/records';
import { leanUpdateOver, type WorkspaceData } from '../core/workspaceData';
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
  const writer = writerInto(batch, data);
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
    const { lead: changed, ...beside } = applyAction(attempt, member, {
      ...documentsOf(lead),
      lead,
    });
    writeOutcome(writer, beside);
    if (!changed) return;
    const update = leanUpdateOver(snapshot, lead, differences(lead, changed));
    batch.update(snapshot.ref, update, { lastUpdateTime: snapshot.updateTime });
    receipt.changedCount++;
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

function differences(before: Lead, after: Lead): Partial<Lead> {
  const fields = Object.keys(after) as (keyof Lead)[];
  const changed = fields.filter(field => after[field] !== before[field]);
  return Object.fromEntries(changed.map(field => [field, after[field]]));
}

function writerInto(batch: WriteBatch, { workspace }: WorkspaceData): Omit<OpTransaction, 'get'> {
  return {
    set: (collection, record) =>
      batch.set(workspace.collection(collection).doc(record.id), stored<object>(record)),
    delete: (collection, id) => batch.delete(workspace.collection(collection).doc(id)),
  };
}
