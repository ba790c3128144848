import { createSelector } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import { carries } from '../feeds';
import { excluding, including } from '../recency';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';
import { selectPreview } from './pending';

/** Every lead on the phone, with the pending ops applied, most recently updated first. */
export const selectLeads = createSelector(
  [(state: RootState) => state.leads, selectPreview, (state: RootState) => state.feeds.owners],
  ({ shards, newestFirst }, preview, owners): readonly Lead[] => {
    if (preview.leads.size === 0) return newestFirst;
    const changed = [...preview.leads.values()];
    const replaced = changed.flatMap(lead => findIn(shards, lead.id) ?? []);
    return including(
      excluding(newestFirst, replaced),
      changed.filter(lead => isShown(lead, owners)),
    );
  },
);

export function selectLead(state: RootState, leadId: string): Lead | undefined {
  const pending = selectPreview(state).leads.get(leadId);
  if (!pending) return findIn(state.leads.shards, leadId);
  return isShown(pending, state.feeds.owners) ? pending : undefined;
}

export function selectIsLeadPending(state: RootState, leadId: string): boolean {
  return selectPreview(state).leads.has(leadId);
}

function isShown(lead: Lead, owners: readonly string[]): boolean {
  return lead.deletedAt === null && carries(owners, lead.ownerId);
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
