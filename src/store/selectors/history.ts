import type { RootState } from '../rootReducer';
import { findIn } from '../shards';

/** Whether the lead has changed since the phone read its timeline. */
export function selectIsHistoryBehind({ leads, timelines }: RootState, leadId: string): boolean {
  return (timelines[leadId]?.leadRevision ?? 0) < (findIn(leads.shards, leadId)?.revision ?? 0);
}
