import { FIELD_LABELS } from '../leadFields/labels';
import { fieldsThatAre, type FieldThatIs } from '../leadFields/uses';
import type { Language, Member } from '../model/member';
import { fieldsInUse, type Stage, type Workspace } from '../model/workspace';

/** These keep their places in an export, since people's formulas point at them. */
const FIRST_COLUMNS = [
  'name',
  'phone',
  'email',
  'source',
  'city',
  'area',
  'status',
  'score',
  'stage',
  'dealValue',
  'expectedCloseDate',
  'nextFollowUpAt',
  'tags',
  'owner',
  'createdAt',
  'lastContactAt',
  'closedAt',
  'lostReason',
] as const;

export type ExportedField = (typeof FIRST_COLUMNS)[number] | FieldThatIs<'exported'>;

export const EXPORTED_FIELDS: ExportedField[] = [
  ...new Set([...FIRST_COLUMNS, ...fieldsThatAre('exported')]),
];

/** What a file can say of a lead, beside custom fields, in the order that screens use. */
export const FILE_FIELDS: FileField[] = [...EXPORTED_FIELDS, 'countryCode', 'notes'];

export type FileField = ExportedField | 'countryCode' | 'notes';
export type ImportField = FileField | `custom.${string}`;

/** The columns that feed each field, counted from 0. */
export type Mapping = Partial<Record<ImportField, number[]>>;

/** Where the rows are going. */
export interface Destination {
  workspace: Workspace;
  stages: readonly Stage[];
  /** The members to whom the importer may give a lead. */
  owners: readonly Member[];
}

export const FILE_LABELS: Record<Language, Record<FileField, string>> = {
  en: {
    ...FIELD_LABELS.en,
    stage: 'Stage',
    owner: 'Owner',
    createdAt: 'Created on',
    lastContactAt: 'Last contact',
    closedAt: 'Won or lost on',
    lostReason: 'Lost reason',
    countryCode: 'Country code',
    notes: 'Notes',
  },
  hi: {
    ...FIELD_LABELS.hi,
    stage: 'चरण',
    owner: 'ज़िम्मेदार',
    createdAt: 'बनने की तारीख',
    lastContactAt: 'पिछला संपर्क',
    closedAt: 'जीतने या खोने की तारीख',
    lostReason: 'खोने का कारण',
    countryCode: 'देश का कोड',
    notes: 'नोट',
  },
};

/** Every field that a column can feed in this workspace, with its label. */
export function importLabels(workspace: Workspace, language: Language): Map<ImportField, string> {
  return new Map<ImportField, string>([
    ...FILE_FIELDS.map(field => [field, FILE_LABELS[language][field]] as const),
    ...fieldsInUse(workspace).map(({ id, label }) => [`custom.${id}`, label] as const),
  ]);
}

/** The columns that feed no field. */
export function unmappedColumns(headings: readonly string[], mapping: Mapping): number[] {
  const mapped = new Set(Object.values(mapping).flat());
  return [...headings.keys()].filter(column => !mapped.has(column));
}

/** Whether these are the headings of one of our exports. No other file words its closing date so. */
export function isOurExport(headings: readonly string[]): boolean {
  return Object.values(FILE_LABELS).some(({ closedAt }) => headings.includes(closedAt));
}

export function mapsNameAndContact({ name = [], phone = [], email = [] }: Mapping): boolean {
  return name.length > 0 && phone.length + email.length > 0;
}
