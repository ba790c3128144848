import type { Language } from '../model/member';
import type { Workspace } from '../model/workspace';
import {
  formatCustomValue,
  formatDay,
  formatMoment,
  formatMoney,
  formatPhone,
} from '../wording/format';
import { FIELD_LABELS, STATUS_LABELS } from './labels';
import type { LeadFields, StandardField } from './schema';
import { STANDARD_FIELDS } from './uses';

export interface FieldLine {
  label: string;
  value: string;
}

type Formats = { [Field in StandardField]?: (value: NonNullable<LeadFields[Field]>) => string };

/** Each field that has a value, in words. The server, whose zone is nobody's, words times itself. */
export function describeFields(
  fields: Partial<LeadFields>,
  workspace: Workspace,
  language: Language,
  timeInWords = (time: number) => formatMoment(time, language),
): FieldLine[] {
  const formats: Formats = {
    phone: formatPhone,
    secondPhone: formatPhone,
    status: status => STATUS_LABELS[language][status],
    dealValue: amount => formatMoney(amount, workspace.currency),
    expectedCloseDate: day => formatDay(day, language),
    nextFollowUpAt: timeInWords,
    tags: tags => tags.join(', '),
  };
  function lineOf<Field extends StandardField>(field: Field): FieldLine {
    const value: LeadFields[Field] | undefined = fields[field];
    const format = formats[field] ?? String;
    const isBlank = value === undefined || value === null;
    return { label: FIELD_LABELS[language][field], value: isBlank ? '' : format(value) };
  }

  const lines = STANDARD_FIELDS.map(lineOf);
  for (const field of workspace.customFields) {
    const value = fields.custom?.[field.id];
    if (value) lines.push({ label: field.label, value: formatCustomValue(field, value, language) });
  }
  return lines.filter(line => line.value !== '');
}

export function asNote(lines: readonly FieldLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
