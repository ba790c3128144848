import { createAction, type Action } from '@reduxjs/toolkit';
import type { Op } from '../../domain/ops/op';
import type { RefusalReason } from '../../domain/refusal';
import { opSent } from './actions';
import { allIn, findIn, withoutIds, withRecords, type Shards } from './shards';

const OPS_PER_SHARD = 25;

/** An op that the server does not have yet. */
export type PendingOp = Op & {
  /** Its place in the queue. The clock cannot serve, since a member can set it back. */
  position: number;
  /** The lead's name or the task's title, for when the phone no longer has either. */
  subject: string;
  tries: number;
  crashes: number;
  /** Set while the op is put aside for the member to retry or discard. */
  refusal: RefusalReason | null;
};

export type QueueState = Shards<PendingOp>;

export const opQueued = createAction<{ op: Op; subject: string }>('queue/queued');
export const opFailed = createAction<{ id: string; hasCrashed: boolean }>('queue/failed');
export const opRefused = createAction<{ id: string; refusal: RefusalReason }>('queue/refused');
export const opRetried = createAction<string>('queue/retried');
export const opDiscarded = createAction<string>('queue/discarded');

export function inQueueOrder(queue: QueueState): PendingOp[] {
  return allIn(queue).sort((a, b) => a.position - b.position);
}

export function queueReducer(queue: QueueState = [], action: Action): QueueState {
  const put = (ops: PendingOp[]) => withRecords(queue, ops, OPS_PER_SHARD);

  if (opQueued.match(action)) {
    const { op, subject } = action.payload;
    const position = (inQueueOrder(queue).at(-1)?.position ?? 0) + 1;
    return put([{ ...op, position, subject, tries: 0, crashes: 0, refusal: null }]);
  }
  if (opFailed.match(action)) {
    const op = findIn(queue, action.payload.id);
    if (!op) return queue;
    return put([
      { ...op, tries: op.tries + 1, crashes: op.crashes + (action.payload.hasCrashed ? 1 : 0) },
    ]);
  }
  if (opRefused.match(action)) {
    const { id, refusal } = action.payload;
    return put(withDependants(queue, id).map(op => ({ ...op, refusal })));
  }
  if (opRetried.match(action)) {
    return put(
      withDependants(queue, action.payload).map(op => ({
        ...op,
        tries: 0,
        crashes: 0,
        refusal: null,
      })),
    );
  }
  if (opDiscarded.match(action)) {
    return withoutIds(
      queue,
      withDependants(queue, action.payload).map(op => op.id),
    );
  }
  if (opSent.match(action)) return withoutIds(queue, [action.payload.op.id]);
  return queue;
}

/** The ops on a lead that is not created yet share its create's fate. */
function withDependants(queue: QueueState, id: string): PendingOp[] {
  const op = findIn(queue, id);
  if (op?.op !== 'createLead') return op ? [op] : [];
  return allIn(queue).filter(other => other.payload.leadId === op.payload.leadId);
}
