import type { Lead } from '../model/lead';
import { byDueTime, openFollowUpAt } from './followUp';

export const LEAD_SORTS = ['updated', 'score', 'followUp'] as const;
export type LeadSort = (typeof LEAD_SORTS)[number];

/** Takes leads that are most recently updated first, and keeps that order among equals. */
export function sortLeads(newestFirst: readonly Lead[], sort: LeadSort): readonly Lead[] {
  if (sort === 'score') return highestScoreFirst(newestFirst);
  return sort === 'followUp' ? soonestDueFirst(newestFirst) : newestFirst;
}

/** There are only 101 scores, so dealing leads into piles is many times faster than comparing them. */
function highestScoreFirst(leads: readonly Lead[]): Lead[] {
  const piles = Array.from({ length: 101 }, (): Lead[] => []);
  for (const lead of leads) piles[100 - lead.score]?.push(lead);
  return piles.flat();
}

function soonestDueFirst(leads: readonly Lead[]): Lead[] {
  const due: Lead[] = [];
  const undated: Lead[] = [];
  for (const lead of leads) (openFollowUpAt(lead) === null ? undated : due).push(lead);
  return due.sort(byDueTime).concat(undated);
}
