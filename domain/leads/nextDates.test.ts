import { aLead, at } from '../../__tests__/support/samples';
import { followUpChanges, timeOfNextDate } from './nextDates';

test.each([
  ['inTwoHours', '2027-02-01 01:50'],
  ['tomorrow', '2027-02-01 10:00'],
  ['inThreeDays', '2027-02-03 10:00'],
  ['nextWeek', '2027-02-07 10:00'],
])('late on 31 January, %s is %s', (choice, time) => {
  expect(timeOfNextDate(choice, at('2027-01-31 23:50:30'))).toBe(at(time));
});

test('clearing a follow-up that is not set changes nothing', () => {
  expect(followUpChanges(aLead(), null)).toEqual([]);
});
