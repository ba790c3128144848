import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { upserted } from '../../../domain/lists';
import { inWorkingOrder } from '../../../domain/tasks/groups';
import type { RootState } from '../rootReducer';
import { allIn, findIn } from '../shards';
import { entriesAfter, NO_ENTRIES } from '../timelines';
import { haveSameItems, selectIsLeadPending } from './leads';
import { selectPreview } from './pending';

/** A lead's activities, stage changes and tasks, in no order, with the pending ops applied. */
export const selectTimeline = createSelector(
  [
    (state: RootState, leadId: string) => state.timelines[leadId],
    selectPreview,
    (_: RootState, leadId: string) => leadId,
  ],
  (held, { outcomes }, leadId) => {
    const pending = outcomes.filter(({ op }) => op.payload.leadId === leadId);
    return {
      ...pending.reduce(
        (entries, { outcome }) => entriesAfter(entries, outcome),
        held ?? NO_ENTRIES,
      ),
      /** False while the server may hold entries that the phone has never read. */
      isKnown: (held?.leadRevision ?? 0) > 0 || pending.some(({ op }) => op.op === 'createLead'),
      /** An activity or stage change has the id of the op that wrote it. */
      pendingIds: new Set(pending.map(({ op }) => op.id)),
    };
  },
);

/** A list with the same items stays the same list, so an op on something else draws nothing. */
const KEEPING_SAME_LIST = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: haveSameItems },
};

const selectServerTasks = createSelector([(state: RootState) => state.tasks], allIn);

export const selectHeldTasks = createSelector(
  [selectServerTasks, selectPreview],
  (held, { tasks: pending }) => {
    if (pending.size === 0) return held;
    const changed = [...pending.values()].filter(task => task !== null);
    return held.filter(task => !pending.has(task.id)).concat(changed);
  },
  KEEPING_SAME_LIST,
);

const selectDeletedLeadIds = createSelector(
  [
    (state: RootState) => state.notifications.deletedLeadIds,
    (state: RootState) => state.leads.shards,
    selectPreview,
  ],
  (reported, heldLeads, preview) => {
    const unrestored = reported.filter(id => !findIn(heldLeads, id));
    const pending = [...preview.leads.values()].filter(lead => lead.deletedAt !== null);
    return [...unrestored, ...pending.map(lead => lead.id)];
  },
  KEEPING_SAME_LIST,
);

/**
 * The tasks that the member has to do or gave to someone, with the pending ops
 * applied. A deleted lead's tasks are left out until it is restored.
 */
const selectShownTasks = createSelector(
  [selectHeldTasks, selectDeletedLeadIds],
  (tasks, deletedLeadIds) => {
    const deleted = new Set(deletedLeadIds);
    return tasks.filter(({ leadId }) => leadId === null || !deleted.has(leadId));
  },
);

export const selectOpenTasks = createSelector([selectShownTasks], tasks =>
  tasks.filter(task => !task.done),
);

export const selectDoneTasks = createSelector([selectShownTasks], tasks =>
  tasks.filter(task => task.done),
);

/** Open tasks whose lead is not on the phone. Only the server knows if it is deleted or someone else's. */
export function selectTasksOfAbsentLeads(state: RootState) {
  const isAbsent = (leadId: string) =>
    !findIn(state.leads.shards, leadId) && !selectIsLeadPending(state, leadId);
  return selectHeldTasks(state).filter(
    ({ done, leadId }) => !done && leadId !== null && isAbsent(leadId),
  );
}

/** A lead's tasks, in order. The member's own are there even if its timeline was never read. */
export const selectLeadTasks = createSelector(
  [selectHeldTasks, selectTimeline, (_: RootState, leadId: string) => leadId],
  (held, timeline, leadId) => {
    const own = held.filter(task => task.leadId === leadId && (!task.done || !timeline.isKnown));
    return inWorkingOrder(upserted(timeline.tasks, own));
  },
);
