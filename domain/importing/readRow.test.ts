import { EMPTY_WORKSPACE, readAsSuggested } from '../../dev/checkImport';
import { UNDATED } from '../model/lead';
import { readCsv } from './readCsv';

const owners = ['Amit Shah', 'Priya Nair', 'Priya Rao'].map(name => ({
  id: name,
  displayName: name,
  email: '',
}));
const born = { id: 'born', label: 'Birth date', type: 'date', choices: [] };
const workspace = { ...EMPTY_WORKSPACE.workspace, sources: ['Walk-in'], customFields: [born] };

/** Reads one row for Asha, who has these further columns. */
function rowWith(headings, cells, choices) {
  const table = readCsv(`Name,Phone,${headings}\nAsha,9876500101,${cells}`);
  const { readRow } = readAsSuggested(table, { ...EMPTY_WORKSPACE, workspace, owners }, choices);
  return readRow(table.rows[0]);
}

describe('the note', () => {
  test('takes an amount that cannot be read', () => {
    expect(rowWith('Budget', '40-50 L')).toMatchObject({
      fields: { dealValue: null },
      note: 'Budget: 40-50 L',
    });
  });

  test('takes a third number, after the second has its field', () => {
    expect(rowWith('Alt Mobile', '9876500102 / 9876500103')).toMatchObject({
      fields: { secondPhone: '+919876500102' },
      note: 'Alt Mobile: 9876500102 / 9876500103',
    });
  });

  test('has the remarks first, and then the columns that fit no field', () => {
    expect(rowWith('Tower,Remarks', 'Aria B,"Met\nRing"').note).toBe(
      'Remarks: Met\nRing\nTower: Aria B',
    );
  });

  test.each([
    ['a created date in the future', 'Created', '1/1/2999'],
    ['an open lead’s lost reason', 'Lost reason', 'Price'],
    ['an owner whose name two members share', 'Owner', 'Priya'],
    ['a word that says more than its stage', 'Status', 'Booked'],
  ])('takes %s', (_, heading, cell) => {
    expect(rowWith(heading, cell).note).toBe(`${heading}: ${cell}`);
  });
});

describe('the sheet’s own words', () => {
  test.each([
    ['Status', 'Booked', { stage: { id: 'won' } }],
    ['Status', 'Not Interested', { stage: { id: 'lost' } }],
    ['Status', 'Lost', { stage: { id: 'lost' } }],
    ['Stage', 'Hot lead', { fields: { status: 'hot' } }],
    ['Status,Stage', 'Lost,Demo', { stage: { id: 'demo' }, fields: { status: 'lost' } }],
    ['Owner', 'amit', { ownerId: 'Amit Shah' }],
    ['Owner', 'Priya N.', { ownerId: 'Priya Nair' }],
    ['Owner', 'Amit Patel', { ownerId: null }],
    ['Source', 'walk in', { fields: { source: 'Walk-in' } }],
    ['platform', 'ig', { fields: { source: 'Instagram' } }],
  ])('%s “%s” is suggested as %j', (heading, cell, row) => {
    expect(rowWith(heading, cell)).toMatchObject(row);
  });

  test('follow the member’s match, in any case', () => {
    const words = [
      { field: 'stage', word: 'Visit done', meaning: { field: 'stage', value: 'demo' } },
    ];

    expect(rowWith('Stage', 'VISIT DONE', { words }).stage.id).toBe('demo');
  });

  test('cannot be matched to an owner who is out of the member’s reach', () => {
    const words = [{ field: 'owner', word: 'Raj', meaning: { field: 'owner', value: 'stranger' } }];

    expect(rowWith('Owner', 'Raj', { words }).ownerId).toBeNull();
  });
});

describe('dates', () => {
  test('a follow-up with no time is due at ten in the member’s morning', () => {
    expect(rowWith('Follow up', '3/4/2027').fields.nextFollowUpAt).toBe(
      Date.parse('2027-04-03T10:00+05:30'),
    );
  });

  test('a closed deal’s old follow-up does not come in overdue', () => {
    expect(rowWith('Status,Follow up', 'Lost,3/4/2024').fields.nextFollowUpAt).toBeNull();
  });

  test('a birth date is never in the future', () => {
    expect(rowWith('Birth date', '19/08/44').fields.custom).toEqual({ born: '1944-08-19' });
  });

  test('a won row with no date is undated', () => {
    expect(rowWith('Stage', 'Won').closedAt).toBe(UNDATED);
  });

  test.each([
    ['one row proves it month-first', '1/13/2027', {}, '2027-10-01'],
    ['another row proves it day-first too', '1/13/2027\nRavi,,13/1/2027', {}, '2027-01-10'],
    ['the member switches it back', '1/13/2027', { expectedCloseDate: 'dayFirst' }, '2027-01-10'],
  ])('10/01/2027, in a column where %s', (_, later, dateOrders, day) => {
    const { fields } = rowWith('Close', `10/01/2027\nKiran,,${later}`, { dateOrders });

    expect(fields.expectedCloseDate).toBe(day);
  });
});

test('an amount whose commas were not quoted marks the row, and is not read as 1', () => {
  expect(rowWith('Budget', '1,50,000').isMisaligned).toBe(true);
});

test('Google’s labels become tags, without its own groups', () => {
  expect(rowWith('Labels', 'Clients ::: Expo ::: * myContacts').fields.tags).toEqual([
    'Clients',
    'Expo',
  ]);
});
