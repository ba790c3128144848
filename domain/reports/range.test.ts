import { isWithin, presetRange, rangeOfDays } from './range';

const inIndia = time => Date.parse(`${time}+05:30`);
const days = (first, next) => ({
  from: inIndia(`${first}T00:00`),
  until: inIndia(`${next}T00:00`),
});

test.each([
  ['today', '2027-03-31', '2027-04-01'],
  ['yesterday', '2027-03-30', '2027-03-31'],
  ['thisWeek', '2027-03-29', '2027-04-05'],
  ['thisMonth', '2027-03-01', '2027-04-01'],
  ['lastMonth', '2027-02-01', '2027-03-01'],
  ['last7Days', '2027-03-25', '2027-04-01'],
  ['last30Days', '2027-03-02', '2027-04-01'],
  ['thisQuarter', '2027-01-01', '2027-04-01'],
  ['financialYear', '2026-04-01', '2027-04-01'],
  ['last12Months', '2026-04-01', '2027-04-01'],
])('at 23:50 on 31 March, %s runs from %s until %s', (preset, first, next) => {
  expect(presetRange(preset, inIndia('2027-03-31T23:50'))).toEqual(days(first, next));
});

test('at 00:10 on 1 April, a new financial year has begun', () => {
  const range = presetRange('financialYear', inIndia('2027-04-01T00:10'));
  expect(range).toEqual(days('2027-04-01', '2028-04-01'));
});

test('a Sunday belongs to the week that began six days before', () => {
  const range = presetRange('thisWeek', inIndia('2027-04-04T23:50'));
  expect(range).toEqual(days('2027-03-29', '2027-04-05'));
});

test('custom dates take in the whole of their first and last days', () => {
  const range = rangeOfDays(inIndia('2027-01-05T15:00'), inIndia('2027-01-07T09:00'));
  expect(range).toEqual(days('2027-01-05', '2027-01-08'));
});

test('a range holds its start and not its end', () => {
  const held = [9, 10, 19, 20].filter(at => isWithin({ from: 10, until: 20 }, at));
  expect(held).toEqual([10, 19]);
});
