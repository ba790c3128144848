import { EVERYONE } from '../../../domain/leads/carrying';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';

/** Whether the lead has changed since the phone read its timeline. */
export function selectIsHistoryBehind({ leads, timelines }: RootState, leadId: string): boolean {
  return (timelines[leadId]?.leadRevision ?? 0) < (findIn(leads.shards, leadId)?.revision ?? 0);
}

/** When the timeline was last known to be whole. A sync that found its lead unchanged counts. */
export function selectHistoryReadAt(state: RootState, leadId: string): number | undefined {
  const readAt = state.timelines[leadId]?.readAt;
  const lead = findIn(state.leads.shards, leadId);
  if (readAt === undefined || !lead || selectIsHistoryBehind(state, leadId)) return readAt;
  const feed = state.feeds.byOwner[lead.ownerId] ?? state.feeds.byOwner[EVERYONE];
  return Math.max(readAt, feed?.syncedAt ?? 0);
}
