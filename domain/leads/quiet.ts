import type { Lead } from '../model/lead';
import { DAY } from '../time';

const QUIET_FROM_DAYS = 14;

/** For how many days an open deal has had no contact, or null if that is not long enough to matter. */
export function quietDays(lead: Lead, now: number): number | null {
  if (lead.wonAt !== null || lead.lostAt !== null) return null;
  const days = Math.floor((now - (lead.lastContactAt ?? lead.createdAt)) / DAY);
  return days >= QUIET_FROM_DAYS ? days : null;
}
