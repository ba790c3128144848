import { isAwaitingContact, openFollowUpAt } from '../leads/followUp';
import { isClosed } from '../leads/standing';
import type { Lead } from '../model/lead';

export const HISTORY_LIMITS = {
  own: 3000,
  /** Colleagues' leads that are due, for a Manager or an Admin. */
  othersDue: 200,
  /** Any other leads, the ones read most lately. */
  opened: 300,
} as const;

/** The leads whose history the phone fetches ahead, the most urgent first. */
export function leadsToKeepHistoryOf(
  newestFirst: readonly Lead[],
  memberId: string,
  dueBy: number,
): Lead[] {
  const due: Lead[] = [];
  const open: Lead[] = [];
  const closed: Lead[] = [];
  const othersDue: Lead[] = [];

  for (const lead of newestFirst) {
    const isDue = (openFollowUpAt(lead) ?? Infinity) <= dueBy;
    if (lead.ownerId !== memberId) {
      if (isDue) othersDue.push(lead);
    } else if (isDue || isAwaitingContact(lead)) due.push(lead);
    else if (isClosed(lead)) closed.push(lead);
    else open.push(lead);
  }

  const own = due.concat(open, closed).slice(0, HISTORY_LIMITS.own);
  return own.concat(othersDue.slice(0, HISTORY_LIMITS.othersDue));
}
