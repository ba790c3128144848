import type { Lead } from '../model/lead';
import { byDueTime } from './followUp';
import type { Overview } from './overview';

/** Each overdue or due lead once: the member's own before their team's, and the longest due first. */
export function callListOf({ overdue, today }: Overview, memberId: string): Lead[] {
  const due = [...new Set([...overdue, ...today])].sort(byDueTime);
  return [
    ...due.filter(lead => lead.ownerId === memberId),
    ...due.filter(lead => lead.ownerId !== memberId),
  ];
}
