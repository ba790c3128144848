import { countWhile } from '../leads/countWhile';
import { isAwaitingContact, openFollowUpAt } from '../leads/followUp';
import { rememberingList } from '../leads/remembering';
import { isClosed } from '../leads/standing';
import type { Lead } from '../model/lead';

export const HISTORY_LIMITS = {
  own: 3000,
  /** Colleagues' leads that are due, for a Manager or an Admin. */
  othersDue: 200,
  /** Any other leads, the ones read most lately. */
  opened: 300,
} as const;

/** Gives a function that lists the leads whose history the phone fetches ahead, the most urgent first. */
export function historyChooser(memberId: string, dueBy: number) {
  const list = rememberingList(leads => mostUrgentFirst(leads, memberId, dueBy));
  return (newestFirst: readonly Lead[]): Lead[] => {
    const listed = list(newestFirst);
    const ownCount = countWhile(listed, lead => lead.ownerId === memberId);
    const own = listed.slice(0, Math.min(ownCount, HISTORY_LIMITS.own));
    return own.concat(listed.slice(ownCount, ownCount + HISTORY_LIMITS.othersDue));
  };
}

function mostUrgentFirst(leads: readonly Lead[], memberId: string, dueBy: number): Lead[] {
  const due: Lead[] = [];
  const open: Lead[] = [];
  const closed: Lead[] = [];
  const othersDue: Lead[] = [];
  const isDue = (lead: Lead) => (openFollowUpAt(lead) ?? Infinity) <= dueBy;

  leads.forEach(lead => {
    if (lead.ownerId !== memberId) {
      if (isDue(lead)) othersDue.push(lead);
    } else if (isDue(lead) || isAwaitingContact(lead)) due.push(lead);
    else if (isClosed(lead)) closed.push(lead);
    else open.push(lead);
  });

  return due.concat(open, closed, othersDue);
}
