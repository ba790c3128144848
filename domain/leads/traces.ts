import { LEAD_LIMITS } from '../leadFields/schema';
import type { Lead } from '../model/lead';
import { CONTACT_TYPES, type Activity } from '../model/timeline';

// What a lead keeps of its timeline, so that lists and reminders need not read it.

export function isContact({ type, event }: Activity): boolean {
  return CONTACT_TYPES.some(each => each === type) && (event === null || event === 'messageSent');
}

/** Words of a member's own, or from an imported file. */
export function isRemark({ type, summary, event, outcome }: Activity): boolean {
  // A message logged with no outcome holds the text that was sent, and no remark about it.
  if ((type === 'whatsapp' || type === 'email') && outcome === null) return false;
  return summary !== '' && (event === null || event === 'imported');
}

export function remarkOf(activity: Pick<Activity, 'summary' | 'at'> | undefined) {
  if (!activity) return { lastRemark: null, lastRemarkAt: null };
  const start = activity.summary.replace(/\s+/g, ' ').slice(0, LEAD_LIMITS.lastRemark);
  // The cut must not leave half an emoji.
  return { lastRemark: start.replace(/[\ud800-\udbff]$/, ''), lastRemarkAt: activity.at };
}

/** What changes on a lead when this entry joins its timeline. */
export function tracesOfAdding(lead: Lead, activity: Activity): Partial<Lead> {
  const { at } = activity;
  return {
    ...(isContact(activity) && {
      firstContactAt: Math.min(lead.firstContactAt ?? at, at),
      lastContactAt: Math.max(lead.lastContactAt ?? at, at),
    }),
    ...(isRemark(activity) && at >= (lead.lastRemarkAt ?? 0) && remarkOf(activity)),
  };
}

/** The same fields, worked out afresh from all of the lead's activities. */
export function tracesOf({ importedContactAt }: Lead, activities: readonly Activity[]) {
  const oldestFirst = [...activities].sort((a, b) => a.at - b.at);
  const contactTimes = oldestFirst.filter(isContact).map(contact => contact.at);
  const lastLoggedAt = contactTimes.at(-1);
  return {
    firstContactAt: contactTimes[0] ?? null,
    lastContactAt:
      lastLoggedAt === undefined
        ? importedContactAt
        : Math.max(lastLoggedAt, importedContactAt ?? 0),
    ...remarkOf(oldestFirst.filter(isRemark).at(-1)),
  };
}
