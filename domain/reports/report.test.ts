import { aLead, at } from '../../__tests__/support/samples';
import { UNDATED } from '../model/lead';
import { presetRange } from './range';
import { reportOf } from './report';
import { totalOf } from './sources';

const now = at('2027-01-15 12:00');
const lead = values => aLead({ createdAt: now, ...values });
const reportFor = (memberId, leads, movedWins = []) =>
  reportOf(leads, movedWins, {
    ...presetRange('thisMonth', now),
    now,
    ownerId: memberId,
    winnerIds: memberId && [memberId],
  });

test('a reassigned deal counts as created for its owner and as won for its winner', () => {
  const leads = [lead({ ownerId: 'rohan', wonAt: now, wonById: 'priya', dealValue: 900 })];
  expect(totalOf(reportFor('priya', leads).sources)).toEqual({ created: 0, won: 1, wonValue: 900 });
  expect(totalOf(reportFor('rohan', leads).sources)).toEqual({ created: 1, won: 0, wonValue: 0 });
});

test('a win whose lead has left the phone still counts, in the trend too', () => {
  const win = { wonAt: now, wonById: 'priya', dealValue: 900, source: 'Expo' };
  const { sources, trend } = reportFor('priya', [], [win]);
  expect(sources).toEqual([{ source: 'Expo', created: 0, won: 1, wonValue: 900 }]);
  expect(trend.at(-1).won).toBe(1);
});

test('an undated win and its lead are in no figure', () => {
  const client = lead({ stageId: 'won', wonAt: UNDATED, dealValue: 900 });
  expect(reportFor(null, [client])).toEqual(reportFor(null, []));
});

test('the funnel counts the leads created in the range, by their stage now', () => {
  const older = lead({ stageId: 'demo', createdAt: at('2026-12-31 23:59') });
  const leads = [lead(), lead({ stageId: 'demo' }), lead({ stageId: 'demo' }), older];
  expect(Object.fromEntries(reportFor(null, leads).stages)).toEqual({ contact: 1, demo: 2 });
});
