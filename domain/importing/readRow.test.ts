import { readAsSuggested } from '../../dev/checkImport';
import { readCsv } from './readCsv';

/** Reads one row for Asha, who has these further columns. */
function rowWith(headings, cells) {
  const table = readCsv(Buffer.from(`Name,Phone,${headings}\nAsha,9876500101,${cells}`));
  return readAsSuggested(table).readRow(table.rows[0]);
}

test('an amount that cannot be read is left out, and goes into the note', () => {
  expect(rowWith('Budget', '40-50 L')).toMatchObject({
    fields: { dealValue: null },
    note: 'Deal value: 40-50 L',
  });
});

test('a second number goes into the note', () => {
  expect(rowWith('Mobile', '9876500102')).toMatchObject({
    fields: { phone: '+919876500102' },
    note: 'Phone: 9876500101',
  });
});

test('each column of notes keeps its heading and its lines', () => {
  expect(rowWith('Product,Remarks', 'Demo Agro,"Met\nRing"').note).toBe(
    'Product: Demo Agro\nRemarks: Met\nRing',
  );
});

test('a note that is too long to keep whole is reported', () => {
  expect(rowWith('Notes', 'a'.repeat(4001)).problems).toMatchObject([
    { field: 'notes', cause: 'tooLong' },
  ]);
});

test('an amount whose commas were not quoted marks the row, and is not read as 1', () => {
  expect(rowWith('Budget', '1,50,000').isMisaligned).toBe(true);
});

test('a follow-up with no time is due at ten in the member’s morning', () => {
  expect(rowWith('Follow up', '3/4/2027').fields.nextFollowUpAt).toBe(
    Date.parse('2027-04-03T10:00+05:30'),
  );
});

test('a created date in the future is not believed', () => {
  expect(rowWith('Created', '1/1/2999')).toMatchObject({
    createdAt: null,
    note: 'Created on: 1/1/2999',
  });
});

test('a Lead Ads platform becomes its source', () => {
  expect(rowWith('platform', 'ig').fields.source).toBe('Instagram');
});

test('Google’s labels become tags, without its own groups', () => {
  expect(rowWith('Labels', 'Clients ::: Expo ::: * myContacts').fields.tags).toEqual([
    'Clients',
    'Expo',
  ]);
});
