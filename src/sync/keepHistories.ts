import { lruMemoize } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { LEADS_PER_REQUEST, readHistories } from '../../domain/history/calls';
import { HISTORY_LIMITS, historyChooser } from '../../domain/history/choose';
import type { Lead } from '../../domain/model/lead';
import { MINUTE } from '../../domain/time';
import { callServer } from '../api/callServer';
import type { Backend } from '../api/records';
import type { AppStore, RootState } from '../store/rootReducer';
import { findIn } from '../store/shards';
import { timelinesDropped, timelinesReceived, type Timeline } from '../store/timelines';
import { afterChanges } from './afterChanges';
import type { Scope } from './Scope';

const REQUEST_TIMEOUT = 2 * MINUTE;

/**
 * Keeps the history of the member's leads on the phone, until the scope closes. Whatever
 * writes to a lead's timeline or tasks raises its revision, so only those leads are asked for.
 */
export function keepHistories(scope: Scope, store: AppStore, backend: Backend): void {
  /** Copies of leads that the server has answered for, if only by withholding them. */
  const answered = new WeakSet<Lead>();
  const nextToFetch = () =>
    leadsWithHistoryBehind(store.getState())
      .filter(lead => !answered.has(lead))
      .slice(0, LEADS_PER_REQUEST);
  let checkedLeads: readonly Lead[] | undefined;

  afterChanges(scope, store, async () => {
    const { leads, areTimelinesRestored } = store.getState();
    if (!areTimelinesRestored || leads.newestFirst === checkedLeads) return;
    checkedLeads = leads.newestFirst;

    for (let next = nextToFetch(); next.length > 0; next = nextToFetch()) {
      const answeredIds = await fetchHistories(scope, store, backend, next);
      if (!scope.isOpen()) return;
      for (const lead of next) if (answeredIds.includes(lead.id)) answered.add(lead);
    }
    dropSurplus(store);
  });
}

export function leadsWithHistoryBehind(state: RootState): Lead[] {
  return wantedLeads(state).filter(
    ({ id, revision }) => (state.timelines[id]?.leadRevision ?? 0) < revision,
  );
}

const chooserFor = lruMemoize(historyChooser);

function wantedLeads({ leads, account }: RootState): Lead[] {
  const tonight = dayjs().endOf('day').valueOf();
  return account.me ? chooserFor(account.me.id, tonight)(leads.newestFirst) : [];
}

/** Resolves with the ids that need not be asked for again. */
async function fetchHistories(scope: Scope, store: AppStore, backend: Backend, asked: Lead[]) {
  const before = store.getState().timelines;
  const leadIds = asked.map(lead => lead.id);
  const reply = await callServer(backend, readHistories, { leadIds }, REQUEST_TIMEOUT);

  const { leads, timelines } = store.getState();
  const received: Record<string, Timeline> = {};
  for (const { leadId, ...history } of reply.histories) {
    // An entry that the phone sent meanwhile may be missing from the reply.
    if (timelines[leadId] === before[leadId] && findIn(leads.shards, leadId))
      received[leadId] = { ...history, readAt: Date.now() };
  }
  if (scope.isOpen()) store.dispatch(timelinesReceived(received));
  return [...Object.keys(received), ...reply.withheldIds];
}

function dropSurplus(store: AppStore) {
  const { timelines } = store.getState();
  const wanted = wantedLeads(store.getState());
  if (Object.keys(timelines).length <= wanted.length + HISTORY_LIMITS.opened) return;
  const wantedIds = new Set(wanted.map(lead => lead.id));
  const surplus = Object.entries(timelines)
    .filter(([leadId]) => !wantedIds.has(leadId))
    .sort(([, a], [, b]) => b.readAt - a.readAt)
    .slice(HISTORY_LIMITS.opened);
  if (surplus.length > 0) store.dispatch(timelinesDropped(surplus.map(([leadId]) => leadId)));
}
