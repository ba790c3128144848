import fc from 'fast-check';
import { EMPTY_WORKSPACE, readAsSuggested } from '../../dev/checkImport';
import { exportColumns, exportRows } from '../../domain/exporting/columns';
import { FILE_FORMATS } from '../../domain/exporting/formats';
import { NO_LEADS, planImport } from '../../domain/importing/plan';
import { readTextFile } from '../../domain/importing/readFile';
import { importedLead } from '../../domain/importing/rowToLead';
import { LEAD_STATUSES } from '../../domain/leadFields/schema';
import { newLead } from '../../domain/leads/lifecycle';
import { chunksOf } from '../../domain/lists';
import { UNDATED } from '../../domain/model/lead';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { filledText } from '../../domain/readers/text';
import { readWorkbookBytes } from '../../functions/src/importing/workbook';

const members = [
  { id: 'asha', displayName: 'Asha Deshpande', email: 'asha@example.in' },
  { id: 'mohit', displayName: 'मोहित', email: 'mohit@example.in' },
];

// These labels are also headings of standard fields.
const customFields = [
  { id: 'project', label: 'City', type: 'text', choices: [] },
  { id: 'budget', label: 'Budget', type: 'number', choices: [] },
  { id: 'visit', label: 'तारीख', type: 'date', choices: [] },
  { id: 'size', label: 'Notes', type: 'choice', choices: ['2 BHK', 'N/A'] },
];
const team = {
  workspace: { ...EMPTY_WORKSPACE.workspace, customFields },
  stages: STARTING_STAGES,
  members,
  owners: members,
};

const AWKWARD = [
  ...'aZ09 ,;|"\'=+-@<>&\\/.',
  'श्री',
  'é',
  '🌸',
  'SUM(A1)',
  '_x0041_',
  '&amp;',
  '</row>',
];
const text = fc
  .string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 4 })
  .map(filledText)
  .filter(Boolean);
const day = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));
const pastSecond = fc.integer({ min: 1e9, max: 1.7e9 }).map(seconds => seconds * 1000);

const anyLead = fc.record({
  phoneStart: fc.constantFrom(
    '+9198765001',
    '+9191765001',
    '+9120255501',
    '+120255501',
    '+9715000002',
  ),
  // So few households that many leads share a phone.
  household: fc.nat(2),
  phoneCount: fc.nat(2),
  hasEmail: fc.boolean(),
  stage: fc.constantFrom(...STARTING_STAGES),
  ownerId: fc.constantFrom('asha', 'mohit'),
  closedAt: fc.oneof(pastSecond, fc.constant(UNDATED)),
  lostReason: fc.option(text),
  times: fc.record({ createdAt: pastSecond, lastContactAt: fc.option(pastSecond) }),
  fields: fc.record({
    name: text,
    company: fc.option(text),
    address: fc.option(text),
    dealName: fc.option(text),
    source: text,
    city: fc.option(text),
    area: fc.option(text),
    status: fc.constantFrom(...LEAD_STATUSES),
    score: fc.nat(100),
    dealValue: fc.option(fc.integer({ min: 0, max: 1e14 }).map(paise => paise / 100)),
    expectedCloseDate: fc.option(day),
    nextFollowUpAt: fc.option(pastSecond.map(time => time * 2)),
    tags: fc.uniqueArray(
      text.filter(tag => !tag.includes(',')),
      { maxLength: 3 },
    ),
    custom: fc.record(
      {
        project: text,
        budget: fc.nat().map(number => String(number / 1000)),
        visit: day,
        size: fc.constantFrom('2 BHK', 'N/A'),
      },
      { requiredKeys: [] },
    ),
  }),
});

function leadOf({ stage, ownerId, closedAt, lostReason, times, fields, ...reach }) {
  const { phoneStart, household, phoneCount, hasEmail } = reach;
  const phone = phoneCount > 0 ? `${phoneStart}${10 + household}` : null;
  const secondPhone = phoneCount > 1 ? `${phoneStart}${20 + household}` : null;
  const email = hasEmail ? `lead+${household}@example.in` : null;
  return {
    ...newLead({
      id: 'lead',
      fields: { ...fields, phone, secondPhone, email },
      ownerId,
      stage,
      origin: 'import',
      at: closedAt,
    }),
    ...times,
    importedContactAt: times.lastContactAt,
    statusBeforeLost: null,
    lostReason: stage.kind === 'lost' ? lostReason : null,
    updatedAt: 0,
  };
}

function exported(leads, format, language) {
  const columns = exportColumns(team, language);
  const writer = FILE_FORMATS[format].createWriter(columns, leads.length);
  chunksOf(leads, 3).forEach(slice => writer.add(exportRows(slice, columns)));
  return writer.finish();
}

async function imported(bytes, format) {
  const { table } = format === 'csv' ? readTextFile(bytes) : await readWorkbookBytes(bytes);
  const { creates } = planImport(
    table.rows.map(readAsSuggested(table, team).readRow),
    NO_LEADS,
    'skip',
  );
  return creates.map(row =>
    importedLead(row, { id: 'lead', ownerId: row.ownerId, importId: null, personId: null }, 0),
  );
}

test.each([
  ['csv', 'en'],
  ['csv', 'hi'],
  ['xlsx', 'en'],
  ['xlsx', 'hi'],
])('leads exported as %s in %s keep every field when imported', async (format, language) => {
  const anyLeads = fc
    .array(anyLead, { minLength: 1, maxLength: 8 })
    .map(drafts => drafts.map(leadOf));

  await fc.assert(
    fc.asyncProperty(anyLeads, async leads => {
      expect(await imported(exported(leads, format, language), format)).toEqual(leads);
    }),
    { seed: 4, numRuns: 50 },
  );
});
