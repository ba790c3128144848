import { checkClock, trueTime, UNCHECKED_CLOCK } from './clock';

test('a clock that was never checked is believed', () => {
  expect(trueTime(UNCHECKED_CLOCK, 5000)).toBe(5000);
});

test('a slow reply is not taken for a wrong clock', () => {
  expect(trueTime(checkClock(1000, 1200, 9000), 10_000)).toBe(10_000);
});

test.each([
  ['ahead', 9000],
  ['behind', 1000],
])('a clock that is %s is allowed for', (_, phoneTime) => {
  expect(trueTime(checkClock(phoneTime, 5000, phoneTime), phoneTime + 60)).toBe(5060);
});

test('a clock that was ahead is believed again once it is put right', () => {
  expect(trueTime(checkClock(9000, 5000, 9000), 5060)).toBe(5060);
});

test('nothing is dated before the last check', () => {
  expect(trueTime(checkClock(5000, 5000, 5000), 7)).toBe(5000);
});
