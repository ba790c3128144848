import type { Lead } from '../model/lead';

type FollowUp = Pick<Lead, 'nextFollowUpAt' | 'lastContactAt'>;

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

/** An open deal whose person got in touch and has not heard from a member yet. */
export function isAwaitingContact(lead: Lead): boolean {
  return (
    lead.firstContactAt === null && lead.wonAt === null && lead.status !== 'lost' && isInbound(lead)
  );
}

export function isOverdue(lead: FollowUp, now: number): boolean {
  const dueAt = openFollowUpAt(lead);
  return dueAt !== null && dueAt <= now;
}
