import { deleteSequence } from '../../domain/sequences/calls';
import { DAY } from '../../domain/time';
import { deleteTrigger } from '../../domain/triggers/calls';
import { deleteWebhook } from '../../domain/webhooks/calls';
import { pushesTo, webhooksTo } from '../../dev/standIns/client';
import { readAll } from '../../functions/src/core/records';
import { onStageChange } from '../../functions/src/triggers/onStageChange';
import { eventually } from '../support/eventually';
import { callAs, createTeam, refusal, services } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import {
  addSequence,
  addTrigger,
  addWebhook,
  alertsOf,
  emailStep,
  enrolmentOf,
  eventsOf,
  move,
} from './automation';

const TASK = { title: 'Book the demo', dueInDays: 2, recipient: 'owner' };

/** Its step is a year away, so no other test's run of the job sends it. */
const addSlowSequence = team => addSequence(team, [emailStep('Much later', 365)]);

async function withAgentsLead() {
  const team = await createTeam();
  const lead = await team.addLead({ ownerId: team.agent.id });
  return { team, lead, tasks: () => readAll(team.data.tasks) };
}

describe('a move into a trigger’s stage', () => {
  test('creates a task for the lead’s owner', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', TASK);
    await move(team, lead);

    const [task] = await tasks();
    expect(task).toMatchObject({ title: TASK.title, leadId: lead.id, assigneeId: team.agent.id });
    expect((task.dueAt - Date.now()) / DAY).toBeCloseTo(2, 1);
  });

  test('fills the placeholders of the task’s title', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', { ...TASK, title: 'Call {firstName} for {owner}' });
    await move(team, lead);

    expect(await tasks()).toMatchObject([{ title: 'Call Kiran for Priya Nair' }]);
  });

  test('raises the lead’s revision for its task', async () => {
    const { team, lead } = await withAgentsLead();
    await addTrigger(team, 'createTask', TASK);
    await move(team, lead);

    expect((await team.readLead(lead.id)).revision).toBe(lead.revision + 2);
  });

  test('notifies an Admin in place of a Manager that the owner does not have', async () => {
    const team = await createTeam();
    await addTrigger(team, 'notify', { recipient: 'manager' });
    await move(team, await team.addLead({ ownerId: team.otherAgent.id }));

    expect(await alertsOf(team, team.admin)).toEqual(['stageReached']);
  });

  test('fires nothing if a deleted stage forced it', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', TASK);
    const forced = team.data.workspace.collection('stageChanges').doc('forced');
    await forced.set({
      leadId: lead.id,
      fromStageId: 'gone',
      toStageId: 'demo',
      byMemberId: null,
      at: new Date(),
    });
    await onStageChange(services, await forced.get());

    expect(await tasks()).toEqual([]);
  });

  test('enrols the lead once, though two triggers name the sequence', async () => {
    const { team, lead } = await withAgentsLead();
    const { id: sequenceId } = await addSlowSequence(team);
    await addTrigger(team, 'enrolSequence', { sequenceId });
    await addTrigger(team, 'enrolSequence', { sequenceId });
    await move(team, lead);

    expect(await enrolmentOf(team, lead)).toMatchObject({ sequenceId, status: 'active' });
    expect(await eventsOf(team, lead)).toEqual(['enrolled']);
  });

  test('notifies the owner’s Manager', async () => {
    const { team, lead } = await withAgentsLead();
    await addTrigger(team, 'notify', { recipient: 'manager' });
    await move(team, lead);

    await eventually(async () =>
      expect(await pushesTo(team.manager.id)).toContainEqual(
        expect.objectContaining({ title: 'Kiran Rao reached Demo' }),
      ),
    );
  });

  test('fires once, even if it is heard of again after its task was deleted', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', TASK);
    const { hearAgain } = await move(team, lead);
    await team.data.tasks.doc((await tasks())[0].id).delete();
    await hearAgain();

    expect(await tasks()).toEqual([]);
  });

  test('fires for each such move that was made offline', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', TASK);
    const phone = await syncedPhone(team.agent);
    phone.goOffline();
    for (const toStageId of ['demo', 'contact', 'demo', 'negotiation']) {
      await phone.save('moveLead', {
        leadId: lead.id,
        fromStageId: phone.lead(lead.id).stageId,
        toStageId,
      });
    }
    phone.goOnline();
    await phone.synced();

    await eventually(async () => expect(await tasks()).toHaveLength(2));
  });

  test('does not fire a trigger that was made after it', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    const { hearAgain } = await move(team, lead);
    await addTrigger(team, 'createTask', TASK);
    await hearAgain();

    expect(await tasks()).toEqual([]);
  });

  test('does not fire a trigger that was deleted', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    const { id: triggerId } = await addTrigger(team, 'createTask', TASK);
    await callAs(team.admin, deleteTrigger, { triggerId });
    await move(team, lead);

    expect(await tasks()).toEqual([]);
  });

  test('passes over a sequence and a webhook that have gone, and fires the rest', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    const { id: sequenceId } = await addSlowSequence(team);
    const { id: webhookId, url } = await addWebhook(team);
    await addTrigger(team, 'enrolSequence', { sequenceId });
    await addTrigger(team, 'webhook', { webhookId });
    await addTrigger(team, 'createTask', TASK);
    await callAs(team.admin, deleteSequence, { sequenceId });
    await callAs(team.admin, deleteWebhook, { webhookId });
    await move(team, lead);

    expect(await tasks()).toHaveLength(1);
    expect(await enrolmentOf(team, lead)).toBeUndefined();
    expect(await webhooksTo(url)).toEqual([]);
  });

  test('gives the owner the task of a member who has gone', async () => {
    const { team, lead, tasks } = await withAgentsLead();
    await addTrigger(team, 'createTask', { ...TASK, recipient: team.manager.id });
    await team.data.members.doc(team.manager.id).update({ active: false });
    await move(team, lead);

    expect(await tasks()).toMatchObject([{ assigneeId: team.agent.id }]);
  });

  test('does not alert an owner who has been deactivated', async () => {
    const { team, lead } = await withAgentsLead();
    await addTrigger(team, 'notify', { recipient: 'owner' });
    await team.data.members.doc(team.agent.id).update({ active: false });
    await move(team, lead);

    expect(await alertsOf(team, team.agent)).toEqual([]);
  });

  test('names the lead to nobody who may not see it', async () => {
    const { team, lead } = await withAgentsLead();
    await addTrigger(team, 'notify', { recipient: team.otherAgent.id });
    await move(team, lead);

    expect(await alertsOf(team, team.otherAgent)).toEqual([]);
    expect(await alertsOf(team, team.agent)).toEqual(['stageReached']);
  });
});

describe('saving a trigger', () => {
  test('is for Admins alone, and so is deleting one', async () => {
    const { manager } = await createTeam();

    await expect(addTrigger({ admin: manager }, 'createTask', TASK)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
    await expect(callAs(manager, deleteTrigger, { triggerId: 'any' })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test.each([
    ['stageGone', 'createTask', TASK, 'none'],
    ['closedStage', 'enrolSequence', { sequenceId: 'any' }, 'won'],
    ['sequenceGone', 'enrolSequence', { sequenceId: 'none' }, 'demo'],
    ['webhookGone', 'webhook', { webhookId: 'none' }, 'demo'],
    ['memberGone', 'notify', { recipient: 'nobody' }, 'demo'],
    ['unknownPlaceholder', 'createTask', { ...TASK, title: 'Call {nmae}' }, 'demo'],
    ['badInput', 'createTask', { ...TASK, title: ' ' }, 'demo'],
  ])('is refused with %s', async (code, action, params, stageId) => {
    await expect(addTrigger(await createTeam(), action, params, stageId)).rejects.toMatchObject(
      refusal(code),
    );
  });
});
