import { editBetween } from '../../domain/ops/leadEdit';
import { changeToTick } from '../../domain/tasks/draft';
import { DAY } from '../../domain/time';
import { readAll, readOne } from '../../functions/src/core/records';
import { createTeam } from '../support/server';
import { addTask } from '../tasks/addTask';
import { arriveInOrder, make, notesOn, twoOfflinePhones } from './twoPhones';

const WON_AT = Date.UTC(2026, 5, 15);

let team, leadId, task, activityId, phone, tablet;

beforeEach(async () => {
  team = await createTeam();
  const values = { stageId: 'won', wonAt: WON_AT, city: 'Pune', custom: { plan: 'Term' } };
  leadId = (await team.addLead(values)).id;
  task = await addTask(team.data, team.admin);
  const note = { leadId, type: 'note', summary: 'First' };
  activityId = (await team.change(team.admin, 'logActivity', note)).activity.id;
  [phone, tablet] = await twoOfflinePhones(team.admin);
});

const readLead = () => team.readLead(leadId);
const readTask = () => readOne(team.data.tasks.doc(task.id));
const onLead = (op, payload) => ({ op, payload: { leadId, ...payload } });
const onTask = (op, payload) => ({ op, payload: { taskId: task.id, leadId: null, ...payload } });
const edit = (device, wanted) =>
  make(device, onLead('editLead', editBetween(device.lead(leadId), wanted)));
const memberIds = () => [team.admin.id, team.agent.id, team.otherAgent.id];
const alertKindsOf = async ({ id }) =>
  (await readAll(team.data.notificationsOf(id))).map(({ kind }) => kind).sort();

/** `values` begins with the one that the field has. */
const FIELDS = {
  'a lead’s city': {
    values: () => ['Pune', 'Nashik', 'Thane'],
    change: (from, to) => onLead('editLead', { before: { city: from }, after: { city: to } }),
    read: async () => (await readLead()).city,
  },
  'a custom value': {
    values: () => ['Term', 'Child', null],
    change: (from, to) =>
      onLead('editLead', { before: { custom: { plan: from } }, after: { custom: { plan: to } } }),
    read: async () => (await readLead()).custom.plan ?? null,
  },
  'a lead’s owner': {
    values: memberIds,
    change: (fromOwnerId, toOwnerId) => onLead('reassignLead', { fromOwnerId, toOwnerId }),
    read: async () => (await readLead()).ownerId,
  },
  'a won date': {
    values: () => [WON_AT, WON_AT - DAY, WON_AT + DAY],
    change: (fromWonAt, wonAt) => onLead('correctWonDate', { fromWonAt, wonAt, summary: 'June' }),
    read: async () => (await readLead()).wonAt,
  },
  'a renewal’s mark': {
    values: () => [null, '2026-04-03', '2027-04-03'],
    change: (_, day) => onLead('markOccasion', { fieldId: 'renewal', day }),
    read: async () => (await readLead()).doneOccasions.renewal ?? null,
  },
  'a note’s text': {
    values: () => ['First', 'Second', 'Third'],
    change: (_, summary) => onLead('editActivity', { activityId, summary }),
    read: async () => (await readOne(team.data.activities.doc(activityId))).summary,
  },
  'a task’s title': {
    values: () => [task.title, 'Ring back', 'Visit the site'],
    change: (from, to) => onTask('editTask', { before: { title: from }, after: { title: to } }),
    read: async () => (await readTask()).title,
  },
  'a task’s assignee': {
    values: memberIds,
    change: (fromAssigneeId, toAssigneeId) =>
      onTask('reassignTask', { fromAssigneeId, toAssigneeId }),
    read: async () => (await readTask()).assigneeId,
  },
};

describe.each(Object.entries(FIELDS))('%s', (_, { values, change, read }) => {
  test('takes the later edit, which arrives second', async () => {
    const [first, older, later] = values();
    await make(tablet, change(first, older));
    await make(phone, change(first, later));

    await arriveInOrder(tablet, phone);

    expect(await read()).toBe(later);
    expect(notesOn(phone)).toMatchObject([{ mine: older, theirs: later }]);
  });

  test('keeps later edits that changed it and changed it back', async () => {
    const [first, older, passing] = values();
    await make(tablet, change(first, older));
    await make(phone, change(first, passing), change(passing, first));

    await arriveInOrder(phone, tablet);

    expect(await read()).toBe(first);
    expect(notesOn(tablet)).toMatchObject([{ mine: older, theirs: first }]);
  });
});

test('edits of different fields both apply, with no note', async () => {
  await edit(tablet, { area: 'Baner' });
  await edit(phone, { city: 'Thane' });

  await arriveInOrder(phone, tablet);

  expect(await readLead()).toMatchObject({ area: 'Baner', city: 'Thane' });
  expect(notesOn(tablet)).toEqual([]);
});

test('Retry does not put a refused edit over one that the member has made since', async () => {
  const giveTo = FIELDS['a lead’s owner'].change;
  const setActive = active => team.data.members.doc(team.agent.id).update({ active });
  await make(phone, giveTo(team.admin.id, team.agent.id));
  await setActive(false);
  await arriveInOrder(phone);
  await make(phone, giveTo(team.admin.id, team.otherAgent.id));
  await setActive(true);

  phone.session.retry(phone.refused()[0].id);
  await phone.synced();

  expect((await readLead()).ownerId).toBe(team.otherAgent.id);
});

test('Undo leaves the other phone’s edit when it is tapped after its own was sent', async () => {
  await edit(tablet, { city: 'Nashik' });
  const undo = await edit(phone, { city: 'Thane' });
  await arriveInOrder(tablet, phone);

  await undo();
  await phone.synced();

  expect((await readLead()).city).toBe('Nashik');
});

test.each([
  ['first', () => [tablet, phone]],
  ['second', () => [phone, tablet]],
])('Undo leaves the other phone’s edit, which arrives %s', async (_, order) => {
  await edit(tablet, { city: 'Nashik', custom: { plan: 'Child' } });
  const undo = await edit(phone, { city: 'Thane', custom: {} });
  await undo();

  await arriveInOrder(...order());

  expect(await readLead()).toMatchObject({ city: 'Nashik', custom: { plan: 'Child' } });
});

test('undoing a tick leaves the other phone’s tick', async () => {
  await make(tablet, changeToTick(task, true));
  const undo = await make(phone, changeToTick(task, true));
  await undo();

  await arriveInOrder(tablet, phone);

  expect((await readTask()).done).toBe(true);
});

test('a lead’s last owner hears of it, though the other phone gave it to someone else', async () => {
  const { change } = FIELDS['a lead’s owner'];
  await make(tablet, change(team.admin.id, team.agent.id));
  await make(phone, change(team.admin.id, team.otherAgent.id));

  await arriveInOrder(tablet, phone);

  expect(await alertKindsOf(team.otherAgent)).toEqual(['newLead']);
});

test('whoever the other phone gave a task to hears that it was withdrawn', async () => {
  const { change } = FIELDS['a task’s assignee'];
  await make(tablet, change(team.admin.id, team.agent.id));
  await make(phone, change(team.admin.id, team.otherAgent.id));

  await arriveInOrder(tablet, phone);

  expect(await alertKindsOf(team.agent)).toEqual(['taskAssigned', 'taskWithdrawn']);
});
