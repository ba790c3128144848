import { DAY, MINUTE } from '../../domain/time';
import { wipeUser } from '../../src/store/partsStorage';
import { selectQueue } from '../../src/store/selectors/pending';
import { eventually } from '../support/eventually';
import { createTeam } from '../support/server';
import { addTask } from '../tasks/addTask';
import { pocketPhone } from './PocketPhone';

async function agentWithLead(values = {}) {
  const team = await createTeam();
  const { id: leadId } = await team.addLead({ ownerId: team.agent.id, ...values });
  return {
    ...team,
    leadId,
    phone: await pocketPhone(team.agent),
    note: summary => ({ op: 'logActivity', payload: { leadId, type: 'note', summary } }),
    notesOnServer: async () => (await team.activitiesOf(leadId)).map(each => each.summary).sort(),
  };
}

test('queued work arrives once, with the app closed', async () => {
  const { phone, note, notesOnServer } = await agentWithLead();
  await phone.saveOffline(note('First'), note('Second'));

  await phone.wake();
  await phone.wake();

  expect(await notesOnServer()).toEqual(['First', 'Second']);
});

test('beside a live session, queued work and new work each arrive once', async () => {
  const { phone, note, notesOnServer } = await agentWithLead();
  await phone.saveOffline(note('Before'));

  await phone.whileOpen(async ({ save, store }) => {
    await Promise.all([phone.runTask(), save(note('During'))]);
    await save(note('Later'));
    await eventually(() => expect(selectQueue(store.getState())).toEqual([]));
  });

  expect(await notesOnServer()).toEqual(['Before', 'During', 'Later']);
});

test('beside a live session, the task opens no second store', async () => {
  const { phone, agent } = await agentWithLead();
  const getMany = jest.spyOn(phone.storage, 'getMany');

  await phone.whileOpen(() => phone.runTask());

  const keysRead = getMany.mock.calls.flat(2);
  expect(keysRead.filter(key => key === `user/${agent.id}/account`)).toHaveLength(1);
});

test('a run that is cut short as it starts leaves the work for the next', async () => {
  const { phone, note, notesOnServer } = await agentWithLead();
  await phone.saveOffline(note('First'), note('Second'));
  const time = new AbortController();
  jest.spyOn(phone.reminders, 'setUp').mockImplementationOnce(async () => time.abort());

  await phone.wake(time.signal);
  await phone.wake();

  expect(await notesOnServer()).toEqual(['First', 'Second']);
});

test('a run that is cut short with work half sent loses and doubles nothing', async () => {
  const { phone, note, notesOnServer } = await agentWithLead();
  const texts = Array.from({ length: 60 }, (_, index) => `Note ${index}`).sort();
  await phone.saveOffline(...texts.map(note));
  const time = new AbortController();

  const run = phone.wake(time.signal);
  await eventually(async () => expect(await notesOnServer()).not.toEqual([]));
  time.abort();
  await run;
  await phone.wake();

  expect(await notesOnServer()).toEqual(texts);
});

test('a run that is killed after sending, and before storing, doubles nothing', async () => {
  const { phone, note, notesOnServer } = await agentWithLead();
  await phone.saveOffline(note('First'), note('Second'));
  const storedBefore = new Map(phone.storage.values);

  await phone.wake();
  phone.storage.values = storedBefore;
  await phone.wake();

  expect(await notesOnServer()).toEqual(['First', 'Second']);
  expect(await phone.whileOpen(({ store }) => selectQueue(store.getState()))).toEqual([]);
});

test('signing out during a run leaves nothing behind', async () => {
  const { phone, agent } = await agentWithLead();

  await phone.whileOpen(async session => {
    const setUp = jest.spyOn(phone.reminders, 'setUp');
    const run = phone.runTask();
    await eventually(() => expect(setUp).toHaveBeenCalled());
    await session.close();
    await wipeUser(phone.storage, agent.id);
    await run;
  });

  expect(phone.storedText()).not.toContain('Kiran Rao');
});

test('a colleague’s note reaches the closed app', async () => {
  const { phone, change, manager, note } = await agentWithLead();
  await change(manager, 'logActivity', note('Do not call before 6 pm').payload);

  await phone.wake();

  expect(phone.storedText()).toContain('"summary":"Do not call before 6 pm"');
});

test('a visit booked by the Manager is reminded of, with its kind and place', async () => {
  const { data, agent, leadId, phone } = await agentWithLead();
  const visit = { leadId, kind: 'visit', title: 'Show the 2 BHK', place: 'Baner site office' };
  const { dueAt } = await addTask(data, agent, visit);

  await phone.wake();

  expect(phone.scheduled()).toMatchObject([
    { at: dueAt, title: 'Show the 2 BHK', body: 'Visit now · Kiran Rao · Baner site office' },
  ]);
});

test('offline, the task still sets the reminders again', async () => {
  const { phone } = await agentWithLead({ nextFollowUpAt: Date.now() + DAY });
  await phone.reminders.cancelAll();
  phone.goOffline();

  await phone.wake();

  expect(phone.scheduled()).toMatchObject([{ title: 'Follow up with Kiran Rao' }]);
});

describe('a snoozed reminder', () => {
  afterEach(() => jest.restoreAllMocks());

  async function snoozedFollowUp() {
    const dueAt = Date.now() + 2 * MINUTE;
    const { phone, leadId } = await agentWithLead({ nextFollowUpAt: dueAt });
    phone.goOffline();
    jest.spyOn(Date, 'now').mockReturnValue(dueAt + 1);
    await phone.reminders.showDue();
    await phone.reminders.press(phone.reminders.shown[0], 'Snooze 15 min');
    return { phone, leadId };
  }

  test('outlasts a run of the task', async () => {
    const { phone } = await snoozedFollowUp();

    await phone.wake();

    expect(phone.scheduled()).toMatchObject([{ at: Date.now() + 15 * MINUTE }]);
  });

  test('ends when the call is logged', async () => {
    const { phone, leadId } = await snoozedFollowUp();
    await phone.whileOpen(({ save }) =>
      save({ op: 'logActivity', payload: { leadId, type: 'call' } }),
    );

    await phone.wake();

    expect(phone.scheduled()).toEqual([]);
  });
});
