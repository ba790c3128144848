import type { RefusedLead } from '../../../domain/sequences/calls';
import { DAY } from '../../../domain/time';
import { derivedId } from '../core/ids';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export const RECEIPT_LIFETIME = 30 * DAY;

/** Written in the same commit as a part's leads, so that the part is never applied again. */
export interface BulkReceipt {
  id: string;
  changedCount: number;
  refused: RefusedLead[];
  expiresAt: number;
}

export function receiptsIn(data: WorkspaceData) {
  return recordsIn<BulkReceipt>(data.workspace, 'bulkReceipts');
}

export function receiptId(memberId: string, runId: string, partIndex: number): string {
  return derivedId('bulk', memberId, runId, partIndex);
}
