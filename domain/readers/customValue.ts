import { LEAD_LIMITS } from '../leadFields/schema';
import type { CustomField } from '../model/workspace';
import { readAmount } from './amount';
import { readDay, type DateOrder } from './date';
import { sameText, tidyText } from './text';

/** Unlike money, a measure such as 2.125 acres keeps all its decimals. */
const PLAIN_NUMBER = /^\d{1,9}\.\d{1,6}$/;

/** A custom field's value as leads store it, or null if the text does not suit the field. */
export function readCustomValue(
  field: CustomField,
  text: string,
  order?: DateOrder,
): string | null {
  const tidy = tidyText(text);
  switch (field.type) {
    case 'text':
      return tidy.length > 0 && tidy.length <= LEAD_LIMITS.customValue ? tidy : null;
    case 'number':
      return (PLAIN_NUMBER.test(tidy) ? Number(tidy) : readAmount(tidy))?.toString() ?? null;
    case 'date':
      return readDay(tidy, order);
    case 'choice':
      return field.choices.find(choice => sameText(choice, tidy)) ?? null;
  }
}
