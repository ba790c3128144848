import { fieldsThatAre, type FieldThatIs } from '../leadFields/uses';
import type { Lead } from '../model/lead';
import type { CustomField } from '../model/workspace';

/** What a search reads beside the leads' standard fields. */
export interface SearchScope {
  /** The fields in use. */
  customFields: readonly CustomField[];
  /** Notes and remarks by lead id. A lead's list stays the same object until it changes. */
  notes: ReadonlyMap<string, readonly string[]>;
}

export const STANDARD_FIELDS_ONLY: SearchScope = { customFields: [], notes: new Map() };

export type LineSource = FieldThatIs<'searched'> | CustomField | 'note';

const SEARCHED_FIELDS = fieldsThatAre('searched');

/** Calls `read` with each text on a lead that a search looks in. The name comes first. */
export function forEachLine(
  lead: Lead,
  customFields: readonly CustomField[],
  read: (text: string, source: LineSource) => void,
): void {
  SEARCHED_FIELDS.forEach(field => {
    const text = field === 'tags' ? lead.tags.join(', ') : lead[field];
    if (text) read(text, field);
  });
  customFields.forEach(field => {
    const value = lead.custom[field.id];
    if (value) read(field.type === 'date' ? value.split('-').reverse().join('/') : value, field);
  });
  if (lead.lastRemark) read(lead.lastRemark, 'note');
}
