import { DAY } from '../time';

export const DAYS_TO_RESTORE = 30;

/** A lead deleted after this time can still be restored. */
export function restorableSince(now: number): number {
  return now - DAYS_TO_RESTORE * DAY;
}

export function restorableUntil(deletedAt: number): number {
  return deletedAt + DAYS_TO_RESTORE * DAY;
}
