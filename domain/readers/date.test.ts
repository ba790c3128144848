import { readDay, readMoment } from './date';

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

test.each(['31/02/2027', '13/13/2027', 'April 2027', 'Apr-27', 'next week', '3/4/2027 25:00'])(
  '%s is not a day',
  text => {
    expect(readDay(text)).toBeNull();
  },
);

test.each([
  ['3/4/2027 2:30 PM', { seconds: 14.5 * 3600, offset: null }],
  ['3/4/2027 4 PM', { seconds: 16 * 3600, offset: null }],
  ['3 Apr 2027 at 4.30 p.m.', { seconds: 16.5 * 3600, offset: null }],
  ['3/4/2027 16.30', { seconds: 16.5 * 3600, offset: null }],
  ['3/4/2027 12:00 am', { seconds: 0, offset: null }],
  ['2027-04-03T09:00:00+05:30', { seconds: 9 * 3600, offset: 330 }],
  ['2027-04-03T09:00:00.000Z', { seconds: 9 * 3600, offset: 0 }],
])('%s keeps its time and zone', (text, time) => {
  expect(readMoment(text)).toEqual({ day: '2027-04-03', ...time });
});

test.each([
  ['19/08/66', undefined, '1966-08-19'],
  ['18/02/27', undefined, '2027-02-18'],
  ['19/08/44', 'past', '1944-08-19'],
  ['19/08/55', 'future', '2055-08-19'],
  ['15 Jan', 'future', '2027-01-15'],
  ['15/01', 'future', '2027-01-15'],
  ['Dec 28', 'future', '2026-12-28'],
  ['15 Jan', 'past', '2026-01-15'],
])('on 8 January 2027, %s in a column of tense %s is %s', (text, tense, day) => {
  expect(readDay(text, { tense, now: Date.UTC(2027, 0, 8) })).toBe(day);
});
