import { aLead, at } from '../../__tests__/support/samples';
import { DAY } from '../time';
import { quietDays } from './quiet';

const NOW = at('2027-01-20 12:00');

test('a deal turns quiet 14 days after its last contact, and no sooner', () => {
  const lead = aLead({ lastContactAt: NOW - 14 * DAY });

  expect(quietDays(lead, NOW - 1)).toBeNull();
  expect(quietDays(lead, NOW)).toBe(14);
});

test('a deal never contacted counts from the day it was added', () => {
  expect(quietDays(aLead({ createdAt: NOW - 20 * DAY }), NOW)).toBe(20);
});

test.each(['won', 'lost'])('a %s deal is never quiet', stageId => {
  expect(quietDays(aLead({ stageId }), NOW)).toBeNull();
});
