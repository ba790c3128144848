import { aLead, at } from '../../__tests__/support/samples';
import { followUpChanges, timeOfNextDate, timeOfRetry } from './nextDates';

test.each([
  ['inTwoHours', '2027-02-01 01:50'],
  ['tomorrow', '2027-02-01 10:00'],
  ['inThreeDays', '2027-02-03 10:00'],
  ['nextWeek', '2027-02-07 10:00'],
  ['inTwoWeeks', '2027-02-14 10:00'],
  ['nextMonth', '2027-02-28 10:00'],
])('late on 31 January, %s is %s', (choice, time) => {
  expect(timeOfNextDate(choice, at('2027-01-31 23:50:30'))).toBe(at(time));
});

test.each([
  ['2027-01-31 17:59', '2027-01-31 19:59'],
  ['2027-01-31 18:00', '2027-02-01 10:00'],
])('after no answer at %s, the retry is at %s', (now, retry) => {
  expect(timeOfRetry(at(now))).toBe(at(retry));
});

test('clearing a follow-up that is not set changes nothing', () => {
  expect(followUpChanges(aLead(), null)).toEqual([]);
});
