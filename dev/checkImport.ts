import type { ImportChoices, MatchChoice } from '../domain/importing/choices';
import { unmappedColumns, type Destination } from '../domain/importing/fields';
import { NO_LEADS, planImport, type Rejection } from '../domain/importing/plan';
import { createRowReader, type ReadRow } from '../domain/importing/readRow';
import { importedLead } from '../domain/importing/rowToLead';
import { suggestChoices, suggestLeftOut } from '../domain/importing/suggestMapping';
import { withoutColumns, type Table } from '../domain/importing/table';
import { BLANK_FIELDS } from '../domain/leadFields/schema';
import { STANDARD_FIELDS } from '../domain/leadFields/uses';
import { firstOpenStage, STARTING_STAGES, WORKSPACE_DEFAULTS } from '../domain/model/workspace';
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

/** Reads a table's rows as a member in India would, who changes only `chosen` in what is suggested. */
export function readAsSuggested(
  table: Table,
  destination = EMPTY_WORKSPACE,
  chosen: Partial<ImportChoices> = {},
) {
  const choices = { ...suggestChoices(table, destination), ...chosen };
  const readRow = createRowReader(table, {
    ...destination,
    ...choices,
    now: Date.now(),
    offsetOn: () => INDIA_OFFSET,
  });
  return { mapping: choices.mapping, readRow };
}

/** What importing a table into an empty workspace would do, shaped like an entry of expected.json. */
export function checkImport(table: Table, onMatch: MatchChoice = 'skip') {
  const { mapping, readRow } = readAsSuggested(table);
  const leftOut = suggestLeftOut(table);
  const plan = planImport(withoutColumns(table, leftOut).rows.map(readRow), NO_LEADS, onMatch);

  const named = (columns: number[]) => columns.map(column => table.headings[column]);
  const mapped = Object.entries(mapping)
    .map(([field, columns = []]) => [field, named(columns)] as const)
    .filter(([, headings]) => headings.length > 0);
  const unmapped = unmappedColumns(table.headings, mapping).filter(column =>
    table.rows.some(({ cells }) => cells[column]),
  );
  const worded = ({ row, cause }: Rejection) => ({ row, cause: words.causes[cause] });
  return {
    mapping: Object.fromEntries(mapped.filter(([field]) => MAIN_FIELDS.includes(field))),
    alsoMapped: Object.fromEntries(mapped.filter(([field]) => !MAIN_FIELDS.includes(field))),
    intoNote: named(unmapped.filter(column => !leftOut.includes(column))),
    created: plan.creates.length,
    skipped: plan.skipped.length,
    invalid: plan.invalid.length,
    leads: plan.creates.map(describeLead),
    skippedRows: plan.skipped.map(worded),
    invalidRows: plan.invalid.map(worded),
    unread: plan.creates.flatMap(({ number, problems }) =>
      problems.map(({ field, text }) => ({ row: number, field, text })),
    ),
  };
}

/** A row's lead: its name, phone and email, every other field that is set, and its note. */
function describeLead(row: ReadRow) {
  const lead = importedLead(row, { id: '', ownerId: '', importId: null, personId: null }, 0);
  const { stage, createdAt, lastContactAt, closedAt, lostReason, note } = row;
  const blanks: Record<string, unknown> = {
    ...BLANK_FIELDS,
    stage: firstOpenStage(EMPTY_WORKSPACE.stages).name,
  };
  const values = {
    ...Object.fromEntries(STANDARD_FIELDS.map(field => [field, lead[field]])),
    stage: stage.name,
    nextFollowUpAt: isoTime(lead.nextFollowUpAt),
    createdAt: isoTime(createdAt),
    lastContactAt: isoTime(lastContactAt),
    closedAt: isoTime(closedAt),
    lostReason,
    note,
  };
  const set = Object.entries(values).filter(
    ([field, value]) => String(value ?? '') !== String(blanks[field] ?? ''),
  );
  return { name: lead.name, phone: lead.phone, email: lead.email, ...Object.fromEntries(set) };
}

function isoTime(time: number | null): string | null {
  return time ? new Date(time).toISOString() : null;
}
