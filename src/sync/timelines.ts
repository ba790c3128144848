import dayjs from 'dayjs';
import { openFollowUpAt } from '../../domain/leads/followUp';
import type { Backend } from '../api/records';
import { readTimeline, watchTimeline } from '../api/timeline';
import type { AppStore } from '../store/rootReducer';
import { findIn } from '../store/shards';
import {
  ENTRIES_KEPT,
  timelineReceived,
  TIMELINES_KEPT,
  type TimelineEntries,
} from '../store/timelines';
import type { Scope } from './Scope';

/** Leaves room for the timelines of leads opened lately. */
const MOST_FETCHED_AHEAD = TIMELINES_KEPT - 100;

/**
 * Keeps one lead's timeline in the store up to date, until the scope closes. A
 * listener waits, and does not fail, while the server is out of reach: `onReach` hears of that.
 */
export function followTimeline(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  leadId: string,
  onReach?: (isReachable: boolean) => void,
): void {
  const watches = watchTimeline(backend, leadId, ENTRIES_KEPT);
  let first: Partial<TimelineEntries> = {};

  function receive(part: Partial<TimelineEntries>) {
    first = { ...first, ...part };
    const { activities, stageChanges, tasks } = {
      ...first,
      ...store.getState().timelines[leadId],
      ...part,
    };
    if (activities && stageChanges && tasks)
      keep(store, leadId, { activities, stageChanges, tasks });
  }
  scope.watch(watches.activities, activities => receive({ activities }));
  scope.watch(watches.stageChanges, stageChanges => receive({ stageChanges }));
  scope.watch(watches.tasks, tasks => receive({ tasks }));
  if (onReach) scope.watch(watches.isReachable, onReach);
}

/** Reads the timelines of leads due today or overdue, the member's own first, for use offline. */
export async function fetchDueTimelines(
  scope: Scope,
  store: AppStore,
  backend: Backend,
): Promise<void> {
  const tonight = dayjs().endOf('day').valueOf();
  const due = store
    .getState()
    .leads.newestFirst.filter(lead => (openFollowUpAt(lead) ?? Infinity) <= tonight);
  const ownFirst = [
    ...due.filter(lead => lead.ownerId === backend.uid),
    ...due.filter(lead => lead.ownerId !== backend.uid),
  ];

  for (const lead of ownFirst.slice(0, MOST_FETCHED_AHEAD)) {
    const held = store.getState().timelines[lead.id];
    if (!scope.isOpen() || (held && held.leadRevision >= lead.revision)) continue;
    const entries = await readTimeline(backend, lead.id, ENTRIES_KEPT);
    if (scope.isOpen() && store.getState().timelines[lead.id] === held)
      keep(store, lead.id, entries);
  }
}

function keep(store: AppStore, leadId: string, entries: TimelineEntries) {
  const lead = findIn(store.getState().leads.shards, leadId);
  if (!lead) return;
  store.dispatch(
    timelineReceived({
      leadId,
      timeline: { ...entries, leadRevision: lead.revision, readAt: Date.now() },
    }),
  );
}
