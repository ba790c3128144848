import type { Destination, Mapping } from '../domain/importing/fields';
import { planImport } from '../domain/importing/plan';
import { readCsv } from '../domain/importing/readCsv';
import { createRowReader } from '../domain/importing/readRow';
import { suggestMapping } from '../domain/importing/suggestMapping';
import type { Table } from '../domain/importing/table';
import { FALLBACK_SOURCE, type LeadFields } from '../domain/leadFields/schema';
import { STARTING_STAGES, WORKSPACE_DEFAULTS } from '../domain/model/workspace';
import { importing as words } from '../src/i18n/en/importing';

const INDIA_OFFSET = 330;

/** The fields that the sample files' expected.json speaks of. */
const MAIN_FIELDS = ['name', 'phone', 'email', 'city', 'dealValue', 'expectedCloseDate'];

export const EMPTY_WORKSPACE: Destination = {
  workspace: {
    id: 'empty',
    name: 'Empty',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    sources: [],
    customFields: [],
    quickMessages: [],
    ...WORKSPACE_DEFAULTS,
    createdAt: 0,
  },
  stages: STARTING_STAGES,
  owners: [],
};

/** Reads a table's rows as a member in India would who accepts the suggested mapping. */
export function readAsSuggested(table: Table, destination = EMPTY_WORKSPACE) {
  const mapping = suggestMapping(table, destination);
  const readRow = createRowReader(table, {
    ...destination,
    mapping,
    fallbackSource: FALLBACK_SOURCE,
    language: 'en',
    now: Date.now(),
    offsetOn: () => INDIA_OFFSET,
  });
  return { mapping, readRow };
}

/** What importing a CSV file into an empty workspace would do, shaped like an entry of expected.json. */
export function checkImport(bytes: Uint8Array) {
  const table = readCsv(bytes);
  const { mapping, readRow } = readAsSuggested(table);
  const plan = planImport(table.rows.map(readRow), [], () => false);
  const mapped = headingsByField(mapping, table);
  return {
    mapping: Object.fromEntries(mapped.filter(([field]) => MAIN_FIELDS.includes(field))),
    alsoMapped: Object.fromEntries(mapped.filter(([field]) => !MAIN_FIELDS.includes(field))),
    created: plan.creates.length,
    skipped: plan.skipped.length,
    invalid: plan.invalid.length,
    leads: plan.creates.map(row => mainFieldsOf(row.fields)),
    invalidRows: plan.invalid.map(({ row, cause }) => ({ row, cause: words.causes[cause] })),
    unread: plan.creates.flatMap(({ number, problems }) =>
      problems.map(({ field, text }) => ({ row: number, field, text })),
    ),
  };
}

function headingsByField(mapping: Mapping, { headings }: Table) {
  return Object.entries(mapping)
    .map(([field, columns = []]) => [field, columns.map(column => headings[column])] as const)
    .filter(([, named]) => named.length > 0);
}

function mainFieldsOf({ name, phone, email, city, dealValue, expectedCloseDate }: LeadFields) {
  const optional = Object.entries({ city, dealValue, expectedCloseDate });
  return {
    name,
    phone,
    email,
    ...Object.fromEntries(optional.filter(([, value]) => value !== null)),
  };
}
