import { z } from 'zod';
import { DAY, SECOND } from '../time';
import { tidyText, withLatinDigits } from './text';
import { fullYear, type YearHints } from './year';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateHints extends YearHints {
  order?: DateOrder;
}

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
/** Excel shows March 2027 as `Mar-27`, which is no day. */
const MONTH_AND_YEAR = /^[a-z]+ ?['-]\d\d$/;
const WEEKDAY = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b/;
const TIME =
  /(?:t|,? |,? (?:at|@|-) )(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|ist|(?:utc|gmt)?[+-]\d\d:?\d\d)?$/;
/** `4 PM` and `4.30 p.m.`, as people type a time. */
const SPOKEN_TIME = / (\d{1,2})(?:[.:]([0-5]\d))? ?([ap])\.?m\b\.?/;
/** `16.30`, after a date that ends in its year. */
const DOTTED_TIME = /(\d{4} \d{1,2})\.([0-5]\d)$/;
/** `15/01`. With a dash or a point it could be a range or a fraction. */
const DAY_AND_MONTH = /^\d{1,2}\/\d{1,2}$/;
const PLAIN_DATE = /^(\d\d)[/-](\d\d)[/-](\d{4})$/;
const NAMED_OFFSETS: Record<string, number> = { z: 0, utc: 0, gmt: 0, ist: 330 };

/** A calendar day as `YYYY-MM-DD`, or null if the text is not one. `03/04/2027` is 3 April. */
export function readDay(text: string, hints?: DateHints): string | null {
  return readMoment(text, hints)?.day ?? null;
}

/** A day with any time and zone that follow it, or null if the text is not one. */
export function readMoment(text: string, hints: DateHints = {}): Moment | null {
  const { parts, time } = splitDate(text, hints);
  const day = dayOf(parts, hints);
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

/** Whether it starts with a day and a month in figures, so that their order matters. */
export function isOrderedDate(text: string): boolean {
  return NUMERIC_DATE.test(withLatinDigits(text));
}

/** The only order in which a date such as `5/28/2027` can be read. Null if it proves neither. */
export function orderProvedBy(text: string): DateOrder | null {
  const [, first, second] = NUMERIC_DATE.exec(withLatinDigits(text)) ?? [];
  const [isFirstADay, isSecondADay] = [Number(first) > 12, Number(second) > 12];
  if (isFirstADay === isSecondADay) return null;
  return isFirstADay ? 'dayFirst' : 'monthFirst';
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

function splitDate(text: string, { tense }: DateHints) {
  const plain = PLAIN_DATE.exec(text);
  if (plain) return { parts: plain.slice(1), time: null };

  const tidy = withLatinDigits(tidyText(text))
    .toLowerCase()
    .replace(SPOKEN_TIME, (_, hour, minutes, half) => ` ${hour}:${minutes ?? '00'} ${half}m`)
    .replace(DOTTED_TIME, '$1:$2')
    .replace(DAY_COUNT, days => zonelessText((Number(days) - SPREADSHEET_DAYS_TO_1970) * DAY));
  if (MONTH_AND_YEAR.test(tidy)) return { parts: [], time: null };
  const time = TIME.exec(tidy);
  const date = tidy.slice(0, time?.index).replace(WEEKDAY, '').replace(ORDINAL, '$1');
  const parts = date.split(/[ ,./'-]+/);
  const hasBlankYear = tense !== undefined && DAY_AND_MONTH.test(date);
  return { parts: hasBlankYear ? [...parts, ''] : parts, time };
}

function dayOf(parts: string[], hints: DateHints): string | null {
  const lacksOnlyYear = parts.length === 2 && parts.some(monthNamed);
  if (parts.length !== 3 && !lacksOnlyYear) return null;
  const [year, month, day] = inIsoOrder(parts, hints.order);
  const monthAndDay = `${String(monthNamed(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const iso = `${fullYear(year, monthAndDay, hints)}-${monthAndDay}`;
  return z.regexes.date.test(iso) ? iso : null;
}

function inIsoOrder([a = '', b = '', c = '']: string[], order?: DateOrder) {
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
