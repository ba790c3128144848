import { at } from '../../__tests__/support/samples';
import { steadyTime } from './steadyTime';

const DUE = at('2027-01-07 10:00');

test.each([
  ['2027-01-06 23:59', '2027-01-06 00:00'],
  ['2027-01-07 09:59', '2027-01-07 00:00'],
  ['2027-01-07 10:00', '2027-01-07 10:00'],
  ['2027-01-07 10:59', '2027-01-07 10:59'],
  ['2027-01-07 13:59', '2027-01-07 13:00'],
  ['2027-01-10 09:59', '2027-01-09 10:00'],
])('for a follow-up at ten on the 7th, %s stands still at %s', (now, steady) => {
  expect(steadyTime(DUE, at(now))).toBe(at(steady));
});
