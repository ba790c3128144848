import { BLANK_FIELDS } from '../leadFields/schema';
import { sortLeads } from './sort';

const CALENDAR = {
  today: '2027-04-03',
  customFields: [
    { id: 'birthday', reminder: { daysBefore: 0, repeatsYearly: true } },
    { id: 'possession', reminder: null },
  ],
};

/** The places, from 0, that the sorted leads had before. */
function orderOf(sort, entries) {
  const leads = entries.map((values, id) => ({
    ...BLANK_FIELDS,
    lastContactAt: null,
    id,
    ...values,
  }));
  return sortLeads(Object.freeze(leads), sort, CALENDAR).map(lead => lead.id);
}

test('sorting by updated time keeps the order given', () => {
  expect(orderOf('updated', [{ score: 1 }, { score: 9 }])).toEqual([0, 1]);
});

test('the highest score comes first, and equals keep their order', () => {
  const scores = [0, 55, 100, 55].map(score => ({ score }));
  expect(orderOf('score', scores)).toEqual([2, 1, 3, 0]);
});

test('names are in order whatever their case', () => {
  const names = ['zoya', 'Meera', 'अजय', 'amit'].map(name => ({ name }));
  expect(orderOf('name', names)).toEqual([3, 1, 0, 2]);
});

test('the newest lead comes first', () => {
  expect(orderOf('newest', [{ createdAt: 9 }, { createdAt: 100 }])).toEqual([1, 0]);
});

test('the highest value comes first, and no value comes after a value of nothing', () => {
  const values = [null, 900, 0, 10_000].map(dealValue => ({ dealValue }));
  expect(orderOf('value', values)).toEqual([3, 1, 2, 0]);
});

test('a yearly date sorts by when it next comes round', () => {
  const days = ['1990-04-02', '2001-12-25', '1975-04-03'];
  const leads = days.map(birthday => ({ custom: { birthday } }));
  expect(orderOf('next.birthday', [{}, ...leads])).toEqual([3, 2, 1, 0]);
});

test('a date that has passed and does not repeat comes last', () => {
  const leads = ['2027-01-01', '2027-09-01'].map(possession => ({ custom: { possession } }));
  expect(orderOf('next.possession', leads)).toEqual([1, 0]);
});

test('the soonest follow-up comes first, and leads with none come last', () => {
  expect(orderOf('followUp', [{}, { nextFollowUpAt: 20 }, { nextFollowUpAt: 10 }])).toEqual([
    2, 1, 0,
  ]);
});

test('a follow-up that a contact has met sorts as none', () => {
  const met = { nextFollowUpAt: 10, lastContactAt: 15 };
  expect(orderOf('followUp', [met, { nextFollowUpAt: 20 }])).toEqual([1, 0]);
});
