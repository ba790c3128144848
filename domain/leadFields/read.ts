import type { Workspace } from '../model/workspace';
import { readAmount } from '../readers/amount';
import { readCustomValue, type ColumnHints } from '../readers/customValue';
import { readDay } from '../readers/date';
import { readScore, readStatus } from '../readers/standing';
import { readTags } from '../readers/tags';
import { filledText, sameText } from '../readers/text';
import { readContact } from './readContact';
import { BLANK_FIELDS, FALLBACK_SOURCE, LEAD_LIMITS, type LeadFields } from './schema';

export type LeadTextField =
  Exclude<keyof LeadFields, 'custom' | 'nextFollowUpAt'> | 'countryCode' | `custom.${string}`;

export type LeadTexts = Partial<Record<LeadTextField, string>>;

export interface FieldProblem {
  field: LeadTextField;
  text: string;
  /**
   * `missing` is reported of the name alone, and `noContact` of the phone when
   * there is no email either. `digitsLost` is a phone that a spreadsheet rounded.
   */
  cause: 'missing' | 'noContact' | 'invalid' | 'tooLong' | 'digitsLost';
}

interface ReadingOptions {
  /** The source of a lead whose texts name none. */
  fallbackSource?: string;
  hints?: Partial<Record<LeadTextField, ColumnHints>>;
}

interface ReadFields {
  fields: LeadFields;
  problems: FieldProblem[];
  /** These were read, but say more than the lead has room for, such as a third number. */
  overfull: LeadTextField[];
}

/**
 * Turns raw text into a lead's fields. A text that cannot be read leaves its
 * field blank and is reported. The fields are fit to store once the name has no problem.
 */
export function readLeadFields(
  texts: LeadTexts,
  workspace: Pick<Workspace, 'sources' | 'customFields'>,
  { fallbackSource = FALLBACK_SOURCE, hints = {} }: ReadingOptions = {},
): ReadFields {
  const { contact, problems, overfull } = readContact(texts);
  if (filledText(texts.name ?? '') === '')
    problems.unshift({ field: 'name', text: '', cause: 'missing' });

  function read<T>(field: LeadTextField, reader: (text: string) => T | null): T | null {
    const text = texts[field] && filledText(texts[field]);
    if (!text) return null;
    const value = reader(text);
    if (value === null) problems.push({ field, text, cause: causeOf(field) });
    return value;
  }

  const fields: LeadFields = {
    name: read('name', upTo(LEAD_LIMITS.name)) ?? '',
    phone: contact.phone,
    secondPhone: contact.secondPhone,
    email: contact.email,
    company: read('company', upTo(LEAD_LIMITS.name)),
    address: read('address', upTo(LEAD_LIMITS.address)),
    source: read('source', text => readSource(text, workspace.sources)) ?? fallbackSource,
    city: read('city', upTo(LEAD_LIMITS.place)),
    area: read('area', upTo(LEAD_LIMITS.place)),
    status: read('status', readStatus) ?? BLANK_FIELDS.status,
    score: read('score', readScore) ?? BLANK_FIELDS.score,
    dealName: read('dealName', upTo(LEAD_LIMITS.name)),
    dealValue: read('dealValue', text => readAmount(text, hints.dealValue?.scale)),
    expectedCloseDate: read('expectedCloseDate', text => readDay(text, hints.expectedCloseDate)),
    nextFollowUpAt: null,
    tags: read('tags', readTags) ?? [],
    custom: {},
  };
  for (const field of workspace.customFields) {
    if (field.removed) continue;
    const name = `custom.${field.id}` as const;
    // A choice may itself be called "N/A", which anywhere else means no value.
    const value =
      field.choices.find(choice => choice === texts[name]) ??
      read(name, text => readCustomValue(field, text, hints[name]));
    if (value !== null) fields.custom[field.id] = value;
  }
  return { fields, problems, overfull };
}

/** Whether a problem leaves no lead worth having. Any other costs only its own field. */
export function isFatal({ field }: { field: string }): boolean {
  return field === 'name' || field === 'phone' || field === 'email';
}

const FREE_TEXT_FIELDS: LeadTextField[] = [
  'name',
  'company',
  'address',
  'source',
  'city',
  'area',
  'dealName',
];

function causeOf(field: LeadTextField): FieldProblem['cause'] {
  return FREE_TEXT_FIELDS.includes(field) ? 'tooLong' : 'invalid';
}

function upTo(maxLength: number) {
  return (text: string) => (text.length <= maxLength ? text : null);
}

function readSource(text: string, sources: readonly string[]): string | null {
  return sources.find(source => sameText(source, text)) ?? upTo(LEAD_LIMITS.source)(text);
}
