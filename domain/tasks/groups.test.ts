import { groupTasks } from './groups';

const inIndia = time => Date.parse(`2027-04-${time}+05:30`);

test.each([
  ['03T00:10', '02T23:50', 'overdue'],
  ['03T00:10', '03T23:50', 'today'],
  ['03T23:50', '03T23:50', 'overdue'],
  ['03T23:50', '04T00:10', 'upcoming'],
])('at %s in India, a task due %s is under %s', (now, due, group) => {
  const task = { dueAt: inIndia(due), done: false };

  expect(groupTasks([task], inIndia(now))).toEqual({
    overdue: [],
    today: [],
    upcoming: [],
    done: [],
    [group]: [task],
  });
});

test('done tasks stand apart, the latest first', () => {
  const [earlier, later] = [1, 2].map(doneAt => ({ dueAt: 0, done: true, doneAt }));

  expect(groupTasks([earlier, later], 3)).toMatchObject({ overdue: [], done: [later, earlier] });
});
