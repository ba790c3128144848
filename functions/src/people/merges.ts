import type { Op } from '../../../domain/ops/op';
import { readOne, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Left in the place of a lead that was merged away, under that lead's id. */
export interface MergeRecord {
  id: string;
  keptId: string;
  formerOwnerId: string;
  wasOptedOut: boolean;
  /** When the job takes over from a call that was cut off. Null once all has moved. */
  resumeAt: number | null;
  /** A TTL policy clears it away. */
  expiresAt: number;
}

export function mergesIn(data: WorkspaceData) {
  return recordsIn<MergeRecord>(data.workspace, 'merges');
}

/** The lead that now stands for this one, however many merges ago. */
export async function survivorIdOf(data: WorkspaceData, leadId: string): Promise<string> {
  const passed = new Set<string>();
  let id = leadId;
  while (!passed.has(id)) {
    passed.add(id);
    id = (await readOne(mergesIn(data).doc(id)))?.keptId ?? id;
  }
  return id;
}

/** These mean the same on the kept lead. An edit, a move or a deletion was meant for another deal. */
const FOLLOWING_A_MERGE: Op['op'][] = [
  'logActivity',
  'editActivity',
  'removeActivity',
  'createTask',
  'editTask',
  'reassignTask',
  'deleteTask',
];

/** An op for a lead that was merged away while it waited on a phone, aimed at the kept lead. Any other is returned as it is. */
export async function redirectedOp<Each extends Op>(data: WorkspaceData, op: Each): Promise<Each> {
  if (op.payload.leadId === null || !FOLLOWING_A_MERGE.includes(op.op)) return op;
  const leadId = await survivorIdOf(data, op.payload.leadId);
  return leadId === op.payload.leadId ? op : { ...op, payload: { ...op.payload, leadId } };
}
