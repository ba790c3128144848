import type { LeadFields, LeadStatus } from '../model/lead';
import type { Language } from '../model/member';
import type { Workspace } from '../model/workspace';
import { formatCustomValue, formatDay, formatMoney, formatPhone } from './format';

export type StandardField = Exclude<keyof LeadFields, 'custom'>;

/** Shared with the server, which writes them into notes. Screens reach them through `src/i18n`. */
export const FIELD_LABELS: Record<Language, Record<StandardField, string>> = {
  en: {
    name: 'Name',
    phone: 'Phone',
    email: 'Email',
    source: 'Source',
    city: 'City',
    area: 'Area',
    status: 'Status',
    score: 'Score',
    dealValue: 'Deal value',
    expectedCloseDate: 'Expected close date',
    nextFollowUpAt: 'Next follow-up',
    tags: 'Tags',
  },
  hi: {
    name: 'नाम',
    phone: 'फ़ोन',
    email: 'ईमेल',
    source: 'स्रोत',
    city: 'शहर',
    area: 'इलाका',
    status: 'स्थिति',
    score: 'स्कोर',
    dealValue: 'डील की रकम',
    expectedCloseDate: 'डील की संभावित तारीख',
    nextFollowUpAt: 'अगला फ़ॉलो-अप',
    tags: 'टैग',
  },
};

export const STATUS_LABELS: Record<Language, Record<LeadStatus, string>> = {
  en: { new: 'New', hot: 'Hot', warm: 'Warm', cold: 'Cold', lost: 'Lost' },
  hi: { new: 'नई', hot: 'हॉट', warm: 'वॉर्म', cold: 'कोल्ड', lost: 'खोई' },
};

export interface FieldLine {
  label: string;
  value: string;
}

/** Each field that has a value, in words. */
export function describeFields(
  fields: Partial<LeadFields>,
  workspace: Workspace,
  language: Language,
): FieldLine[] {
  const lines: FieldLine[] = [];
  function add<F extends StandardField>(
    field: F,
    format: (value: NonNullable<LeadFields[F]>) => string = String,
  ) {
    const value: LeadFields[F] | undefined = fields[field];
    if (value === undefined || value === null) return;
    lines.push({ label: FIELD_LABELS[language][field], value: format(value) });
  }

  add('name');
  add('phone', formatPhone);
  add('email');
  add('source');
  add('city');
  add('area');
  add('status', status => STATUS_LABELS[language][status]);
  add('score');
  add('dealValue', amount => formatMoney(amount, workspace.currency));
  add('expectedCloseDate', day => formatDay(day, language));
  add('nextFollowUpAt', time => formatDay(time, language));
  add('tags', tags => tags.join(', '));
  for (const field of workspace.customFields) {
    const value = fields.custom?.[field.id];
    if (value) lines.push({ label: field.label, value: formatCustomValue(field, value, language) });
  }
  return lines.filter(line => line.value !== '');
}

export function asNote(lines: readonly FieldLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
