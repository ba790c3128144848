import { at } from '../../../__tests__/support/samples';
import { daysTasks } from './daysTasks';

const NOON = at('2027-01-07 12:00');
const task = (time, values = {}) => ({
  kind: 'todo',
  assigneeId: 'priya',
  done: false,
  dueAt: at(time),
  ...values,
});

test('the day’s tasks are the member’s own that are due by midnight, soonest first', () => {
  const [late, tonight] = [task('2027-01-02 10:00'), task('2027-01-07 23:59')];
  const others = [task('2027-01-08 00:00'), task('2027-01-07 15:00', { assigneeId: 'rohan' })];

  expect(daysTasks([tonight, late, ...others], 'priya', NOON)).toEqual({
    shown: [late, tonight],
    count: 2,
  });
});

test('no backlog pushes this afternoon’s visit off Home', () => {
  const visit = task('2027-01-07 15:00', { kind: 'visit' });
  const backlog = Array.from({ length: 20 }, (_, index) =>
    task(`2027-01-0${6 + (index % 2)} 09:00`),
  );

  expect(daysTasks([...backlog, visit], 'priya', NOON).shown).toContain(visit);
});
