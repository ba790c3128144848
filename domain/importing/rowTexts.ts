import { fieldsInUse, type Workspace } from '../model/workspace';
import { dateOrderOf, type DateOrder } from '../readers/date';
import { filledText, sameText } from '../readers/text';
import type { ImportField, Mapping } from './fields';
import type { Table, TableRow } from './table';

export type RowTexts = Partial<Record<ImportField, string>>;

const DATE_FIELDS = [
  'expectedCloseDate',
  'nextFollowUpAt',
  'createdAt',
  'lastContactAt',
  'closedAt',
] as const;

/** What a Lead Ads download has in its `platform` column. */
const AD_PLATFORMS = new Map([
  ['fb', 'Facebook'],
  ['ig', 'Instagram'],
]);

/** Google Contacts lists its own groups, such as `* myContacts`, among a person's labels. */
const GOOGLE_GROUPS = /\* (?:myContacts|My Contacts|starred)/g;

/** A row's text for each mapped field. */
export function textsOf(
  { cells }: TableRow,
  headings: readonly string[],
  mapping: Mapping,
): RowTexts {
  const texts: Record<string, string> = {};
  for (const [field, columns = []] of Object.entries(mapping)) {
    const parts = columns
      .filter(column => cells[column])
      .map(column => ({ heading: headings[column] ?? '', text: cells[column] ?? '' }));
    if (parts.length > 0) texts[field] = combine(field, parts);
  }
  return texts;
}

function combine(field: string, parts: { heading: string; text: string }[]): string {
  const texts = parts.map(part => part.text);
  switch (field) {
    case 'name':
      return texts.map(filledText).join(' ');
    case 'tags':
      return texts.join(',').replace(GOOGLE_GROUPS, '').replace(/ ::: /g, ',');
    case 'source':
      return parts
        .map(
          ({ heading, text }) => (sameText(heading, 'platform') && AD_PLATFORMS.get(text)) || text,
        )
        .join(' ');
    case 'notes':
      return parts
        .filter(({ text }) => filledText(text))
        .map(({ heading, text }) => (heading ? `${heading}: ${text.trim()}` : text.trim()))
        .join('\n');
    default:
      return texts.join('\n');
  }
}

export function dateFieldsOf(workspace: Workspace): ImportField[] {
  const custom = fieldsInUse(workspace).filter(field => field.type === 'date');
  return [...DATE_FIELDS, ...custom.map(({ id }) => `custom.${id}` as const)];
}

export function dateOrderIn({ rows }: Table, column: number): DateOrder {
  return dateOrderOf(rows.map(row => row.cells[column] ?? ''));
}

/** The table with its unmapped columns emptied, so that they are not sent. */
export function withMappedOnly({ headings, rows }: Table, mapping: Mapping): Table {
  const mapped = new Set(Object.values(mapping).flat());
  return {
    headings,
    rows: rows.map(({ number, cells }) => ({
      number,
      cells: cells.map((cell, column) => (mapped.has(column) ? cell : '')),
    })),
  };
}
