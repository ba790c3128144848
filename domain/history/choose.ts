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
  const isDue = (lead: Lead) => (openFollowUpAt(lead) ?? Infinity) <= dueBy;

  for (const lead of newestFirst) {
    if (lead.ownerId !== memberId) {
      if (othersDue.length < HISTORY_LIMITS.othersDue && isDue(lead)) othersDue.push(lead);
    } else if (isDue(lead) || isAwaitingContact(lead)) due.push(lead);
    else if (isClosed(lead)) closed.push(lead);
    else open.push(lead);
  }

  return due.concat(open, closed).slice(0, HISTORY_LIMITS.own).concat(othersDue);
}
