import dayjs from 'dayjs';
import { DAY } from '../time';
import { presetRange } from './range';

const MONTHS = 12;
const LONGER_THAN_A_MONTH = 32 * DAY;

export interface TrendMonth {
  /** When the month starts, in this device's zone. */
  from: number;
  created: number;
  won: number;
}

/** The month of `now` and the eleven before it, oldest first, with nothing counted yet. */
export function blankTrend(now: number) {
  const { from, until } = presetRange('last12Months', now);
  const months = Array.from({ length: MONTHS }, (_, index) => ({
    from: dayjs(from).add(index, 'month').valueOf(),
    created: 0,
    won: 0,
  }));

  // Making a date for each lead is slow. Dividing finds the right month, or the one before it.
  function monthOf(at: number): TrendMonth | undefined {
    if (at < from || at >= until) return undefined;
    const index = Math.floor((at - from) / LONGER_THAN_A_MONTH);
    const next = months[index + 1];
    return next && at >= next.from ? next : months[index];
  }

  return { months, monthOf };
}
