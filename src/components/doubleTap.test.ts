import { isSecondTap } from './doubleTap';

let startedAt = 0;
beforeEach(() => {
  startedAt += 10_000;
});

const touch = (after, pageX = 100) =>
  isSecondTap({ nativeEvent: { pageX, pageY: 700 }, timeStamp: startedAt + after });

test.each([150, 200])('a touch on the same spot %i ms later is a second tap', after => {
  expect([touch(0), touch(after, 108)]).toEqual([false, true]);
});

test('a touch as quick on the next control is deliberate', () => {
  expect([touch(0), touch(150, 144)]).toEqual([false, false]);
});

test('steady taps on one spot all count', () => {
  expect([touch(0), touch(400), touch(800)]).toEqual([false, false, false]);
});

test('a screen reader’s presses all count', () => {
  const press = () => isSecondTap({ nativeEvent: {}, timeStamp: startedAt });

  expect([press(), press()]).toEqual([false, false]);
});
