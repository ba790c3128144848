import { scheduled } from './schedule';

test('a step keeps its time of day when the workspace’s clocks change', () => {
  const enrolment = { passedStepIds: [], lastStepAt: Date.parse('2027-03-27T10:00:00+00:00') };
  const sequence = { steps: [{ id: 'one', delayDays: 2 }] };

  expect(scheduled(enrolment, sequence, 'Europe/London').nextRunAt).toBe(
    Date.parse('2027-03-29T10:00:00+01:00'),
  );
});
