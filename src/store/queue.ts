import { createAction, type Action } from '@reduxjs/toolkit';
import type { StageChange } from '../../domain/model/timeline';
import { withLastWord } from '../../domain/ops/lastWord';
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
  /** The move that an undo takes back, so that the undo shows even while the phone lacks that history. */
  undoneMove?: StageChange;
  tries: number;
  crashes: number;
  /** Set while the op is put aside for the member to retry or discard. */
  refusal: RefusalReason | null;
};

export type QueueState = Shards<PendingOp>;

type Queued = { op: Op } & Pick<PendingOp, 'subject' | 'undoneMove'>;

export const opQueued = createAction<Queued>('queue/queued');
export const opFailed = createAction<{ id: string; hasCrashed: boolean }>('queue/failed');
export const opRefused = createAction<{ id: string; refusal: RefusalReason }>('queue/refused');
export const opRetried = createAction<string>('queue/retried');
export const opDiscarded = createAction<string>('queue/discarded');

const UNTRIED = { tries: 0, crashes: 0, refusal: null };

export interface QueueOrder {
  all: PendingOp[];
  waiting: PendingOp[];
  refused: PendingOp[];
  /** Stays the same for as long as ops are only added. */
  lineage: symbol;
}

/** Kept for each queue, so that a save adds one op to the order and sorts none. */
const orders = new WeakMap<QueueState, QueueOrder>();

export function orderOf(queue: QueueState): QueueOrder {
  const known = orders.get(queue);
  if (known) return known;
  const all = allIn(queue).sort((a, b) => a.position - b.position);
  const order = {
    all,
    waiting: all.filter(op => op.refusal === null),
    refused: all.filter(op => op.refusal !== null),
    lineage: Symbol('lineage'),
  };
  orders.set(queue, order);
  return order;
}

export function inQueueOrder(queue: QueueState): PendingOp[] {
  return orderOf(queue).all;
}

export function queueReducer(queue: QueueState = [], action: Action): QueueState {
  if (opQueued.match(action)) {
    const { op, ...context } = action.payload;
    const queued = { ...op, ...context, ...UNTRIED, retries: 0, position: nextPosition(queue) };
    const longer = put(queue, [queued]);
    const { all, waiting, ...rest } = orderOf(queue);
    orders.set(longer, { ...rest, all: all.concat(queued), waiting: waiting.concat(queued) });
    return longer;
  }
  if (opFailed.match(action)) {
    const op = findIn(queue, action.payload.id);
    if (!op) return queue;
    const crashes = op.crashes + (action.payload.hasCrashed ? 1 : 0);
    return put(queue, [{ ...op, tries: op.tries + 1, crashes }]);
  }
  if (opRefused.match(action)) {
    const op = findIn(queue, action.payload.id);
    if (op?.refusal !== null) return queue;
    return setAside(withoutEarlierWords(queue, op), op, action.payload.refusal);
  }
  if (opRetried.match(action)) {
    // It goes last, or it would undercut what the member has done since.
    const position = nextPosition(queue);
    const retried = withDependants(queue, action.payload);
    return put(
      queue,
      retried.map((op, index) => ({
        ...op,
        ...UNTRIED,
        retries: (op.retries ?? 0) + 1,
        position: position + index,
      })),
    );
  }
  if (opDiscarded.match(action)) return discard(queue, action.payload);
  if (opSent.match(action)) return withoutIds(queue, [action.payload.op.id]);
  return queue;
}

function put(queue: QueueState, ops: PendingOp[]): QueueState {
  return withRecords(queue, ops, OPS_PER_SHARD);
}

function nextPosition(queue: QueueState): number {
  return (inQueueOrder(queue).at(-1)?.position ?? 0) + 1;
}

function discard(queue: QueueState, id: string): QueueState {
  return withoutIds(
    queue,
    withDependants(queue, id).map(op => op.id),
  );
}

/** Of two refused changes to one thing only the later is kept, so that Retry cannot put the earlier over it. */
function withoutEarlierWords(queue: QueueState, op: PendingOp): QueueState {
  return inQueueOrder(queue)
    .filter(other => other.position < op.position && other.refusal !== null)
    .reduce((amended, earlier) => {
      const { failed } = withLastWord(earlier, op);
      if (failed === earlier) return amended;
      return failed ? put(amended, [failed]) : withoutIds(amended, [earlier.id]);
    }, queue);
}

/** Only what the member has not since changed again, or undone, is kept for them to retry. */
function setAside(queue: QueueState, op: PendingOp, refusal: RefusalReason): QueueState {
  const behind = inQueueOrder(queue).filter(
    other => other.position > op.position && other.refusal === null,
  );
  let amended = queue;
  let left = op;
  for (const waiting of behind) {
    const { failed, later } = withLastWord(left, waiting);
    if (later !== waiting) amended = put(amended, [later]);
    if (!failed) return discard(amended, op.id);
    left = failed;
  }
  const refused = withDependants(put(amended, [left]), op.id);
  return put(
    amended,
    refused.map(each => ({ ...each, refusal })),
  );
}

/** The ops on a lead, a task or an entry that is not created yet share its create's fate. */
function withDependants(queue: QueueState, id: string): PendingOp[] {
  const op = findIn(queue, id);
  return op ? inQueueOrder(queue).filter(other => other === op || dependsOn(other, op)) : [];
}

function dependsOn({ payload }: Op, create: Op): boolean {
  switch (create.op) {
    case 'createLead':
      return payload.leadId === create.payload.leadId;
    case 'createTask':
      return 'taskId' in payload && payload.taskId === create.payload.taskId;
    case 'logActivity':
      return 'activityId' in payload && payload.activityId === create.id;
    default:
      return false;
  }
}
