import { LEAD_LIMITS } from '../model/lead';
import type { CustomField } from '../model/workspace';
import { readAmount } from './amount';
import { readDay, type DateOrder } from './date';
import { sameText, tidyText } from './text';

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
      return readAmount(tidy)?.toString() ?? null;
    case 'date':
      return readDay(tidy, order);
    case 'choice':
      return field.choices.find(choice => sameText(choice, tidy)) ?? null;
  }
}
