import { daySchema } from '../schemas';
import { tidyText, withLatinDigits } from './text';

const DAY_FIRST = /^(\d{1,2})[./-](\d{1,2})[./-](\d{4})$/;

/** A calendar day as `YYYY-MM-DD`, or null if the text is not one. `03/04/2027` is 3 April. */
export function readDay(text: string): string | null {
  const iso = withLatinDigits(tidyText(text)).replace(
    DAY_FIRST,
    (_, day: string, month: string, year: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  return daySchema.safeParse(iso).success ? iso : null;
}
