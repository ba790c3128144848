import { dateOrderOf, readDay, readMoment } from './date';

test.each([
  '2027-04-03',
  '03/04/2027',
  '3.4.27',
  '3-Apr-27',
  '3rd April 2027',
  'Apr 3, 2027',
  'Saturday, 3 April 2027',
  '3 अप्रैल 2027',
  '2027/04/03 23:30',
  '46480',
])('%s is 3 April 2027', text => {
  expect(readDay(text)).toBe('2027-04-03');
});

test.each(['31/02/2027', '13/13/2027', 'April 2027', 'next week', '3/4/2027 25:00'])(
  '%s is not a day',
  text => {
    expect(readDay(text)).toBeNull();
  },
);

test.each([
  ['3/4/2027 2:30 PM', { seconds: 14.5 * 3600, offset: null }],
  ['3/4/2027 12:00 am', { seconds: 0, offset: null }],
  ['2027-04-03T09:00:00+05:30', { seconds: 9 * 3600, offset: 330 }],
  ['2027-04-03T09:00:00.000Z', { seconds: 9 * 3600, offset: 0 }],
])('%s keeps its time and zone', (text, time) => {
  expect(readMoment(text)).toEqual({ day: '2027-04-03', ...time });
});

test.each([
  [['3/4/2027', ''], 'dayFirst'],
  [['3/4/2027', '5/28/2027'], 'monthFirst'],
  [['5/28/2027', '28/5/2027'], 'dayFirst'],
])('a column of %j is %s', (texts, order) => {
  expect(dateOrderOf(texts)).toBe(order);
});
