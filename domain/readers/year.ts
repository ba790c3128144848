import { DAY } from '../time';

/** Whether a column's dates have happened, as a birth has, or are mostly still to come. */
export type Tense = 'past' | 'future';

export interface YearHints {
  tense?: Tense;
  now?: number;
}

/** How far ahead of today a date may lie, when its text leaves its century or its whole year open. */
const REACH = {
  past: { years: 0, days: 1 },
  either: { years: 20, days: 183 },
  future: { years: 70, days: 275 },
};

/** The four digits of a year that was written as `1966` or `66`, or not at all. */
export function fullYear(written: string, monthAndDay: string, hints: YearHints): string {
  if (written.length !== 0 && written.length !== 2) return written;
  const { now = Date.now(), tense } = hints;
  const reach = REACH[tense ?? 'either'];

  if (written === '') {
    const lastDay = new Date(now + reach.days * DAY);
    const isTooLate = monthAndDay > lastDay.toISOString().slice(5, 10);
    return String(lastDay.getUTCFullYear() - (isTooLate ? 1 : 0));
  }
  const year = 2000 + Number(written);
  return String(year > new Date(now).getUTCFullYear() + reach.years ? year - 100 : year);
}

/** What a heading, or a custom field's label, says of its dates. */
export function tenseOfHeading(heading: string): Tense | undefined {
  if (/birth|born|\bd\.?o\.?b\b|anniversary|जन्म/i.test(heading)) return 'past';
  if (/matur|expir|renew|\bdue\b|नवीनीकरण|रिन्यू/i.test(heading)) return 'future';
  return undefined;
}
