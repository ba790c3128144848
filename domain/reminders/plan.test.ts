import fc from 'fast-check';
import { aLead, at } from '../../__tests__/support/samples';
import { newTask } from '../model/task';
import { HOUR, MINUTE, SECOND } from '../time';
import { MANY } from './notices';
import { MOST_PLANNED, planReminders, stillToShow } from './plan';
import { snoozedId } from './reminder';

const NOW = at('2027-04-03 08:00');
const NOTHING = {
  member: { id: 'priya', notify: { summaryTime: '09:00' } },
  language: 'en',
  leads: [],
  findLead: () => undefined,
  openTasks: [],
  customFields: [],
};

const plan = (workload, now = NOW) =>
  planReminders({ ...NOTHING, ...workload }, now).map(({ reminder }) => reminder);
const isKept = (leads, id, now) => stillToShow({ ...NOTHING, leads }, [id], now).includes(id);
const lead = values => aLead({ nextFollowUpAt: NOW + MINUTE, ...values });
const task = values =>
  newTask({
    id: 'task',
    title: 'Send the quote',
    assigneeId: 'priya',
    dueAt: NOW + MINUTE,
    ...values,
  });

test('the plan holds the nearest times to come, in whatever order the work is listed', () => {
  const times = fc.array(
    fc.integer({ min: -20, max: 150 }).map(minutes => NOW + minutes * MINUTE),
    { maxLength: 120, size: 'max' },
  );
  const holdsTheNearest = fc.property(times, times, (followUps, tasks) => {
    const planned = plan({
      leads: followUps.map(nextFollowUpAt => lead({ nextFollowUpAt })),
      openTasks: tasks.map(dueAt => task({ dueAt })),
    });

    const toCome = [...followUps, ...tasks].filter(time => time > NOW).sort((a, b) => a - b);
    const expected = [...new Set(toCome)].flatMap(time => {
      const together = toCome.filter(other => other === time);
      return together.length >= MANY ? [time] : together;
    });
    expect(planned.map(reminder => reminder.at)).toEqual(expected.slice(0, MOST_PLANNED + 1));
  });
  fc.assert(holdsTheNearest, { seed: 7 });
});

test('a Manager is not reminded of the team’s tasks', () => {
  expect(plan({ openTasks: [task({ assigneeId: 'agent' })] })).toEqual([]);
});

test.each([
  [{ phone: '+919876543210' }, ['Call', 'Snooze 15 min']],
  [{ secondPhone: '+919876543210' }, ['Call', 'Snooze 15 min']],
  [{ email: 'kiran@example.com' }, ['Snooze 15 min']],
])('the reminder of a lead with %j has the buttons %j', (values, labels) => {
  const [{ buttons }] = plan({ leads: [lead(values)] });

  expect(buttons.map(button => button.label)).toEqual(labels);
});

describe('many that are due in one minute', () => {
  const leads = ['Asha', 'Bala', 'Chitra', 'Dev', 'Esha'].map((name, index) =>
    lead({ id: name, name, nextFollowUpAt: NOW + MINUTE + index * SECOND }),
  );

  test('are one reminder', () => {
    expect(plan({ leads, openTasks: [task()] })).toMatchObject([
      { title: '5 follow-ups and 1 task are due', body: 'Asha, Bala, Chitra, Dev and 2 more' },
    ]);
  });

  test('stay one when the plan is made in the middle of that minute', () => {
    expect(plan({ leads }, NOW + MINUTE + 3 * SECOND)).toEqual(plan({ leads }));
  });

  test('stay snoozed while any of them is open', () => {
    const [{ id }] = plan({ leads });

    expect(isKept(leads.slice(0, 1), snoozedId(id), NOW + HOUR)).toBe(true);
  });
});

describe('a reminder whose time has passed', () => {
  const leads = [lead()];
  const [{ id }] = plan({ leads });

  test('is kept while the phone may be late in showing it', () => {
    expect(isKept(leads, id, NOW + 5 * MINUTE)).toBe(true);
  });

  test('is dropped after an hour, unless it was snoozed', () => {
    expect(isKept(leads, id, NOW + 2 * HOUR)).toBe(false);
    expect(isKept(leads, snoozedId(snoozedId(id)), NOW + 2 * HOUR)).toBe(true);
  });
});

describe('renewals and birthdays', () => {
  const field = (label, daysBefore) => ({
    id: label,
    label,
    type: 'date',
    reminder: { daysBefore, repeatsYearly: true },
  });
  const customFields = [field('Renewal', 7), field('Birthday', 0)];
  const client = (name, custom, values) => aLead({ id: name, name, custom, ...values });

  test('a renewal reminds when it comes into view, and on its day', () => {
    expect(
      plan({ customFields, leads: [client('Asha', { Renewal: '2025-04-12' })] }),
    ).toMatchObject([
      { at: at('2027-04-05 09:00'), title: 'Renewal: Asha', body: 'In 7 days' },
      { at: at('2027-04-12 09:00'), title: 'Renewal: Asha', body: 'Today' },
    ]);
  });

  test('a day with several has one reminder', () => {
    const leads = [
      client('Asha', { Birthday: '1980-04-04' }),
      client('Bala', { Renewal: '2026-04-04' }),
    ];

    expect(plan({ customFields, leads })).toMatchObject([
      { title: '2 dates are coming up', body: 'Renewal: Bala (today), Birthday: Asha (today)' },
    ]);
  });
});
