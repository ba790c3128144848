import { ENTRIES_KEPT, type TimelineEntries } from '../../domain/history/calls';
import type { Backend } from '../api/records';
import { watchTimeline } from '../api/timeline';
import type { AppStore } from '../store/rootReducer';
import { findIn } from '../store/shards';
import { timelinesReceived } from '../store/timelines';
import type { Scope } from './Scope';

/**
 * Keeps one lead's timeline in the store up to date, until the scope closes. A
 * listener waits, and does not fail, while the server is out of reach: `onReach` hears of that.
 */
export function followTimeline(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  leadId: string,
  onReach: (isReachable: boolean) => void,
): void {
  const watches = watchTimeline(backend, leadId, ENTRIES_KEPT);
  let first: Partial<TimelineEntries> = {};

  function receive(part: Partial<TimelineEntries>) {
    const { leads, timelines } = store.getState();
    const lead = findIn(leads.shards, leadId);
    // The held copy may be old, so it is built on only once all three parts have replaced it.
    const entries = { ...first, ...(isWhole(first) && timelines[leadId]), ...part };
    first = { ...first, ...part };
    if (!lead || !isWhole(entries)) return;
    const timeline = { ...entries, leadRevision: lead.revision, readAt: Date.now() };
    store.dispatch(timelinesReceived({ [leadId]: timeline }));
  }
  scope.watch(watches.activities, activities => receive({ activities }));
  scope.watch(watches.stageChanges, stageChanges => receive({ stageChanges }));
  scope.watch(watches.tasks, tasks => receive({ tasks }));
  scope.watch(watches.isReachable, onReach);
}

function isWhole(entries: Partial<TimelineEntries>): entries is TimelineEntries {
  return Boolean(entries.activities && entries.stageChanges && entries.tasks);
}
