import fc from 'fast-check';
import { MINUTE } from '../time';
import { MOST_PLANNED, planReminders } from './plan';

const NOW = Date.UTC(2027, 3, 3);
const NOTHING = { memberId: 'me', language: 'en', leads: [], openTasks: [], pendingIds: [] };

const plan = (workload, now = NOW) => planReminders({ ...NOTHING, ...workload }, now);
const lead = values => ({
  id: 'lead',
  name: 'Kiran Rao',
  ownerId: 'me',
  nextFollowUpAt: NOW + MINUTE,
  lastContactAt: null,
  ...values,
});
const task = values => ({
  id: 'task',
  title: 'Call',
  assigneeId: 'me',
  dueAt: NOW + MINUTE,
  ...values,
});

test('the plan holds the nearest times to come, in whatever order the work is listed', () => {
  const times = fc.array(
    fc.integer({ min: -100, max: 500 }).map(minutes => NOW + minutes * MINUTE),
    { maxLength: 120, size: 'max' },
  );
  const holdsTheNearest = fc.property(times, times, (followUps, tasks) => {
    const planned = plan({
      leads: followUps.map(nextFollowUpAt => lead({ nextFollowUpAt })),
      openTasks: tasks.map(dueAt => task({ dueAt })),
    });

    const toCome = [...followUps, ...tasks].filter(at => at > NOW).sort((a, b) => a - b);
    expect(planned.map(reminder => reminder.at)).toEqual(toCome.slice(0, MOST_PLANNED + 1));
  });
  fc.assert(holdsTheNearest, { seed: 7 });
});

test('a Manager is not reminded of the team’s work', () => {
  expect(
    plan({ leads: [lead({ ownerId: 'agent' })], openTasks: [task({ assigneeId: 'agent' })] }),
  ).toEqual([]);
});

test('a reminder that the phone is late in showing stays in the plan', () => {
  const leads = [lead()];
  const [reminder] = plan({ leads });

  expect(plan({ leads, pendingIds: [reminder.id] }, reminder.at + 5 * MINUTE)).toEqual([reminder]);
});
