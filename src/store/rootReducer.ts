import type { Action, Store } from '@reduxjs/toolkit';
import { accountSlice, type AccountState } from './account';
import { accessEnded } from './actions';
import { conflictNotesSlice, type ConflictNote } from './conflictNotes';
import { connectionSlice, type ConnectionState } from './connection';
import { feedsSlice, ownersChanged, type FeedsState } from './feeds';
import { keptReducer, type KeptState } from './kept';
import { leadsReducer, type LeadsState } from './leads';
import { notificationsSlice, type NotificationsState } from './notifications';
import { queueReducer, type QueueState } from './queue';
import { findIn, indexed } from './shards';
import { tasksReducer, type TasksState } from './tasks';
import {
  timelinesReducer,
  timelinesRestored,
  withoutTimelines,
  type TimelinesState,
} from './timelines';

/** What the server said, and the queue. Screens read both together, through `selectors/`. */
export interface RootState {
  account: AccountState;
  feeds: FeedsState;
  leads: LeadsState;
  timelines: TimelinesState;
  /** False for the moment after launch in which they are still being read from storage. */
  areTimelinesRestored: boolean;
  tasks: TasksState;
  notifications: NotificationsState;
  conflictNotes: ConflictNote[];
  kept: KeptState;
  queue: QueueState;
  connection: ConnectionState;
}

export type AppStore = Store<RootState>;

export function rootReducer(whole: Partial<RootState> = {}, action: Action): RootState {
  const state = accessEnded.match(action)
    ? { queue: whole.queue, connection: whole.connection }
    : whole;
  const feeds = feedsSlice.reducer(state.feeds, action);
  const leads = leadsReducer(state.leads, action, feeds.owners);
  const timelines = timelinesReducer(state.timelines, action);
  const mayHaveLostLeads =
    leads.departed !== state.leads?.departed ||
    ownersChanged.match(action) ||
    timelinesRestored.match(action);

  return {
    account: accountSlice.reducer(state.account, action),
    feeds,
    leads,
    timelines: mayHaveLostLeads ? timelinesOfHeld(timelines, leads) : timelines,
    areTimelinesRestored: whole.areTimelinesRestored || timelinesRestored.match(action),
    tasks: tasksReducer(state.tasks, action),
    notifications: notificationsSlice.reducer(state.notifications, action),
    conflictNotes: conflictNotesSlice.reducer(state.conflictNotes, action),
    kept: keptReducer(state.kept, action),
    queue: queueReducer(state.queue, action),
    connection: connectionSlice.reducer(state.connection, action),
  };
}

function timelinesOfHeld(timelines: TimelinesState, leads: LeadsState): TimelinesState {
  const lostIds = Object.keys(timelines).filter(leadId => !findIn(indexed(leads.shards), leadId));
  return withoutTimelines(timelines, lostIds);
}
