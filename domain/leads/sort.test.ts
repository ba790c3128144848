import { BLANK_FIELDS } from '../leadFields/schema';
import { sortLeads } from './sort';

/** The places, from 0, that the sorted leads had before. */
function orderOf(sort, entries) {
  const leads = entries.map((values, id) => ({
    ...BLANK_FIELDS,
    lastContactAt: null,
    id,
    ...values,
  }));
  return sortLeads(Object.freeze(leads), sort).map(lead => lead.id);
}

test('sorting by updated time keeps the order given', () => {
  expect(orderOf('updated', [{ score: 1 }, { score: 9 }])).toEqual([0, 1]);
});

test('the highest score comes first, and equals keep their order', () => {
  const scores = [0, 55, 100, 55].map(score => ({ score }));
  expect(orderOf('score', scores)).toEqual([2, 1, 3, 0]);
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
