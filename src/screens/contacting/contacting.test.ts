import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';
import { afterRestart, afterReturn, newAttempt } from './contacting';

const attempt = known =>
  newAttempt({ leadId: 'lead', type: 'call', madeBy: 'app', summary: '', ...known }, 0);

test.each([
  [10 * SECOND, null],
  [6 * MINUTE + 10 * SECOND, 6],
  [3 * HOUR, null],
])('after %i ms in the dialer, the length offered is %s', (away, minutes) => {
  expect(afterReturn(attempt(), away)).toMatchObject({ step: 'asking', minutes });
});

test('the time spent in WhatsApp is no length', () => {
  expect(afterReturn(attempt({ type: 'whatsapp' }), 5 * MINUTE).minutes).toBeNull();
});

test('a return from the call prompt does not fix the length', () => {
  expect(afterReturn(afterReturn(attempt(), SECOND), 4 * MINUTE).minutes).toBe(4);
});

test('a later visit to another app does not lengthen the call', () => {
  expect(afterReturn(afterReturn(attempt(), 4 * MINUTE), 20 * MINUTE).minutes).toBe(4);
});

test('a restart asks about the call that was under way', () => {
  expect(afterRestart(attempt(), 4 * MINUTE)).toMatchObject({ step: 'asking', minutes: 4 });
});

test('a restart a day later asks nothing', () => {
  expect(afterRestart(attempt(), DAY)).toBeNull();
});

test('a restart does not reopen the sheet of a call that was logged by hand', () => {
  expect(afterRestart(attempt({ madeBy: 'hand' }), MINUTE)).toBeNull();
});
