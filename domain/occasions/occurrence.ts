import dayjs from 'dayjs';
import type { LeadFields } from '../leadFields/schema';
import type { CustomField } from '../model/workspace';

// Days are `YYYY-MM-DD`, so they compare as text.

/** The day of a time, in the phone's zone. */
export function dayOf(time: number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function daysAfter(day: string, count: number): string {
  return dayjs(day).add(count, 'day').format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return dayjs(to).diff(from, 'day');
}

/**
 * When a lead's date next comes round, on or after `from`. A date that does not
 * repeat is itself, even in the past. Null if the lead has no value in the field.
 */
export function nextOccurrence(
  lead: Pick<LeadFields, 'custom'>,
  field: Pick<CustomField, 'id' | 'reminder'>,
  from: string,
): string | null {
  const date = lead.custom[field.id];
  if (date === undefined) return null;
  if (date >= from || !field.reminder?.repeatsYearly) return date;
  const year = Number(from.slice(0, 4));
  const thisYears = anniversaryIn(year, date);
  return thisYears >= from ? thisYears : anniversaryIn(year + 1, date);
}

/** 29 February falls on the 28th in a year that lacks it. */
function anniversaryIn(year: number, date: string): string {
  const monthAndDay = date.slice(5);
  return monthAndDay === '02-29' && !isLeapYear(year) ? `${year}-02-28` : `${year}-${monthAndDay}`;
}

function isLeapYear(year: number): boolean {
  return dayjs(`${year}-02-01`).daysInMonth() === 29;
}
