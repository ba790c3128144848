import { z } from 'zod';
import { DAY, SECOND } from '../time';
import { tidyText, withLatinDigits } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Moment {
  /** `YYYY-MM-DD`. */
  day: string;
  /** Seconds since midnight, if the text gives a time. */
  seconds: number | null;
  /** Minutes ahead of UTC, if the text names its zone. */
  offset: number | null;
}

const MONTH_NAMES = [
  /^(jan|january|जनवरी)$/,
  /^(feb|february|फ़रवरी|फरवरी)$/,
  /^(mar|march|मार्च)$/,
  /^(apr|april|अप्रैल)$/,
  /^(may|मई)$/,
  /^(jun|june|जून)$/,
  /^(jul|july|जुलाई)$/,
  /^(aug|august|अगस्त)$/,
  /^(sept?|september|सितंबर|सितम्बर)$/,
  /^(oct|october|अक्टूबर|अक्तूबर)$/,
  /^(nov|november|नवंबर|नवम्बर)$/,
  /^(dec|december|दिसंबर|दिसम्बर)$/,
];

/** Spreadsheets count days from the end of 1899. */
export const SPREADSHEET_DAYS_TO_1970 = 25_569;

/** That count, as a date that lost its format shows it. These run from 2009 to 2064. */
const DAY_COUNT = /^[45]\d{4}(?:\.\d+)?$/;

const NUMERIC_DATE = /^\s*(\d{1,2})[./-](\d{1,2})[./-]/;
const WEEKDAY = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b/;
const TIME =
  /(?:t|,? |,? at )(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|ist|(?:utc|gmt)?[+-]\d\d:?\d\d)?$/;
const NAMED_OFFSETS: Record<string, number> = { z: 0, utc: 0, gmt: 0, ist: 330 };

/** A calendar day as `YYYY-MM-DD`, or null if the text is not one. `03/04/2027` is 3 April. */
export function readDay(text: string, order: DateOrder = 'dayFirst'): string | null {
  return readMoment(text, order)?.day ?? null;
}

/** A day with any time and zone that follow it, or null if the text is not one. */
export function readMoment(text: string, order: DateOrder = 'dayFirst'): Moment | null {
  const { parts, time } = splitDate(text);
  const day = dayOf(parts, order);
  if (day === null) return null;
  if (!time) return { day, seconds: null, offset: null };

  const [, hours, minutes, seconds = 0, half, zone] = time;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  if (hour > 23) return null;
  return {
    day,
    seconds: (hour * 60 + Number(minutes)) * 60 + Number(seconds),
    offset: zone === undefined ? null : offsetOf(zone),
  };
}

/** Day first, unless some of these dates can only be month first and none can only be day first. */
export function dateOrderOf(texts: readonly string[]): DateOrder {
  const dates = texts.map(text => NUMERIC_DATE.exec(withLatinDigits(text)) ?? []);
  const provesMonthFirst = dates.some(([, a, b]) => Number(a) <= 12 && Number(b) > 12);
  const provesDayFirst = dates.some(([, a, b]) => Number(a) > 12 && Number(b) <= 12);
  return provesMonthFirst && !provesDayFirst ? 'monthFirst' : 'dayFirst';
}

/** A month-first date such as `5/28/2027`, rewritten with its day first. */
export function withDayFirst(text: string): string {
  return withLatinDigits(text).replace(NUMERIC_DATE, '$2/$1/');
}

/** A spreadsheet's date, which has no zone and is held as if in UTC: its day, and any time to the second. */
export function zonelessText(time: number): string {
  const rounded = new Date(Math.round(time / SECOND) * SECOND);
  return rounded
    .toISOString()
    .replace(/(?:T00:00:00)?\.000Z$/, '')
    .replace('T', ' ');
}

function splitDate(text: string) {
  const tidy = withLatinDigits(tidyText(text))
    .toLowerCase()
    .replace(DAY_COUNT, days => zonelessText((Number(days) - SPREADSHEET_DAYS_TO_1970) * DAY));
  const time = TIME.exec(tidy);
  const date = tidy.slice(0, time?.index).replace(WEEKDAY, '').replace(ORDINAL, '$1');
  return { parts: date.split(/[ ,./'-]+/), time };
}

function dayOf(parts: string[], order: DateOrder): string | null {
  if (parts.length !== 3) return null;
  const [year, month, day] = inIsoOrder(parts, order);
  const monthNumber = String(monthNamed(month) ?? month);
  const iso = [
    year.length === 2 ? `20${year}` : year,
    monthNumber.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return z.regexes.date.test(iso) ? iso : null;
}

function inIsoOrder([a = '', b = '', c = '']: string[], order: DateOrder) {
  if (/^\d{4}$/.test(a)) return [a, b, c] as const;
  const isMonthFirst = monthNamed(a) !== null || (order === 'monthFirst' && monthNamed(b) === null);
  return isMonthFirst ? ([c, a, b] as const) : ([c, b, a] as const);
}

function monthNamed(word: string): number | null {
  if (/^\d/.test(word)) return null;
  const index = MONTH_NAMES.findIndex(names => names.test(word));
  return index === -1 ? null : index + 1;
}

function offsetOf(zone: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return NAMED_OFFSETS[zone] ?? (Number(hours) * 60 + Number(minutes)) * (sign === '-' ? -1 : 1);
}
