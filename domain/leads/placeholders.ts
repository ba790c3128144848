import type { LeadFields } from '../leadFields/schema';
import type { Language } from '../model/member';
import { fieldsInUse, type Workspace } from '../model/workspace';
import { formatCustomValue, formatDay, formatMoney } from '../wording/format';

export interface MessageContext {
  lead: LeadFields;
  ownerName: string;
  workspace: Workspace;
  language: Language;
}

const PLACEHOLDER = /\{([^{}\n]+)\}/g;

const STANDARD = new Map<string, (context: MessageContext) => string | null>([
  ['name', ({ lead }) => lead.name],
  ['firstName', ({ lead }) => lead.name.split(' ')[0] ?? null],
  ['phone', ({ lead }) => lead.phone],
  ['email', ({ lead }) => lead.email],
  ['city', ({ lead }) => lead.city],
  ['area', ({ lead }) => lead.area],
  ['source', ({ lead }) => lead.source],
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

/** What a member can type between braces. A custom field goes by its label. */
export function placeholderNames(workspace: Workspace): string[] {
  return [...STANDARD_PLACEHOLDERS, ...fieldsInUse(workspace).map(field => field.label)];
}

/** A template as it is stored: custom fields by id, so that renaming one breaks nothing. */
export function toStoredTemplate(typed: string, workspace: Workspace): string {
  return typed.replace(PLACEHOLDER, (whole, name: string) => {
    const field = fieldsInUse(workspace).find(each => each.label === name);
    return field ? `{custom.${field.id}}` : whole;
  });
}

export function toTypedTemplate(stored: string, workspace: Workspace): string {
  return stored.replace(PLACEHOLDER, (whole, name: string) => {
    const field = customFieldNamed(name, workspace);
    return field ? `{${field.label}}` : whole;
  });
}

export function unknownPlaceholders(stored: string, workspace: Workspace): string[] {
  const names = [...stored.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
  return names.filter(name => !STANDARD.has(name) && !customFieldNamed(name, workspace));
}

/** Fills a stored template in one pass, so braces in a lead's own text stay text. */
export function fillTemplate(stored: string, context: MessageContext): string {
  return stored.replace(PLACEHOLDER, (_, name: string) => {
    const field = customFieldNamed(name, context.workspace);
    if (!field) return STANDARD.get(name)?.(context) ?? '';
    const value = context.lead.custom[field.id];
    return value === undefined ? '' : formatCustomValue(field, value, context.language);
  });
}

function customFieldNamed(name: string, workspace: Workspace) {
  return workspace.customFields.find(field => name === `custom.${field.id}`);
}
