import { LEAD_LIMITS } from '../leadFields/schema';
import type { CustomField } from '../model/workspace';
import { readAmount } from './amount';
import { readDay, type DateHints } from './date';
import { sameText, tidyText } from './text';

/** Unlike money, a measure such as 2.125 acres keeps all its decimals. */
const PLAIN_NUMBER = /^\d{1,9}\.\d{1,6}$/;

/** What a column, taken whole, tells about how to read each of its cells. */
export interface ColumnHints extends DateHints {
  /** The unit that its heading names. */
  scale?: number;
}

/** A custom field's value as leads store it, or null if the text does not suit the field. */
export function readCustomValue(
  field: CustomField,
  text: string,
  hints: ColumnHints = {},
): string | null {
  const tidy = tidyText(text);
  switch (field.type) {
    case 'text':
      return tidy.length > 0 && tidy.length <= LEAD_LIMITS.customValue ? tidy : null;
    case 'number':
      return readNumber(tidy, hints.scale)?.toString() ?? null;
    case 'date':
      return readDay(tidy, hints);
    case 'choice':
      return field.choices.find(choice => sameText(choice, tidy)) ?? null;
  }
}

function readNumber(text: string, scale = 1): number | null {
  return scale === 1 && PLAIN_NUMBER.test(text) ? Number(text) : readAmount(text, scale);
}
