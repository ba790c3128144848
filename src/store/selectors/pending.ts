import { createSelector } from '@reduxjs/toolkit';
import { inQueueOrder, type PendingOp } from '../queue';
import type { RootState } from '../rootReducer';
import { selectTeam } from './account';
import { NOTHING_PENDING, previewAfter, type Held, type Preview } from './preview';

export const selectQueue = (state: RootState) => inQueueOrder(state.queue);
export const selectWaitingOps = createSelector([selectQueue], ops =>
  ops.filter(op => op.refusal === null),
);

const NO_OPS: PendingOp[] = [];

export const selectRefusedOps = createSelector([selectQueue, selectWaitingOps], (ops, waiting) =>
  ops.length === waiting.length ? NO_OPS : ops.filter(op => op.refusal !== null),
);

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
const lastPreviews = new WeakMap<Held, { ops: PendingOp[]; preview: Preview }>();

export const selectPreview = createSelector([selectWaitingOps, selectHeld], (ops, held) => {
  if (ops.length === 0 || !held) return NOTHING_PENDING;
  const last = lastPreviews.get(held);
  const start = last && onlyAdds(ops, last.ops) ? last : { ops: [], preview: NOTHING_PENDING };
  const added = ops.slice(start.ops.length).filter(op => op.workspaceId === held.team.workspace.id);
  const preview = previewAfter(start.preview, withoutUndoneLogs(added), held);
  lastPreviews.set(held, { ops, preview });
  return preview;
});

function onlyAdds(ops: PendingOp[], earlier: PendingOp[]): boolean {
  return (
    earlier.every((op, index) => op === ops[index]) &&
    ops.slice(earlier.length).every(({ op }) => op !== 'removeActivity')
  );
}

/** A log that is removed before it was sent leaves no trace, even on a lead whose history the phone lacks. */
function withoutUndoneLogs(ops: PendingOp[]): PendingOp[] {
  const removedIds = new Set(
    ops.flatMap(({ op, payload }) => (op === 'removeActivity' ? payload.activityId : [])),
  );
  return ops.filter(op => !removedIds.has(op.id));
}
