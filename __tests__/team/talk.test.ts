import { randomUUID } from 'node:crypto';
import { submitOp } from '../../domain/ops/calls';
import { at } from '../support/samples';
import { callAs, createTeam } from '../support/server';
import { inboxOf } from './inboxOf';

let team, lead;
beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id });
});

const titlesOf = async member => (await inboxOf(team, member)).map(alert => alert.title);

describe('notes', () => {
  const noteOf = (mentioned = []) => ({
    leadId: lead.id,
    type: 'note',
    summary: 'Offer 2% off',
    mentionIds: mentioned.map(member => member.id),
  });
  const write = (author, mentioned) => team.change(author, 'logActivity', noteOf(mentioned));

  test('a note by someone else alerts the owner', async () => {
    await write(team.manager);
    expect(await inboxOf(team, team.agent)).toMatchObject([
      { title: 'Manoj Verma wrote about Kiran Rao', body: 'Offer 2% off', leadId: lead.id },
    ]);
  });

  test('a colleague’s call alerts the owner once it is given a remark, and not at each edit', async () => {
    const call = { leadId: lead.id, type: 'call' };
    const { activity } = await team.change(team.manager, 'logActivity', call);
    for (const summary of ['Wants a loan', 'Wants a home loan'])
      await team.change(team.manager, 'editActivity', {
        leadId: lead.id,
        activityId: activity.id,
        summary,
      });
    expect(await inboxOf(team, team.agent)).toMatchObject([{ body: 'Wants a loan' }]);
  });

  test('the owner’s own note alerts nobody', async () => {
    await write(team.agent);
    expect(await Promise.all([team.agent, team.manager].map(titlesOf))).toEqual([[], []]);
  });

  test('a mention alerts that member', async () => {
    await write(team.agent, [team.manager]);
    expect(await titlesOf(team.manager)).toEqual(['Priya Nair mentioned you on Kiran Rao']);
  });

  test('an owner who is mentioned is alerted once', async () => {
    await write(team.manager, [team.agent]);
    expect(await titlesOf(team.agent)).toEqual(['Manoj Verma mentioned you on Kiran Rao']);
  });

  test('a mention tells nothing to a member who may not see the lead', async () => {
    await write(team.agent, [team.otherAgent]);
    expect(await titlesOf(team.otherAgent)).toEqual([]);
  });

  test('a note that is sent twice alerts once', async () => {
    const op = { id: randomUUID(), workspaceId: team.data.id, createdAt: Date.now() };
    const send = () =>
      callAs(team.manager, submitOp, { ...op, op: 'logActivity', payload: noteOf() });
    await send();
    await send();
    expect(await titlesOf(team.agent)).toHaveLength(1);
  });

  test('a note that is removed takes its alerts with it', async () => {
    const { activity } = await write(team.manager, [team.admin]);
    await team.change(team.manager, 'removeActivity', { leadId: lead.id, activityId: activity.id });
    expect(await Promise.all([team.agent, team.admin].map(titlesOf))).toEqual([[], []]);
  });
});

describe('tasks', () => {
  const dueAt = at('2030-04-03 15:00');
  const onTask = (member, op, payload) =>
    team.change(member, op, { taskId: 'kyc', leadId: lead.id, ...payload });
  const give = (giver, { id }) =>
    onTask(giver, 'createTask', { title: 'Collect KYC', dueAt, assigneeId: id });
  const tick = (member, done) =>
    onTask(member, 'editTask', { before: { done: !done }, after: { done } });

  test('a task’s alert names the lead, the giver and the time', async () => {
    await give(team.manager, team.agent);
    expect(await inboxOf(team, team.agent)).toMatchObject([
      { title: 'New task from Manoj Verma', body: 'Collect KYC · Kiran Rao · 3 Apr 2030, 3:00 pm' },
    ]);
  });

  test('it does not name a lead that the assignee may not see', async () => {
    await give(team.admin, team.otherAgent);
    expect(await inboxOf(team, team.otherAgent)).toMatchObject([
      { body: 'Collect KYC · 3 Apr 2030, 3:00 pm' },
    ]);
  });

  test('changing a task alerts its assignee', async () => {
    await give(team.manager, team.agent);
    await onTask(team.manager, 'editTask', {
      before: { dueAt },
      after: { dueAt: at('2030-04-04 10:00') },
    });
    expect((await inboxOf(team, team.agent)).at(-1)).toMatchObject({
      title: 'Manoj Verma changed your task',
      body: 'Collect KYC · Kiran Rao · 4 Apr 2030, 10:00 am',
    });
  });

  test('a change that lost to a newer one alerts nobody', async () => {
    await give(team.manager, team.agent);
    await onTask(team.manager, 'editTask', { before: { title: 'Stale' }, after: { title: 'New' } });
    expect(await titlesOf(team.agent)).toEqual(['New task from Manoj Verma']);
  });

  test('finishing a task alerts its giver', async () => {
    await give(team.manager, team.agent);
    await tick(team.agent, true);
    expect(await titlesOf(team.manager)).toEqual(['Priya Nair finished a task']);
  });

  test('a tick that is undone takes its alert with it', async () => {
    await give(team.manager, team.agent);
    await tick(team.agent, true);
    await tick(team.agent, false);
    expect(await titlesOf(team.manager)).toEqual([]);
  });

  test('passing a task on tells who lost it and who got it', async () => {
    await give(team.manager, team.agent);
    await onTask(team.admin, 'reassignTask', {
      fromAssigneeId: team.agent.id,
      toAssigneeId: team.manager.id,
    });
    expect(await titlesOf(team.agent)).toContain('Asha Deshpande took a task off your list');
    expect(await titlesOf(team.manager)).toEqual(['New task from Asha Deshpande']);
  });

  test('deleting a task tells its assignee', async () => {
    await give(team.manager, team.agent);
    await onTask(team.manager, 'deleteTask');
    expect(await titlesOf(team.agent)).toContain('Manoj Verma took a task off your list');
  });
});
