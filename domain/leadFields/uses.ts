import type { LeadFields, StandardField } from './schema';

/**
 * - `merged`: fills the kept lead's blank, or else goes into a note.
 * - `updated`: an import that updates existing leads replaces it.
 * - `exported`: a column of an export, and one that an import reads.
 * - `searched`: the search box looks in it.
 * - `enquired`: taken from an enquiry, which anyone can send.
 * - `personal`: describes the person, so their next deal starts with it.
 */
export type FieldUse = 'merged' | 'updated' | 'exported' | 'searched' | 'enquired' | 'personal';

/**
 * Every list of fields derives from this table, in this order. A new field goes last,
 * so that an export's columns stay where they were. Custom values have every use but `personal`.
 */
const FIELD_USES = {
  name: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  phone: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  email: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  source: ['merged', 'updated', 'exported'],
  city: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  area: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  status: ['merged', 'updated', 'exported'],
  score: ['merged', 'updated', 'exported'],
  dealValue: ['merged', 'updated', 'exported', 'enquired'],
  expectedCloseDate: ['merged', 'updated', 'exported'],
  nextFollowUpAt: ['merged', 'updated', 'exported'],
  tags: ['merged', 'exported', 'searched'],
  secondPhone: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  company: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  address: ['merged', 'updated', 'exported', 'searched', 'enquired', 'personal'],
  dealName: ['merged', 'updated', 'exported', 'searched'],
} as const satisfies Record<StandardField, readonly FieldUse[]>;

export type FieldThatIs<Use extends FieldUse> = {
  [Field in StandardField]: Use extends (typeof FIELD_USES)[Field][number] ? Field : never;
}[StandardField];

export const STANDARD_FIELDS = Object.keys(FIELD_USES) as StandardField[];

export function hasUse<Use extends FieldUse>(
  field: StandardField,
  use: Use,
): field is FieldThatIs<Use> {
  return FIELD_USES[field].some(each => each === use);
}

export function fieldsThatAre<Use extends FieldUse>(use: Use): FieldThatIs<Use>[] {
  return STANDARD_FIELDS.filter(field => hasUse(field, use));
}

/** A lead's values in these fields alone. */
export function valuesIn<Field extends StandardField>(
  fields: readonly Field[],
  lead: Pick<LeadFields, Field>,
): Partial<Pick<LeadFields, Field>> {
  const values: Partial<Pick<LeadFields, Field>> = {};
  for (const field of fields) values[field] = lead[field];
  return values;
}
