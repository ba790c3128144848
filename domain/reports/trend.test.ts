import { DAY } from '../time';
import { reportOf } from './report';

const inIndia = time => Date.parse(`${time}+05:30`);
const NOW = inIndia('2027-01-15T12:00');
const createdAt = (...times) => times.map(time => ({ createdAt: inIndia(time), wonAt: null }));
const trendOf = (leads, now) =>
  reportOf(leads, [], { from: 1, until: 2, now, ownerId: null, winnerIds: null }).trend;
const createdByMonth = leads => trendOf(leads, NOW).map(month => month.created);

test('a month turns at midnight in the phone’s zone', () => {
  const leads = createdAt('2026-12-31T23:50', '2027-01-01T00:00', '2027-01-01T00:10');
  expect(createdByMonth(leads).slice(-2)).toEqual([1, 2]);
});

test('only this month and the eleven before it are counted', () => {
  const leads = createdAt('2026-01-31T23:59', '2026-02-01T00:00', '2027-02-01T00:00');
  expect(createdByMonth(leads)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('a deal counts in the month it was won, however old its lead', () => {
  const lead = { createdAt: inIndia('2024-05-01T10:00'), wonAt: inIndia('2026-11-20T10:00') };
  expect(trendOf([lead], NOW)).toContainEqual({
    from: inIndia('2026-11-01T00:00'),
    created: 0,
    won: 1,
  });
});

test('a lead a day gives each month its number of days', () => {
  const first = inIndia('2026-02-01T00:00');
  const leads = Array.from({ length: 365 }, (_, day) => ({
    createdAt: first + day * DAY,
    wonAt: null,
  }));
  expect(createdByMonth(leads)).toEqual([28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 31]);
});
