import type { Overview } from '../leads/overview';
import type { Lead } from '../model/lead';

/**
 * Each lead of the day's agenda once: the member's own before their team's. Within
 * each, the waiting enquiries come first, and then the follow-ups, longest due first.
 */
export function callListOf(
  { awaitingContact, overdue, today }: Overview,
  memberId: string,
): Lead[] {
  const all = [...new Set([...awaitingContact, ...overdue, ...today])];
  return [
    ...all.filter(lead => lead.ownerId === memberId),
    ...all.filter(lead => lead.ownerId !== memberId),
  ];
}
