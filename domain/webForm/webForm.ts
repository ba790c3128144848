import { z } from 'zod';
import { ADDRESS_FIELDS } from '../leadFields/addresses';
import { FIELD_LABELS } from '../leadFields/labels';
import { LEAD_LIMITS } from '../leadFields/schema';
import { fieldsThatAre } from '../leadFields/uses';
import { LANGUAGES, type Language } from '../model/member';
import {
  fieldsInUse,
  MAX_CUSTOM_FIELDS,
  type CustomField,
  type Workspace,
} from '../model/workspace';
import { textSchema } from '../schemas';

/** A workspace has one form, stored under this id. */
export const WEB_FORM_ID = 'main';

const STANDARD_FIELDS = [
  ...new Set(['name', ...ADDRESS_FIELDS, ...fieldsThatAre('enquired')] as const),
];

export const formSettingsSchema = z.object({
  /** Names from `offeredFields`. */
  fields: z.array(textSchema(250)).max(STANDARD_FIELDS.length + MAX_CUSTOM_FIELDS + 1),
  defaultSource: textSchema(LEAD_LIMITS.source),
  language: z.enum(LANGUAGES),
});
export type FormSettings = z.infer<typeof formSettingsSchema>;

export function startingSettings(language: Language): FormSettings {
  return {
    fields: ['name', 'phone', 'email', 'city', 'message'],
    defaultSource: 'Website',
    language,
  };
}

export interface WebForm extends FormSettings {
  id: string;
  token: string;
}

export interface FormField {
  /** What the field is posted as. */
  name: string;
  label: string;
  custom?: CustomField;
}

/** A visitor has a budget, where the team sees a deal. */
export const VISITOR_LABELS = {
  en: { ...FIELD_LABELS.en, dealValue: 'Budget', message: 'Message' },
  hi: { ...FIELD_LABELS.hi, dealValue: 'बजट', message: 'संदेश' },
};

/** Every field that a form can ask for, in the order that it shows them. */
export function offeredFields(workspace: Workspace, language: Language): FormField[] {
  const labels = VISITOR_LABELS[language];
  return [
    ...STANDARD_FIELDS.map(name => ({ name, label: labels[name] })),
    ...fieldsInUse(workspace).map(custom => ({
      name: `custom.${custom.id}`,
      label: custom.label,
      custom,
    })),
    { name: 'message', label: labels.message },
  ];
}

/** Those of the named fields that are still offered. */
export function namedFields(names: readonly string[], workspace: Workspace, language: Language) {
  return offeredFields(workspace, language).filter(field => names.includes(field.name));
}

/** A lead needs a name, and a phone or an email. */
export function asksEnough(names: readonly string[]): boolean {
  return names.includes('name') && (names.includes('phone') || names.includes('email'));
}

export function formAddress(functionsUrl: string, { token }: WebForm): string {
  return `${functionsUrl}/form/${token}`;
}

/** A frame cannot size itself without a script, so it gets room for each field. */
export function embedSnippet(functionsUrl: string, form: WebForm): string {
  const height = 490 + 90 * form.fields.length;
  const title = { en: 'Enquiry form', hi: 'पूछताछ फ़ॉर्म' }[form.language];
  return `<iframe src="${formAddress(functionsUrl, form)}" title="${title}" width="100%" height="${height}" style="max-width:576px;border:0;border-radius:20px"></iframe>`;
}
