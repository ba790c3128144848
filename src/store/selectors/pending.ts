import { createSelector } from '@reduxjs/toolkit';
import { orderOf, type PendingOp, type QueueOrder } from '../queue';
import type { RootState } from '../rootReducer';
import { selectTeam } from './account';
import { NOTHING_PENDING, previewAfter, type Held, type Preview } from './preview';

const selectOrder = (state: RootState) => orderOf(state.queue);

export const selectQueue = (state: RootState) => selectOrder(state).all;
export const selectWaitingOps = (state: RootState) => selectOrder(state).waiting;
export const selectRefusedOps = (state: RootState) => selectOrder(state).refused;

const selectHeld = createSelector(
  [
    selectTeam,
    (state: RootState) => state.leads.shards,
    (state: RootState) => state.tasks,
    (state: RootState) => state.timelines,
  ],
  (team, leads, tasks, timelines): Held | null => team && { team, leads, tasks, timelines },
);

/** The last preview of each copy. A save adds its op to that one, and replays none. */
const lastPreviews = new WeakMap<Held, { order: QueueOrder; preview: Preview }>();

export const selectPreview = createSelector([selectOrder, selectHeld], (order, held) => {
  if (order.waiting.length === 0 || !held) return NOTHING_PENDING;
  const last = lastPreviews.get(held);
  const added = last && addedSince(last.order, order);
  const ops = (added ?? order.waiting).filter(op => op.workspaceId === held.team.workspace.id);
  const preview = previewAfter(
    added ? last.preview : NOTHING_PENDING,
    withoutUndoneLogs(ops),
    held,
  );
  lastPreviews.set(held, { order, preview });
  return preview;
});

/** Undefined if the earlier ops do not stand as they were. */
function addedSince(earlier: QueueOrder, { lineage, waiting }: QueueOrder) {
  const count = earlier.waiting.length;
  if (lineage !== earlier.lineage || waiting[count - 1] !== earlier.waiting.at(-1))
    return undefined;
  const added = waiting.slice(count);
  return added.some(({ op }) => op === 'removeActivity') ? undefined : added;
}

/** A log that is removed before it was sent leaves no trace, even on a lead whose history the phone lacks. */
function withoutUndoneLogs(ops: PendingOp[]): PendingOp[] {
  const removedIds = new Set(
    ops.flatMap(({ op, payload }) => (op === 'removeActivity' ? payload.activityId : [])),
  );
  return ops.filter(op => !removedIds.has(op.id));
}
