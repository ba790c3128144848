import { nextOccurrence } from './occurrence';

const next = (date, from, repeatsYearly = true) =>
  nextOccurrence(
    { custom: date ? { due: date } : {} },
    { id: 'due', reminder: { daysBefore: 7, repeatsYearly } },
    from,
  );

test('a yearly date that is still ahead falls in this year', () => {
  expect(next('1966-08-19', '2027-01-08')).toBe('2027-08-19');
});

test('a yearly date that has gone by falls in the next year', () => {
  expect(next('1966-01-07', '2027-01-08')).toBe('2028-01-07');
});

test('a yearly date falls today', () => {
  expect(next('1990-01-08', '2027-01-08')).toBe('2027-01-08');
});

test('a yearly date never falls before it first comes', () => {
  expect(next('2029-02-01', '2027-01-08')).toBe('2029-02-01');
});

test.each([
  ['2027-01-08', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
  ['2028-02-29', '2028-02-29'],
])('from %s, 29 February next falls on %s', (from, day) => {
  expect(next('1996-02-29', from)).toBe(day);
});

test('a date that does not repeat stays where it is', () => {
  expect(next('2026-08-19', '2027-01-08', false)).toBe('2026-08-19');
});

test('a lead with no date has no occurrence', () => {
  expect(next(null, '2027-01-08')).toBeNull();
});
