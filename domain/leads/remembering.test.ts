import { aLead } from '../../__tests__/support/samples';
import { createRandom } from '../../dev/sample/random';
import { STARTING_STAGES } from '../model/workspace';
import { boardOf, rememberingBoard } from './board';
import { overviewOf } from './overview';
import { rememberingList, rememberingMap } from './remembering';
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
      stageId: random.pick(['contact', 'demo', 'won', 'deleted']),
      score: random.between(0, 5),
      dealValue: random.pick([null, 0, 500.1, 9000]),
      nextFollowUpAt: random.pick([null, 10, 20]),
    }),
  ).reverse();

/** The phone's leads after each of a run of changes, small and large. */
function* changingLeads() {
  let leads = someLeads(120);
  for (let round = 0; round < 40; round++) {
    const shareLeaving = random.pick([0, 0.02, 0.02, 0.6]);
    const staying = leads.filter(() => !random.chance(shareLeaving));
    leads = [...someLeads(random.pick([0, 1, 3, 70])), ...staying];
    yield leads;
  }
}

const idsOf = leads => leads.map(lead => lead.id);

test.each([
  ...LEAD_SORTS.map(order => [`the sort "${order}"`, sortBy(order)]),
  ['a filter', leads => leads.filter(lead => lead.score > 2)],
])('through any run of changes, %s gives what it would afresh', (_, list) => {
  const remembered = rememberingList(list);

  for (const leads of changingLeads()) expect(idsOf(remembered(leads))).toEqual(idsOf(list(leads)));
});

test('through any run of changes, the pipeline value is the sum of the deals', () => {
  for (const leads of changingLeads()) {
    const sum = leads.reduce((total, lead) => total + (lead.dealValue ?? 0), 0);
    expect(overviewOf(leads, [], 0).pipelineValue).toBeCloseTo(sum, 5);
  }
});

test('through any run of changes, the board is what it would be afresh', () => {
  const remembered = rememberingBoard(STARTING_STAGES);
  const summaryOf = columns => columns.map(({ leads, value }) => [idsOf(leads), value]);

  for (const leads of changingLeads())
    expect(summaryOf(remembered(leads))).toEqual(summaryOf(boardOf(leads, STARTING_STAGES)));
});

test('through any run of changes, a map gives what it would afresh', () => {
  const remembered = rememberingMap(lead => lead.id);

  for (const leads of changingLeads()) expect(remembered(leads)).toEqual(idsOf(leads));
});

test('one edit does not sort the whole list again', () => {
  const plainSort = jest.fn(sortBy('name'));
  const sort = rememberingList(plainSort);
  const leads = someLeads(200);
  sort(leads);
  plainSort.mockClear();

  sort([...someLeads(1), ...leads.filter((_, index) => index !== 150)]);

  expect(Math.max(...plainSort.mock.calls.map(([list]) => list.length))).toBe(2);
});
