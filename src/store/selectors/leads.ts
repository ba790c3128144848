import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import { carries } from '../feeds';
import type { LeadsState } from '../leads';
import { excluding, including } from '../recency';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';
import { selectPreview } from './pending';
import { NOTHING_PENDING, type Preview } from './preview';

/** All that decides how a lead is shown. */
interface View {
  held: LeadsState;
  pending: Preview['leads'];
  owners: readonly string[];
}

/** The last list made from each copy. A save changes its one lead in that, however many are pending. */
const lastLists = new WeakMap<LeadsState, { view: View; list: readonly Lead[] }>();

/** Every lead on the phone, with the pending ops applied, most recently updated first. */
export const selectLeads = createSelector(
  [(state: RootState) => state.leads, selectPreview, (state: RootState) => state.feeds.owners],
  (held, { leads: pending }, owners) => {
    const view = { held, pending, owners };
    const last = lastLists.get(held);
    const list =
      last?.view.owners === owners
        ? relisted(last.list, last.view, view)
        : relisted(held.newestFirst, { ...view, pending: NOTHING_PENDING.leads }, view);
    lastLists.set(held, { view, list });
    return list;
  },
  // Sending an op moves its lead from the preview into the copy, which changes nothing on screen.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameItems } },
);

function relisted(list: readonly Lead[], before: View, after: View): readonly Lead[] {
  const changedIds: string[] = [];
  after.pending.forEach((lead, id) => {
    if (before.pending.get(id) !== lead) changedIds.push(id);
  });
  before.pending.forEach((_, id) => {
    if (!after.pending.has(id)) changedIds.push(id);
  });
  const shownIn = (view: View) => changedIds.flatMap(id => shownLead(view, id) ?? []);
  return including(excluding(list, shownIn(before)), shownIn(after));
}

export function haveSameItems<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

export function selectLead(state: RootState, leadId: string): Lead | undefined {
  const pending = selectPreview(state).leads;
  return shownLead({ held: state.leads, pending, owners: state.feeds.owners }, leadId);
}

function shownLead({ held, pending, owners }: View, leadId: string): Lead | undefined {
  const lead = pending.get(leadId);
  if (!lead) return findIn(held.shards, leadId);
  return lead.deletedAt === null && carries(owners, lead.ownerId) ? lead : undefined;
}

export function selectIsLeadPending(state: RootState, leadId: string): boolean {
  return selectPreview(state).leads.has(leadId);
}

export interface DownloadProgress {
  received: number;
  total: number;
}

/** Null once the phone has every lead it should. Until then, lists and figures are partial. */
export const selectDownload = createSelector(
  [(state: RootState) => state.feeds, (state: RootState) => state.leads.newestFirst.length],
  ({ owners, byOwner }, held): DownloadProgress | null => {
    const unfinished = owners.map(owner => byOwner[owner]).filter(feed => feed?.download !== null);
    if (owners.length > 0 && unfinished.length === 0) return null;
    const left = unfinished.map(feed =>
      feed?.download ? feed.download.total - feed.download.received : 0,
    );
    return { received: held, total: left.reduce((sum, count) => sum + Math.max(0, count), held) };
  },
);
