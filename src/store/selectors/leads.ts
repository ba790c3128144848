import { createSelector } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import { carries } from '../feeds';
import { byRecency } from '../leads';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';
import { selectPreview } from './pending';

/** Every lead on the phone, with the pending ops applied, most recently updated first. */
export const selectLeads = createSelector(
  [
    (state: RootState) => state.leads.newestFirst,
    selectPreview,
    (state: RootState) => state.feeds.owners,
  ],
  (held, { leads: pending }, owners): readonly Lead[] => {
    if (pending.size === 0) return held;
    const changed = [...pending.values()].filter(lead => isShown(lead, owners)).sort(byRecency);
    return changed.concat(held.filter(lead => !pending.has(lead.id)));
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
  [(state: RootState) => state.feeds],
  ({ owners, byOwner }): DownloadProgress | null => {
    const unfinished = owners.map(owner => byOwner[owner]).filter(feed => feed?.download !== null);
    if (owners.length > 0 && unfinished.length === 0) return null;
    return {
      received: unfinished.reduce((sum, feed) => sum + (feed?.download?.received ?? 0), 0),
      total: unfinished.reduce((sum, feed) => sum + (feed?.download?.total ?? 0), 0),
    };
  },
);
