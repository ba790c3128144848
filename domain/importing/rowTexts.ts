import { filledText } from '../readers/text';
import type { ImportField, Mapping } from './fields';

export type RowTexts = Partial<Record<ImportField, string>>;

/** Google Contacts lists its own groups, such as `* myContacts`, among a person's labels. */
const GOOGLE_GROUPS = /\* (?:myContacts|My Contacts|starred)/g;

/** Gives a row's text for each mapped field. */
export function createTextsReader(mapping: Mapping): (cells: readonly string[]) => RowTexts {
  const mapped = Object.entries(mapping).filter(([, columns]) => columns?.length);
  return cells => {
    const texts: Record<string, string> = {};
    for (const [field, columns = []] of mapped) {
      const parts = columns.map(column => cells[column] ?? '').filter(Boolean);
      if (parts.length > 0) texts[field] = combine(field, parts);
    }
    return texts;
  };
}

function combine(field: string, parts: string[]): string {
  switch (field) {
    case 'name':
      return parts.map(filledText).join(' ');
    case 'address':
      return parts.filter(filledText).join(', ');
    case 'tags':
      return parts.join(',').replace(GOOGLE_GROUPS, '').replace(/ ::: /g, ',');
    default:
      return parts.join('\n');
  }
}
