import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { excluding, including } from '../../../domain/leads/recency';
import type { Lead } from '../../../domain/model/lead';
import { carries } from '../feeds';
import type { LeadsState } from '../leads';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';
import { selectPreview } from './pending';
import { NOTHING_PENDING, type Preview } from './preview';

/** All that decides how a lead is shown. */
interface View {
  held: LeadsState;
  preview: Preview;
  owners: readonly string[];
}

/** The last list made from each copy. A save changes its one lead in that, however many are pending. */
const lastLists = new WeakMap<LeadsState, { view: View; list: readonly Lead[] }>();

/** Every lead on the phone, with the pending ops applied, most recently updated first. */
export const selectLeads = createSelector(
  [(state: RootState) => state.leads, selectPreview, (state: RootState) => state.feeds.owners],
  (held, preview, owners) => {
    const view = { held, preview, owners };
    const last = lastLists.get(held);
    const list =
      last && goesOnFrom(last.view, view)
        ? relisted(last.list, last.view, view)
        : relisted(held.newestFirst, { ...view, preview: NOTHING_PENDING }, view);
    lastLists.set(held, { view, list });
    return list;
  },
  // Sending an op moves its lead from the preview into the copy, which changes nothing on screen.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameItems } },
);

function goesOnFrom(before: View, after: View): boolean {
  const { outcomes } = before.preview;
  return (
    before.owners === after.owners &&
    after.preview.outcomes[outcomes.length - 1] === outcomes.at(-1)
  );
}

function relisted(list: readonly Lead[], before: View, after: View): readonly Lead[] {
  const added = after.preview.outcomes.slice(before.preview.outcomes.length);
  const changedIds = [...new Set(added.flatMap(({ outcome }) => outcome.lead?.id ?? []))];
  const shownIn = (view: View) => changedIds.flatMap(id => shownLead(view, id) ?? []);
  return including(excluding(list, shownIn(before)), shownIn(after));
}

export function haveSameItems<T>(a: readonly T[], b: readonly T[]): boolean {
  if (a.length !== b.length) return false;
  // A bare loop, since 50,000 calls of a callback would cost half a frame.
  for (let index = 0; index < a.length; index++) if (!Object.is(a[index], b[index])) return false;
  return true;
}

export function selectLead(state: RootState, leadId: string): Lead | undefined {
  const view = { held: state.leads, preview: selectPreview(state), owners: state.feeds.owners };
  return shownLead(view, leadId);
}

function shownLead({ held, preview, owners }: View, leadId: string): Lead | undefined {
  const lead = preview.leads.get(leadId);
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
