import { at } from '../../__tests__/support/samples';
import { daysToBook, movedToDay, timesToBook } from './booking';

test('a week is offered, from today', () => {
  const days = daysToBook(at('2027-01-29 23:50'));

  expect([days[0], days.at(-1)]).toEqual([at('2027-01-29 00:00'), at('2027-02-04 00:00')]);
});

test('hours that have passed are not offered', () => {
  expect(timesToBook(at('2027-01-29 00:00'), at('2027-01-29 16:10'))).toEqual([
    at('2027-01-29 17:00'),
    at('2027-01-29 18:00'),
  ]);
});

test('another day keeps the time that was chosen', () => {
  expect(movedToDay(at('2027-01-29 15:30'), at('2027-02-02 00:00'))).toBe(at('2027-02-02 15:30'));
});
