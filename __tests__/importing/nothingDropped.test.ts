import fc from 'fast-check';
import Papa from 'papaparse';
import { checkImport } from '../../dev/checkImport';
import { readCsv } from '../../domain/importing/readCsv';

/** A cell's text, and the values that stand for all of it once it is read. */
const cell = (text, ...values) => ({ text, values });
const oneOf = (...cells) => fc.constantFrom(...cells);

const words = fc
  .array(fc.constantFrom('Aria', 'B-12', 'नया', '"east"', '4,5', '🌸', '007'), {
    minLength: 1,
    maxLength: 3,
  })
  .map(parts => cell(parts.join(' ')));
const essay = fc.constant(cell('so long '.repeat(600).trim()));
const mobile = fc.integer({ min: 9_876_500_000, max: 9_876_500_020 }).map(String);
const phones = fc.oneof(
  fc.array(mobile, { minLength: 1, maxLength: 3 }).map(list => cell(list.join(' / '), ...list)),
  mobile.map(number => cell(`${number} (wife)`)),
);
const emails = fc
  .array(
    fc.nat(20).map(number => `lead${number}@example.in`),
    { minLength: 1, maxLength: 2 },
  )
  .map(list => cell(list.join(', '), ...list));
const dateOn = day =>
  oneOf(
    cell(`${day}/03/2025 4 PM`, `2025-03-${day}T10:30`),
    cell(`${day}/03/2099 4 PM`, `2099-03-${day}T10:30`),
  );
const standing = oneOf(
  cell('Hot', '"status":"hot"'),
  cell('Cold', '"status":"cold"'),
  cell('Lost', '"status":"lost"'),
  cell('Won', '"stage":"Won"'),
  cell('Demo', '"stage":"Demo"'),
  cell('Booked'),
  cell('Not interested'),
);

const COLUMNS = {
  Phone: phones,
  'Alt Mobile': phones,
  Email: emails,
  'Email 2': emails,
  'Country Code': oneOf(cell('91', '"+91')),
  'Budget (in Lakhs)': oneOf(cell('45', '4500000'), cell('40-50 L')),
  'Close date': oneOf(cell('20/03/2027', '2027-03-20')),
  'Follow up': dateOn(21),
  Created: dateOn(22),
  'Last contact': dateOn(23),
  'Won on': dateOn(24),
  Status: standing,
  Stage: standing,
  Score: oneOf(cell('70', '"score":70'), cell('170')),
  Tags: oneOf(cell('Loan, NRI', '"Loan"', '"NRI"')),
};
const TEXT_COLUMNS = {
  Name: 'name',
  City: 'city',
  Company: 'company',
  Address: 'address',
  'Deal name': 'dealName',
  Source: 'source',
  'Lost reason': 'lostReason',
};
const OTHER_COLUMNS = ['Owner', 'Remarks', 'Policy No', 'Tower'];

function cellUnder(heading) {
  const usual = COLUMNS[heading] ?? words;
  return fc.oneof({ arbitrary: usual, weight: 8 }, oneOf(cell(''), cell('ask him')), essay);
}

const sheets = fc
  .shuffledSubarray([
    ...Object.keys(COLUMNS),
    ...Object.keys(TEXT_COLUMNS).slice(1),
    ...OTHER_COLUMNS,
  ])
  .chain(others =>
    fc.record({
      headings: fc.constant(['Name', 'Mobile', ...others]),
      cells: fc.tuple(words, phones, ...others.map(cellUnder)),
    }),
  );

function isOnLead({ note = '', ...fields }, heading, { text, values }) {
  const isRead = values.length > 0 && values.every(value => JSON.stringify(fields).includes(value));
  const isAsWritten =
    fields[TEXT_COLUMNS[heading]] === text || (heading === 'Tags' && fields.tags?.includes(text));
  return isRead || isAsWritten || note.split('\n').includes(`${heading}: ${text}`);
}

test('no filled cell of a created row is missing from its lead', () => {
  fc.assert(
    fc.property(sheets, ({ headings, cells }) => {
      const csv = Papa.unparse([headings, cells.map(({ text }) => text)], { newline: '\n' });
      const [lead] = checkImport(readCsv(csv)).leads;
      fc.pre(lead !== undefined);

      const missing = headings.filter(
        (heading, at) => cells[at].text && !isOnLead(lead, heading, cells[at]),
      );
      expect(missing).toEqual([]);
    }),
    { seed: 14, numRuns: 500 },
  );
});
