import { createAction, type Action } from '@reduxjs/toolkit';
import type { TimelineEntries } from '../../domain/history/calls';
import { upserted } from '../../domain/lists';
import type { OpOutcome } from '../../domain/ops/outcome';
import { opSent } from './actions';
import { findIn } from './shards';
import { tasksAfter, type TasksState } from './tasks';

export { ENTRIES_KEPT, type TimelineEntries } from '../../domain/history/calls';

export interface Timeline extends TimelineEntries {
  /** The lead's revision when this was read. 0 if it never was, and holds only what this phone sent. */
  leadRevision: number;
  readAt: number;
}

/** By lead id. */
export type TimelinesState = Readonly<Record<string, Timeline>>;

export const NO_ENTRIES: TimelineEntries = { activities: [], stageChanges: [], tasks: [] };

export const timelinesReceived = createAction<TimelinesState>('timelines/received');
export const timelinesRestored = createAction<TimelinesState>('timelines/restored');
export const timelinesDropped = createAction<string[]>('timelines/dropped');

export function timelinesReducer(timelines: TimelinesState = {}, action: Action): TimelinesState {
  if (timelinesReceived.match(action)) return { ...timelines, ...action.payload };
  if (timelinesRestored.match(action)) return withNewer(action.payload, timelines);
  if (timelinesDropped.match(action)) return withoutTimelines(timelines, action.payload);
  if (opSent.match(action)) {
    const { op, outcome } = action.payload;
    if (!outcome.lead) return timelines;
    // Not the op's own lead, which may have been merged into this one.
    const leadId = outcome.lead.id;
    const leadRevision = op.op === 'createLead' ? 1 : 0;
    const timeline = timelines[leadId] ?? { ...NO_ENTRIES, leadRevision, readAt: op.createdAt };
    return { ...timelines, [leadId]: { ...timeline, ...entriesAfter(timeline, outcome) } };
  }
  return timelines;
}

export function withoutTimelines(timelines: TimelinesState, leadIds: string[]): TimelinesState {
  if (leadIds.length === 0) return timelines;
  const rest = { ...timelines };
  for (const leadId of leadIds) delete rest[leadId];
  return rest;
}

/** A task as the server last gave it: one of the member's own, or else one in its lead's timeline. */
export function findTask(
  { tasks, timelines }: { tasks: TasksState; timelines: TimelinesState },
  leadId: string | null,
  taskId: string,
) {
  return findIn(tasks, taskId) ?? timelines[leadId ?? '']?.tasks.find(({ id }) => id === taskId);
}

export function entriesAfter(entries: TimelineEntries, outcome: OpOutcome): TimelineEntries {
  return {
    activities: listAfter(entries.activities, outcome.activity, outcome.deletedActivityId),
    stageChanges: listAfter(
      entries.stageChanges,
      outcome.stageChange,
      outcome.deletedStageChangeId,
    ),
    tasks: tasksAfter(entries.tasks, outcome),
  };
}

function listAfter<T extends { id: string }>(list: readonly T[], written?: T, deletedId?: string) {
  if (written) return upserted(list, [written]);
  return deletedId ? list.filter(entry => entry.id !== deletedId) : list;
}

/** The stored timelines, with what was read or sent while they were being restored. */
function withNewer(stored: TimelinesState, newer: TimelinesState): TimelinesState {
  const all = { ...stored, ...newer };
  for (const [leadId, sent] of Object.entries(newer)) {
    const older = stored[leadId];
    if (!older || sent.leadRevision > 0) continue;
    all[leadId] = {
      ...older,
      activities: upserted(older.activities, sent.activities),
      stageChanges: upserted(older.stageChanges, sent.stageChanges),
      tasks: upserted(older.tasks, sent.tasks),
    };
  }
  return all;
}
