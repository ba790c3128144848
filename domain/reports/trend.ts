import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import { isWithin, presetRange } from './range';

const MONTHS = 12;

export interface TrendMonth {
  /** When the month starts, in this device's zone. */
  from: number;
  created: number;
  won: number;
}

/** Leads created and leads won in the month of `now` and the eleven before it, oldest first. */
export function trendOf(leads: readonly Lead[], now: number): TrendMonth[] {
  const year = presetRange('last12Months', now);
  const months = Array.from({ length: MONTHS }, (_, index) => ({
    from: dayjs(year.from).add(index, 'month').valueOf(),
    created: 0,
    won: 0,
  }));

  // Comparing numbers is many times quicker than making a date for each lead.
  function monthOf(at: number): TrendMonth | undefined {
    if (!isWithin(year, at)) return undefined;
    let index = MONTHS - 1;
    let month = months[index];
    while (month && month.from > at) month = months[--index];
    return month;
  }

  for (const { createdAt, wonAt } of leads) {
    const createdIn = monthOf(createdAt);
    if (createdIn) createdIn.created++;
    const wonIn = wonAt !== null && monthOf(wonAt);
    if (wonIn) wonIn.won++;
  }
  return months;
}
