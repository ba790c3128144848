import { createAction, type Action } from '@reduxjs/toolkit';
import { upserted } from '../../domain/lists';
import type { Task } from '../../domain/model/task';
import type { Activity, StageChange } from '../../domain/model/timeline';
import type { OpOutcome } from '../../domain/ops/outcome';
import { opSent } from './actions';
import { tasksAfter } from './tasks';

/** How many of a lead's activities, stage changes and tasks the phone keeps. Older ones are read online. */
export const ENTRIES_KEPT = 60;
export const TIMELINES_KEPT = 300;

export interface TimelineEntries {
  activities: readonly Activity[];
  stageChanges: readonly StageChange[];
  tasks: readonly Task[];
}

export interface Timeline extends TimelineEntries {
  /** The lead's revision when this was read. 0 if it never was, and holds only what this phone sent. */
  leadRevision: number;
  readAt: number;
}

/** By lead id. */
export type TimelinesState = Readonly<Record<string, Timeline>>;

export const NO_ENTRIES: TimelineEntries = { activities: [], stageChanges: [], tasks: [] };

export const timelineReceived = createAction<{ leadId: string; timeline: Timeline }>(
  'timelines/received',
);

export function timelinesReducer(timelines: TimelinesState = {}, action: Action): TimelinesState {
  if (timelineReceived.match(action))
    return withTimeline(timelines, action.payload.leadId, action.payload.timeline);
  if (opSent.match(action)) {
    const { op, outcome } = action.payload;
    const { leadId } = op.payload;
    if (leadId === null || !outcome.lead) return timelines;
    const leadRevision = op.op === 'createLead' ? 1 : 0;
    const timeline = timelines[leadId] ?? { ...NO_ENTRIES, leadRevision, readAt: op.createdAt };
    return withTimeline(timelines, leadId, { ...timeline, ...entriesAfter(timeline, outcome) });
  }
  return timelines;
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

function withTimeline(
  timelines: TimelinesState,
  leadId: string,
  timeline: Timeline,
): TimelinesState {
  const latestFirst = Object.entries({ ...timelines, [leadId]: timeline }).sort(
    ([, a], [, b]) => b.readAt - a.readAt,
  );
  return Object.fromEntries(latestFirst.slice(0, TIMELINES_KEPT));
}
