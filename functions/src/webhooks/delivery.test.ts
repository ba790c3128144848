import { DAY, HOUR, MINUTE } from '../../../domain/time';
import { afterTry } from './delivery';

const NOW = Date.UTC(2027, 0, 1);
const FRESH = { type: 'lead.created', status: 'pending', tries: 0, body: '{}', nextTryAt: NOW };

test('a delivery that arrived no longer holds the lead’s details', () => {
  expect(afterTry(FRESH, { status: 204 }, NOW)).toMatchObject({ status: 'delivered', body: null });
});

test('a redirect is a failed try', () => {
  expect(afterTry(FRESH, { status: 302 }, NOW)).toMatchObject({ status: 'pending', tries: 1 });
});

test('a delivery is given up after ten tries in about three days', () => {
  let delivery = FRESH;
  let lastTryAt = NOW;
  while (delivery.status === 'pending') {
    lastTryAt = delivery.nextTryAt;
    delivery = afterTry(delivery, null, lastTryAt);
  }

  expect(delivery).toMatchObject({ status: 'failed', tries: 10 });
  expect(Math.round((lastTryAt - NOW) / DAY)).toBe(3);
});

test.each([
  ['3600', HOUR],
  ['Fri, 01 Jan 2027 02:00:00 GMT', 2 * HOUR],
  ['1', MINUTE],
  ['soon', MINUTE],
  ['99999999999999999999', 3 * DAY],
])('Retry-After: %s puts the next try %d ms away', (retryAfter, wait) => {
  expect(afterTry(FRESH, { status: 429, retryAfter }, NOW).nextTryAt).toBe(NOW + wait);
});
