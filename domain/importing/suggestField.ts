import type { CustomFieldType } from '../model/workspace';
import { readAmount } from '../readers/amount';
import { DATE_ORDERS, readDay } from '../readers/date';
import { SETUP_LIMITS } from '../setup/limits';
import type { Table } from './table';
import { countWords } from './words';

const SAMPLE_SIZE = 50;
const MOST_SUGGESTED_CHOICES = 12;
const ROWS_PER_SUGGESTED_CHOICE = 3;

/** A policy number or a PIN code is digits, but no quantity: its leading zeros matter. */
const NAMES_A_CODE = /\b(?:no|number|id|code|pin|pincode|phone|mobile)\.?$|#|नंबर|संख्या/i;

const isDate = (text: string) =>
  /[^\d]/.test(text) && DATE_ORDERS.some(order => readDay(text, { order }));
const isQuantity = (text: string) => !/^0\d/.test(text) && readAmount(text) !== null;

/** The custom field that would hold a column. `choices` is null if it has too many values, or too long. */
export function suggestField(table: Table, column: number) {
  const heading = (table.headings[column] ?? '').replace(/_/g, ' ');
  const counted = countWords(table, column);
  const words = counted.map(({ word }) => word);
  const filledRows = counted.reduce((sum, { count }) => sum + count, 0);
  const canBeChoices =
    words.length <= SETUP_LIMITS.choices && words.every(word => word.length <= SETUP_LIMITS.name);

  const sample = words.slice(0, SAMPLE_SIZE);
  const isMostly = (test: (text: string) => boolean) =>
    sample.filter(test).length >= 0.8 * sample.length;

  function likeliestType(): CustomFieldType {
    if (isMostly(isDate)) return 'date';
    if (NAMES_A_CODE.test(heading)) return 'text';
    if (isMostly(isQuantity)) return 'number';
    const most = Math.min(MOST_SUGGESTED_CHOICES, filledRows / ROWS_PER_SUGGESTED_CHOICE);
    return canBeChoices && words.length <= most ? 'choice' : 'text';
  }
  return {
    label: heading.slice(0, SETUP_LIMITS.name),
    type: likeliestType(),
    choices: canBeChoices ? words : null,
  };
}
