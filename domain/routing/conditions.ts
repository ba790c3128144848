import type { LeadFields } from '../leadFields/schema';
import type { RangeCondition, RuleCondition, TextCondition } from '../model/workspace';
import { sameText } from '../readers/text';
import { isSameSpelling, spellingOf } from './spelling';

/** What rules look at. */
export type RoutedFields = Pick<LeadFields, 'city' | 'area' | 'source' | 'dealValue' | 'custom'>;

const CUSTOM = 'custom.';

export const keyOfCustomField = (id: string) => `${CUSTOM}${id}` as const;

function valueOf(lead: RoutedFields, field: RuleCondition['field']): string | null {
  switch (field) {
    case 'city':
    case 'area':
    case 'source':
      return lead[field];
    case 'dealValue':
      return lead.dealValue?.toString() ?? null;
    default:
      return lead.custom[field.slice(CUSTOM.length)] ?? null;
  }
}

/** A test of whether a lead meets the condition. */
export function testOf(condition: RuleCondition): (lead: RoutedFields) => boolean {
  const accepts = 'values' in condition ? spellingTest(condition) : rangeTest(condition);
  return lead => {
    const value = valueOf(lead, condition.field);
    return value !== null && accepts(value);
  };
}

function rangeTest({ min, max }: RangeCondition) {
  return (value: string) =>
    Number(value) >= (min ?? -Infinity) && Number(value) <= (max ?? Infinity);
}

/** An import asks about the same few cities thousands of times, so the answers are kept. */
function spellingTest({ field, values }: TextCondition) {
  const accepted = values.map(value => spellingOf(field, value));
  const answers = new Map<string, boolean>();
  return (value: string) => {
    if (!answers.has(value)) {
      const spelling = spellingOf(field, value);
      answers.set(
        value,
        accepted.some(each => isSameSpelling(each, spelling)),
      );
    }
    return answers.get(value) === true;
  };
}

/** Whether a condition that the lead meets spells its value just as the lead does. */
export function isSpeltAlike(condition: RuleCondition, lead: RoutedFields): boolean {
  const value = valueOf(lead, condition.field) ?? '';
  return !('values' in condition) || condition.values.some(each => sameText(each, value));
}
