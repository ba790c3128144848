import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { knownTimeZone } from '../core/timeZones';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Gives a zone's minutes ahead of UTC on a day. Working one out is slow, so each is remembered. */
export function offsetsOf(timeZone: string): (day: string) => number {
  const zone = knownTimeZone(timeZone);
  const offsets = new Map<string, number>();
  return day => {
    const offset = offsets.get(day) ?? dayjs.tz(`${day} 12:00`, zone).utcOffset();
    offsets.set(day, offset);
    return offset;
  };
}
