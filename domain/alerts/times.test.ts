import { minutesUntilWelcome } from './times';

test.each([
  ['08:00', '21:00', '08:00', 0],
  ['08:00', '21:00', '20:59', 0],
  ['08:00', '21:00', '21:00', 660],
  ['08:00', '21:00', '00:10', 470],
  ['22:00', '06:00', '23:50', 0],
  ['22:00', '06:00', '00:10', 0],
  ['22:00', '06:00', '12:00', 600],
  ['09:00', '09:00', '03:00', 0],
])(
  'with hours from %s until %s, a nudge at %s waits %i minutes',
  (dayStart, dayEnd, time, wait) => {
    expect(minutesUntilWelcome({ dayStart, dayEnd }, time)).toBe(wait);
  },
);
