import { scheduled } from './schedule';

const HOURS = { timeZone: 'Asia/Kolkata', sendingHours: { start: '09:00', end: '20:00' } };
const inIndia = text => Date.parse(`2027-01-${text}:00+05:30`);

function nextRunAt({ lastStepAt, delayDays, passedStepIds = ['first'], hours = HOURS }) {
  const enrolment = { passedStepIds, enrolledAt: lastStepAt, lastStepAt };
  return scheduled(enrolment, { steps: [{ id: 'next', delayDays }] }, hours).nextRunAt;
}

test.each([
  ['10T02:30', 2, '12T09:00'],
  ['10T02:30', 0, '10T09:00'],
  ['10T09:00', 2, '12T09:00'],
  ['10T19:59', 2, '12T19:59'],
  ['10T20:00', 2, '13T09:00'],
])('after a step on the %s, one that waits %i days is due on the %s', (last, delayDays, due) => {
  expect(nextRunAt({ lastStepAt: inIndia(last), delayDays })).toBe(inIndia(due));
});

test.each([
  [0, '10T02:30'],
  [1, '11T09:00'],
])('enrolled at 02:30, a first step that waits %i days is due on the %s', (delayDays, due) => {
  expect(nextRunAt({ lastStepAt: inIndia('10T02:30'), delayDays, passedStepIds: [] })).toBe(
    inIndia(due),
  );
});

test('a step keeps its time of day when the workspace’s clocks change', () => {
  const lastStepAt = Date.parse('2027-03-27T10:00:00+00:00');
  const hours = { ...HOURS, timeZone: 'Europe/London' };

  expect(nextRunAt({ lastStepAt, delayDays: 2, hours })).toBe(
    Date.parse('2027-03-29T10:00:00+01:00'),
  );
});
