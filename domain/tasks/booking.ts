import dayjs from 'dayjs';

const DAYS_OFFERED = 7;
const HOURS_OFFERED = [10, 11, 12, 14, 15, 16, 17, 18];

/** The starts of today and the next six days, in this device's zone. */
export function daysToBook(now: number): number[] {
  const today = dayjs(now).startOf('day');
  return Array.from({ length: DAYS_OFFERED }, (_, days) => today.add(days, 'day').valueOf());
}

/** A day's working hours that are still to come. */
export function timesToBook(day: number, now: number): number[] {
  return HOURS_OFFERED.map(hour => dayjs(day).hour(hour).valueOf()).filter(at => at > now);
}

/** The same time of day, on another day. */
export function movedToDay(at: number, day: number): number {
  const time = dayjs(at);
  return dayjs(day).hour(time.hour()).minute(time.minute()).valueOf();
}
