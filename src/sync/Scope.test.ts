import { HOUR, SECOND } from '../../domain/time';
import { Scope } from './Scope';

jest.useFakeTimers();

let attempts;

beforeEach(() => {
  attempts = [];
  new Scope(jest.fn()).keepTrying(attempt => attempts.push(attempt), jest.fn());
});

/** Fails the running attempt, and returns how long the next one took to start. */
function waitAfterFailure() {
  const failedAt = Date.now();
  attempts.at(-1).fail(new Error('No answer'));
  jest.advanceTimersToNextTimer();
  return Date.now() - failedAt;
}

test('the wait doubles with each failure in a row, up to a minute', () => {
  const waits = Array.from({ length: 8 }, () => waitAfterFailure() / SECOND);

  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('work that ran well for a while is tried again soon', () => {
  waitAfterFailure();
  waitAfterFailure();

  jest.advanceTimersByTime(HOUR);

  expect(waitAfterFailure()).toBe(SECOND);
});
