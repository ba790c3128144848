import { FIELD_LABELS } from '../leadFields/labels';
import type { LeadFields } from '../leadFields/schema';
import type { Language } from '../model/member';
import { fieldsInUse, type Workspace } from '../model/workspace';
import { formatCustomValue, formatDay, formatMoney } from '../wording/format';
import { firstNameOf } from './firstName';

export interface MessageContext {
  lead: LeadFields;
  ownerName: string;
  workspace: Workspace;
  language: Language;
  /** By placeholder, what the sender typed for a value that the lead lacks. */
  typedValues?: Partial<Record<string, string>>;
}

/** `{city}`, or with a fallback for when it is blank, `{city|your area}`. */
const PLACEHOLDER = /\{([^{}|\n]+)(?:\|([^{}\n]*))?\}/g;

const STANDARD = new Map<string, (context: MessageContext) => string | null>([
  ['name', ({ lead }) => lead.name],
  ['firstName', ({ lead }) => firstNameOf(lead.name)],
  ['phone', ({ lead }) => lead.phone],
  ['secondPhone', ({ lead }) => lead.secondPhone],
  ['email', ({ lead }) => lead.email],
  ['leadCompany', ({ lead }) => lead.company],
  ['address', ({ lead }) => lead.address],
  ['city', ({ lead }) => lead.city],
  ['area', ({ lead }) => lead.area],
  ['source', ({ lead }) => lead.source],
  ['dealName', ({ lead }) => lead.dealName],
  [
    'dealValue',
    ({ lead, workspace }) =>
      lead.dealValue === null ? null : formatMoney(lead.dealValue, workspace.currency),
  ],
  [
    'closeDate',
    ({ lead, language }) => lead.expectedCloseDate && formatDay(lead.expectedCloseDate, language),
  ],
  ['owner', ({ ownerName }) => ownerName],
  ['company', ({ workspace }) => workspace.name],
]);

export const STANDARD_PLACEHOLDERS = [...STANDARD.keys()];

const LABELS: Record<Language, Partial<Record<string, string>>> = {
  en: {
    ...FIELD_LABELS.en,
    firstName: 'First name',
    leadCompany: 'Their company',
    closeDate: 'Close date',
    owner: 'Owner',
    company: 'Your company',
  },
  hi: {
    ...FIELD_LABELS.hi,
    firstName: 'पहला नाम',
    leadCompany: 'उनकी कंपनी',
    closeDate: 'डील की तारीख',
    owner: 'ज़िम्मेदार',
    company: 'आपकी कंपनी',
  },
};

export function placeholderLabel(name: string, workspace: Workspace, language: Language): string {
  const label = STANDARD.has(name)
    ? LABELS[language][name]
    : customFieldNamed(name, workspace)?.label;
  return label ?? name;
}

/** What a member can type between braces. A custom field goes by its label. */
export function placeholderNames(workspace: Workspace): string[] {
  return [...STANDARD_PLACEHOLDERS, ...fieldsInUse(workspace).map(field => field.label)];
}

/** A template as it is stored: custom fields by id, so that renaming one breaks nothing. */
export function toStoredTemplate(typed: string, workspace: Workspace): string {
  // A label may itself hold a bar, so it is matched whole.
  return typed.replace(PLACEHOLDER, whole => {
    const fields = fieldsInUse(workspace);
    const field =
      fields.find(({ label }) => whole === `{${label}}`) ??
      fields.find(({ label }) => whole.startsWith(`{${label}|`));
    return field ? `{custom.${field.id}${whole.slice(field.label.length + 1)}` : whole;
  });
}

export function toTypedTemplate(stored: string, workspace: Workspace): string {
  return stored.replace(PLACEHOLDER, (whole, name: string) => {
    const field = customFieldNamed(name, workspace);
    return field ? `{${field.label}${whole.slice(name.length + 1)}` : whole;
  });
}

export function unknownPlaceholders(stored: string, workspace: Workspace): string[] {
  const names = [...stored.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
  return names.filter(name => !STANDARD.has(name) && !customFieldNamed(name, workspace));
}

/** The placeholders that are blank for this lead and have no fallback. Each would leave a hole. */
export function gapsIn(stored: string, context: MessageContext): string[] {
  const gaps = [...stored.matchAll(PLACEHOLDER)].flatMap(([, name = '', fallback]) =>
    fallback === undefined && !valueOf(name, context) ? [name] : [],
  );
  return [...new Set(gaps)];
}

/** Fills a stored template in one pass, so braces in a lead's own text stay text. */
export function fillTemplate(stored: string, context: MessageContext): string {
  return stored.replace(
    PLACEHOLDER,
    (_, name: string, fallback: string = '') => valueOf(name, context) || fallback,
  );
}

function valueOf(name: string, context: MessageContext): string | undefined {
  const field = customFieldNamed(name, context.workspace);
  const custom = field && context.lead.custom[field.id];
  const held = custom
    ? formatCustomValue(field, custom, context.language)
    : STANDARD.get(name)?.(context);
  return held || context.typedValues?.[name];
}

function customFieldNamed(name: string, workspace: Workspace) {
  return workspace.customFields.find(field => name === `custom.${field.id}`);
}
