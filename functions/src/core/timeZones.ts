import type { WallClock } from '../../../domain/alerts/times';

const HOME_ZONE = 'Asia/Kolkata';

/** A phone's name for its zone, or India's if this server does not know that name. */
export function knownTimeZone(timeZone: string): string {
  try {
    return Intl.DateTimeFormat('en', { timeZone }) && timeZone;
  } catch (error) {
    if (error instanceof RangeError) return HOME_ZONE;
    throw error;
  }
}

/** What the calendar and the clock say in a zone, whatever zone this process runs in. */
export function wallClockIn(timeZone: string, at: number): WallClock {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone: knownTimeZone(timeZone),
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(at);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
