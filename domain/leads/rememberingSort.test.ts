import { aLead } from '../../__tests__/support/samples';
import { createRandom } from '../../dev/sample/random';
import { rememberingSort } from './rememberingSort';
import { LEAD_SORTS, sortLeads } from './sort';

const random = createRandom(15);
const sortBy = order => leads => sortLeads(leads, order, { customFields: [], today: '2027-01-07' });
let clock = 0;

const someLeads = count =>
  Array.from({ length: count }, () =>
    aLead({
      id: `lead-${++clock}`,
      updatedAt: clock,
      createdAt: random.between(1, 20),
      name: random.pick(['amit', 'Amit', 'Bina', 'Zoya']),
      score: random.between(0, 5),
      dealValue: random.pick([null, 0, 500, 9000]),
      nextFollowUpAt: random.pick([null, 10, 20]),
    }),
  ).reverse();

test.each(LEAD_SORTS)('through any run of changes, "%s" is as if sorted afresh', order => {
  const sort = rememberingSort(sortBy(order));
  const idsOf = leads => leads.map(lead => lead.id);
  let leads = someLeads(120);

  for (let round = 0; round < 40; round++) {
    const shareLeaving = random.pick([0, 0.02, 0.02, 0.6]);
    const staying = leads.filter(() => !random.chance(shareLeaving));
    leads = [...someLeads(random.pick([0, 1, 3, 70])), ...staying];

    expect(idsOf(sort(leads))).toEqual(idsOf(sortBy(order)(leads)));
  }
});

test('one edit does not sort the whole list again', () => {
  const plainSort = jest.fn(sortBy('name'));
  const sort = rememberingSort(plainSort);
  const leads = someLeads(200);
  sort(leads);
  plainSort.mockClear();

  sort([...someLeads(1), ...leads.filter((_, index) => index !== 150)]);

  expect(Math.max(...plainSort.mock.calls.map(([list]) => list.length))).toBe(2);
});
