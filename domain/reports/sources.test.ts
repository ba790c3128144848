import { filterLeads } from '../leads/filter';
import { reportOf } from './report';
import { conversionRate, slicesOf } from './sources';

const RANGE = { from: 100, until: 200 };
const lead = (source, values) => ({
  source,
  createdAt: 150,
  wonAt: null,
  dealValue: null,
  ...values,
});
const tallyBySource = (leads, range) =>
  reportOf(leads, [], { ...range, now: 0, ownerId: null, winnerIds: null }).sources;
const fromSources = count => Array.from({ length: count }, (_, n) => lead(`Source ${n}`));
const slice = leads => slicesOf(tallyBySource(leads, RANGE), 8);

test('sources that differ only in case count as one, under the commonest spelling', () => {
  const leads = ['facebook', 'Facebook', 'Facebook', 'Referral'].map(source => lead(source));
  expect(tallyBySource(leads, RANGE)).toMatchObject([
    { source: 'Facebook', created: 3 },
    { source: 'Referral', created: 1 },
  ]);
});

test('an older lead won in the range counts as won, and not as created', () => {
  const leads = [lead('Expo', { createdAt: 50, wonAt: 150, dealValue: 900 })];
  expect(tallyBySource(leads, RANGE)).toEqual([
    { source: 'Expo', created: 0, won: 1, wonValue: 900 },
  ]);
});

test('a lead won after the range counts only as created', () => {
  const leads = [lead('Expo', { wonAt: 200, dealValue: 900 })];
  expect(tallyBySource(leads, RANGE)).toEqual([
    { source: 'Expo', created: 1, won: 0, wonValue: 0 },
  ]);
});

test('the conversion rate can pass 100%', () => {
  expect(conversionRate({ created: 2, won: 3 })).toBe(1.5);
});

test('there is no conversion rate when no lead was created', () => {
  expect(conversionRate({ created: 0, won: 3 })).toBeNull();
});

test('the smallest of twenty sources share the last slice', () => {
  expect(slice(fromSources(20)).map(each => each.count)).toEqual([1, 1, 1, 1, 1, 1, 1, 13]);
});

test('a source with no new lead gets no slice', () => {
  expect(slice([lead('Expo', { createdAt: 50, wonAt: 150 })])).toEqual([]);
});

test('each slice counts exactly the leads that its filter finds', () => {
  const leads = [...fromSources(20), lead('SOURCE 3'), lead('Source 3', { createdAt: 200 })];
  for (const { sources, count } of slice(leads)) {
    expect(filterLeads(leads, { sources, created: RANGE }, 0)).toHaveLength(count);
  }
});
