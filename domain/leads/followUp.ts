import type { Lead } from '../model/lead';

type FollowUp = Pick<Lead, 'nextFollowUpAt' | 'lastContactAt'>;

/** The fields that decide whether a lead has a follow-up to make or an enquiry to answer. */
export type Work = FollowUp & Pick<Lead, 'enquiredAt' | 'wonAt' | 'lostAt'>;

/** A query cannot compare two fields, so a lead's document holds these too. firestore.rules keeps them true. */
export function openWorkOf(lead: Work) {
  return { openFollowUpAt: openFollowUpAt(lead), openEnquiryAt: waitingSince(lead) };
}

/** When the follow-up is due, or null if there is none or a contact since then has met it. */
export function openFollowUpAt({ nextFollowUpAt, lastContactAt }: FollowUp): number | null {
  if (nextFollowUpAt === null) return null;
  return lastContactAt !== null && lastContactAt >= nextFollowUpAt ? null : nextFollowUpAt;
}

/** For leads that have a follow-up: the soonest first. */
export function byDueTime(a: FollowUp, b: FollowUp): number {
  return (a.nextFollowUpAt ?? 0) - (b.nextFollowUpAt ?? 0);
}

/** Whether the person got in touch themselves, by form, ad, webhook or WhatsApp. */
export function isInbound({ origin }: Pick<Lead, 'origin'>): boolean {
  return origin !== 'hand' && origin !== 'import';
}

/** When the person enquired or wrote, or null if a contact or the deal's close has answered them since. */
export function waitingSince({ enquiredAt, lastContactAt, wonAt, lostAt }: Work): number | null {
  if (enquiredAt === null) return null;
  return Math.max(lastContactAt ?? 0, wonAt ?? lostAt ?? 0) >= enquiredAt ? null : enquiredAt;
}

export function isAwaitingContact(lead: Lead): boolean {
  return waitingSince(lead) !== null;
}

/** What changes on a lead when its person enquires or writes. A wait that has begun goes on. */
export function tracesOfEnquiry(lead: Lead, at: number): Pick<Lead, 'enquiredAt'> {
  return { enquiredAt: waitingSince(lead) ?? at };
}

export function isOverdue(lead: FollowUp, now: number): boolean {
  const dueAt = openFollowUpAt(lead);
  return dueAt !== null && dueAt <= now;
}
