import type { NotificationTimes } from '../model/member';

const MINUTES_A_DAY = 24 * 60;

/** A moment in some zone, as `YYYY-MM-DD` and `HH:mm`. */
export interface WallClock {
  day: string;
  time: string;
}

function minutesAfterMidnight(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * How long a nudge must wait at this time of day: 0 within the member's hours.
 * The hours may run past midnight, and equal ends mean the whole day.
 */
export function minutesUntilWelcome(
  { dayStart, dayEnd }: Pick<NotificationTimes, 'dayStart' | 'dayEnd'>,
  time: string,
): number {
  const isWelcome =
    dayStart === dayEnd || minutesBetween(dayStart, time) < minutesBetween(dayStart, dayEnd);
  return isWelcome ? 0 : minutesBetween(time, dayStart);
}

/** Going forwards round the clock. */
function minutesBetween(from: string, to: string): number {
  return (minutesAfterMidnight(to) - minutesAfterMidnight(from) + MINUTES_A_DAY) % MINUTES_A_DAY;
}
