import { reportOf } from './report';

const enquiry = (wait, values) => ({
  ownerId: 'priya',
  origin: 'form',
  source: 'Website',
  status: 'new',
  wonAt: null,
  createdAt: 150,
  firstContactAt: wait === null ? null : 150 + wait,
  ...values,
});
const speedsOf = (...leads) =>
  reportOf(leads, [], { from: 100, until: 200, now: 0, ownerId: null, winnerIds: null }).speeds;

test.each([
  [[900, 5, 20], 20],
  [[5, 900, 10, 20], 15],
])('the median of the waits %j is %d', (waits, medianWait) => {
  expect(speedsOf(...waits.map(wait => enquiry(wait)))).toMatchObject([{ medianWait }]);
});

test('leads that were typed in, imported or came outside the range are left out', () => {
  const leads = [{ origin: 'hand' }, { origin: 'import' }, { createdAt: 99 }];
  expect(speedsOf(...leads.map(values => enquiry(5, values)))).toEqual([]);
});

test('an enquiry that still waits is counted apart from the median', () => {
  expect(speedsOf(enquiry(5), enquiry(null))).toMatchObject([
    { medianWait: 5, contacted: 1, waiting: 1 },
  ]);
});

test('a phone whose clock is behind gives no negative wait', () => {
  expect(speedsOf(enquiry(-30))).toMatchObject([{ medianWait: 0 }]);
});

test('the quickest owner comes first, and one who has answered nobody last', () => {
  const speeds = speedsOf(
    enquiry(null, { ownerId: 'sana' }),
    enquiry(9),
    enquiry(2, { ownerId: 'rohan' }),
  );
  expect(speeds.map(speed => speed.ownerId)).toEqual(['rohan', 'priya', 'sana']);
});
