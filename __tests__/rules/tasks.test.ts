import { ACTIVE_MEMBERS, OVERSEERS, whoCanGet, whoCanList, whoCanWrite } from './world';

const task = (values = {}) => ({
  'tasks/task': {
    leadId: null,
    kind: 'todo',
    title: 'Send the brochure',
    place: null,
    assigneeId: 'owner',
    createdById: 'owner',
    dueAt: 1,
    done: false,
    doneAt: null,
    revision: 1,
    ...values,
  },
});

test('a task is read by its assignee, their Manager and an Admin', async () => {
  expect(await whoCanGet('tasks/task', task())).toEqual(OVERSEERS);
});

test('a task is also read by its creator', async () => {
  expect(await whoCanGet('tasks/task', task({ createdById: 'otherManager' }))).toEqual([
    'owner',
    'manager',
    'otherManager',
    'admin',
  ]);
});

test('a task is also read by whoever sees its lead', async () => {
  expect(
    await whoCanGet(
      'tasks/task',
      task({ leadId: 'lead', assigneeId: 'otherAgent', createdById: 'admin' }),
    ),
  ).toEqual(ACTIVE_MEMBERS);
});

test('a lead’s tasks are listed by whoever sees the lead', async () => {
  expect(await whoCanList('tasks', { leadId: 'lead' })).toEqual(OVERSEERS);
});

test('only its assignee creates a task', async () => {
  expect(await whoCanWrite(uid => task({ createdById: uid }))).toEqual(['owner']);
});

test('a member adds their own task only to a lead that they see', async () => {
  expect(
    await whoCanWrite(uid => task({ leadId: 'lead', assigneeId: uid, createdById: uid })),
  ).toEqual(OVERSEERS);
});

test('only its assignee completes a task', async () => {
  expect(await whoCanWrite(task({ done: true, doneAt: 2, revision: 2 }), task())).toEqual([
    'owner',
  ]);
});

test('its assignee completes a task of format 1', async () => {
  const { kind, place, revision, ...formatOne } = task()['tasks/task'];

  expect(
    await whoCanWrite(task({ done: true, doneAt: 2, revision: 2 }), { 'tasks/task': formatOne }),
  ).toEqual(['owner']);
});

test('only its assignee deletes a task', async () => {
  expect(await whoCanWrite({ 'tasks/task': null }, task())).toEqual(['owner']);
});

test('an assignee cannot delete a task that they were given', async () => {
  expect(await whoCanWrite({ 'tasks/task': null }, task({ createdById: 'manager' }))).toEqual([]);
});

test.each([
  { kind: 'party' },
  { place: 'x'.repeat(301) },
  { done: true, doneAt: Date.UTC(2999, 0) },
  { assigneeId: 'otherAgent' },
  { createdById: 'admin' },
  { leadId: 'lead' },
  { title: '' },
  { done: 'yes' },
  { revision: 1 },
  { revision: 3 },
  { extra: 1 },
])('an edit cannot set %j', async values => {
  expect(await whoCanWrite(task({ revision: 2, ...values }), task())).toEqual([]);
});
