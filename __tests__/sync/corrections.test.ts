import { DAY } from '../../domain/time';
import { readAll, readOne } from '../../functions/src/core/records';
import { selectOpenTasks } from '../../src/store/selectors/timeline';
import { eventually } from '../support/eventually';
import { createTeam, refusal } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

const WON_AT = Date.now() - 40 * DAY;

let team, lead;

beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id, status: 'hot', nextFollowUpAt: 9000 });
});

const change = (member, op, payload) => team.change(member, op, { leadId: lead.id, ...payload });
const giveTask = giver =>
  change(giver, 'createTask', {
    taskId: 'task',
    title: 'Ring',
    dueAt: 1,
    assigneeId: team.agent.id,
  });
const readTask = () => readOne(team.data.tasks.doc('task'));
const passOn = () => ({
  taskId: 'task',
  fromAssigneeId: team.agent.id,
  toAssigneeId: team.manager.id,
});

describe.each(['online', 'offline'])('%s', mode => {
  /** Does the work on that member's phone. Returns the lead as the phone showed it, and as the server then has it. */
  async function onPhoneOf(role, work) {
    const phone = await syncedPhone(team[role]);
    if (mode === 'offline') phone.goOffline();
    await work(async (op, payload) => {
      const id = await phone.save(op, { leadId: lead.id, ...payload });
      if (mode === 'online') await phone.synced();
      return id;
    });
    const shown = phone.lead(lead.id);
    phone.goOnline();
    await phone.synced();
    expect([...phone.refused(), ...phone.state().conflictNotes]).toEqual([]);
    return [shown, await team.readLead(lead.id)];
  }
  const both = values => [values, values];

  describe.each(['agent', 'manager', 'admin'])('the %s', role => {
    test('undoes a move to Won', async () => {
      const leads = await onPhoneOf(role, async save => {
        const stageChangeId = await save('moveLead', { fromStageId: 'contact', toStageId: 'won' });
        await save('undoMove', { stageChangeId, toStageId: 'contact' });
      });

      expect(leads).toMatchObject(both({ stageId: 'contact', wonAt: null, nextFollowUpAt: 9000 }));
      expect(await readAll(team.data.stageChanges)).toEqual([]);
    });

    test('removes a call', async () => {
      const leads = await onPhoneOf(role, async save => {
        const activityId = await save('logActivity', { type: 'call', summary: 'Wrong lead' });
        await save('removeActivity', { activityId });
      });

      expect(leads).toMatchObject(both({ lastContactAt: null, lastRemark: null }));
      expect(await team.activitiesOf(lead.id)).toEqual([]);
    });

    test('ends a follow-up by setting the status Lost', async () => {
      const leads = await onPhoneOf(role, save =>
        save('editLead', { before: { status: 'hot' }, after: { status: 'lost' } }),
      );

      expect(leads).toMatchObject(both({ statusBeforeLost: 'hot', nextFollowUpAt: null }));
    });

    test('deletes a task that they gave', async () => {
      await giveTask(team[role]);

      await onPhoneOf(role, save => save('deleteTask', { taskId: 'task' }));

      expect(await readTask()).toBeUndefined();
    });
  });

  describe.each(['manager', 'admin'])('the %s', role => {
    test('corrects a won date, and the win stays the Agent’s', async () => {
      lead = await team.addLead({ ownerId: team.agent.id, stageId: 'won', wonAt: WON_AT });

      const leads = await onPhoneOf(role, save =>
        save('correctWonDate', { fromWonAt: WON_AT, wonAt: WON_AT - DAY, summary: 'A day before' }),
      );

      expect(leads).toMatchObject(both({ wonAt: WON_AT - DAY, wonById: team.agent.id }));
    });

    test('passes a task on', async () => {
      await giveTask(team[role]);

      await onPhoneOf(role, save => save('reassignTask', passOn()));

      expect(await readTask()).toMatchObject({ assigneeId: team.manager.id });
    });

    test('reassigns a lead, and its owner’s open task follows', async () => {
      await giveTask(team.agent);

      await onPhoneOf(role, save =>
        save('reassignLead', { fromOwnerId: team.agent.id, toOwnerId: team.manager.id }),
      );

      expect(await readTask()).toMatchObject({ assigneeId: team.manager.id });
    });
  });
});

describe('a move that was sent just before the signal went', () => {
  let phone;

  beforeEach(async () => {
    phone = await syncedPhone(team.agent);
    const move = { leadId: lead.id, fromStageId: 'contact', toStageId: 'lost' };
    const stageChangeId = await phone.save('moveLead', move);
    await phone.synced();
    phone.goOffline();
    await phone.save('undoMove', { leadId: lead.id, stageChangeId, toStageId: 'contact' });
  });

  test('is undone on screen at once', () => {
    expect(phone.lead(lead.id)).toMatchObject({ stageId: 'contact', status: 'hot' });
  });

  test('is still undone after a restart, before any history has been read', async () => {
    await phone.restart();

    expect(phone.lead(lead.id)).toMatchObject({ stageId: 'contact', status: 'hot' });
  });
});

test('a task that followed its lead leaves its former assignee’s phone', async () => {
  await giveTask(team.agent);
  const phone = await syncedPhone(team.agent);
  await eventually(() => expect(selectOpenTasks(phone.state())).toHaveLength(1));

  await change(team.admin, 'reassignLead', {
    fromOwnerId: team.agent.id,
    toOwnerId: team.otherAgent.id,
  });

  await eventually(() => expect(selectOpenTasks(phone.state())).toEqual([]));
});

test('passing on a task that was ticked meanwhile keeps the tick, with a note', async () => {
  await giveTask(team.manager);
  await change(team.agent, 'editTask', {
    taskId: 'task',
    before: { done: false },
    after: { done: true },
  });

  const { conflicts } = await change(team.manager, 'reassignTask', passOn());

  expect(conflicts).toEqual([{ field: 'done', mine: false, theirs: true }]);
  expect(await readTask()).toMatchObject({ done: true, assigneeId: team.agent.id });
});

test.each([
  ['agent', 'manager'],
  ['manager', 'admin'],
  ['otherAgent', 'agent'],
])('the %s cannot delete a task that the %s gave', async (role, giver) => {
  await giveTask(team[giver]);

  await expect(change(team[role], 'deleteTask', { taskId: 'task' })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('an Agent cannot pass a task on', async () => {
  await giveTask(team.manager);

  await expect(change(team.agent, 'reassignTask', passOn())).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('an Agent cannot correct a won date', async () => {
  lead = await team.addLead({ ownerId: team.agent.id, stageId: 'won', wonAt: WON_AT });
  const correction = { fromWonAt: WON_AT, wonAt: Date.now(), summary: 'Today' };

  await expect(change(team.agent, 'correctWonDate', correction)).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});
