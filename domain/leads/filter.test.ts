import { aLead, at } from '../../__tests__/support/samples';
import { DAY, HOUR } from '../time';
import { distinctValues, filterLeads, withCustomFilter } from './filter';

const NOON = at('2027-04-03 12:00');

/** For each lead, given by its own values, whether it passes. */
function passing(filter, ...entries) {
  return entries.map(values => filterLeads([aLead(values)], filter, NOON).length === 1);
}

const dueIn = span => ({ nextFollowUpAt: NOON + span });
const withValue = field => ({ custom: { field } });

test.each([
  [{ statuses: ['hot', 'warm'] }, { status: 'warm' }],
  [{ stageIds: ['demo'] }, { stageId: 'demo' }],
  [{ ownerIds: ['rohan'] }, { ownerId: 'rohan' }],
  [{ sources: ['Website'] }, { source: 'website' }],
  [{ cities: ['Pune'] }, { city: 'PUNE' }],
  [{ tags: ['NRI'] }, { tags: ['Investor', 'nri'] }],
  [{ isAwaitingContact: true }, { origin: 'form' }],
  [{ custom: { field: { kind: 'values', values: ['Lakeview'] } } }, withValue('lakeview')],
])('%j keeps a lead with %j, and drops one without', (filter, values) => {
  expect(passing(filter, values, {})).toEqual([true, false]);
});

test('a part with nothing ticked drops no lead', () => {
  expect(passing({ statuses: [], cities: [], custom: {} }, {})).toEqual([true]);
});

test('a lead must pass every part', () => {
  const filter = { statuses: ['hot'], cities: ['Pune'] };
  expect(passing(filter, { status: 'hot', city: 'Pune' }, { status: 'hot' })).toEqual([
    true,
    false,
  ]);
});

test('a score range includes both its ends', () => {
  const leads = [39, 40, 69, 70].map(score => ({ score }));
  expect(passing({ score: { min: 40, max: 69 } }, ...leads)).toEqual([false, true, true, false]);
});

test('a span of creation includes its start and not its end', () => {
  const leads = [9, 10, 20].map(createdAt => ({ createdAt }));
  expect(passing({ created: { from: 10, until: 20 } }, ...leads)).toEqual([false, true, false]);
});

test.each([
  ['overdue', [true, true, false, false, false, false]],
  ['today', [false, true, true, false, false, false]],
  ['week', [false, true, true, true, false, false]],
  ['none', [false, false, false, false, false, true]],
])('the follow-up filter "%s" keeps its own span', (followUp, expected) => {
  const leads = [...[-DAY, 0, HOUR, 6 * DAY, 7 * DAY].map(dueIn), {}];
  expect(passing({ followUp }, ...leads)).toEqual(expected);
});

test.each([
  ['slipped', [true, true, false, false, false, false]],
  ['thisWeek', [false, false, true, false, false, false]],
  ['thisMonth', [false, true, true, true, false, false]],
  ['nextMonth', [false, false, false, false, true, false]],
  ['none', [false, false, false, false, false, true]],
])('the expected close filter "%s" keeps its own days', (expectedClose, expected) => {
  const days = ['2027-03-31', '2027-04-02', '2027-04-03', '2027-04-30', '2027-05-01', null];
  const leads = days.map(expectedCloseDate => ({ expectedCloseDate }));
  expect(passing({ expectedClose }, ...leads)).toEqual(expected);
});

test('a deal that is won or lost has not slipped', () => {
  const leads = [{ wonAt: NOON }, { lostAt: NOON }, { status: 'lost' }].map(ending => ({
    expectedCloseDate: '2027-03-01',
    ...ending,
  }));
  expect(passing({ expectedClose: 'slipped' }, ...leads)).toEqual([false, false, false]);
});

test("a member's wins stay theirs after the lead changes hands", () => {
  const filter = { won: { from: NOON, until: NOON + DAY }, wonByIds: ['rohan'] };
  const handedOn = { wonAt: NOON, wonById: 'rohan', ownerId: 'meera' };
  const inherited = { wonAt: NOON, wonById: 'meera', ownerId: 'rohan' };
  const earlier = { wonAt: NOON - 1, wonById: 'rohan' };
  expect(passing(filter, handedOn, inherited, earlier)).toEqual([true, false, false]);
});

test('a contact since the due time takes a lead out of overdue', () => {
  expect(passing({ followUp: 'overdue' }, { ...dueIn(-DAY), lastContactAt: NOON })).toEqual([
    false,
  ]);
});

test('custom numbers are compared as numbers, not as text', () => {
  const filter = { custom: { field: { kind: 'numbers', min: 900, max: null } } };
  expect(passing(filter, withValue('1000'), withValue('95'))).toEqual([true, false]);
});

test('a lead with no custom day is outside even a range with no start', () => {
  const filter = { custom: { field: { kind: 'days', min: null, max: '2027-04-03' } } };
  const leads = [withValue('2027-04-03'), withValue('2027-04-04'), {}];
  expect(passing(filter, ...leads)).toEqual([true, false, false]);
});

test.each([
  [true, [true, true, false, false, true]],
  [false, [false, false, false, false, true]],
])('a date within the next 7 days is found, yearly: %s', (repeatsYearly, expected) => {
  const fields = [{ id: 'field', reminder: { daysBefore: 3, repeatsYearly } }];
  const filter = { custom: { field: { kind: 'next', withinDays: 7 } } };
  const days = ['1980-04-03', '1980-04-10', '1980-04-11', '1980-04-02', '2027-04-05'];
  const isFound = day => filterLeads([aLead(withValue(day))], filter, NOON, fields).length === 1;
  expect(days.map(isFound)).toEqual(expected);
});

test('taking out one custom part leaves the others', () => {
  const part = { kind: 'values', values: ['A'] };
  const filter = { tags: ['NRI'], custom: { a: part, b: part } };
  expect(withCustomFilter(filter, 'a', null)).toEqual({ tags: ['NRI'], custom: { b: part } });
});

test('values are offered once each, in order, in their first spelling', () => {
  expect(distinctValues(['Pune', null, 'agra', 'PUNE', undefined])).toEqual(['agra', 'Pune']);
});
