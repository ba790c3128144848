import { randomUUID } from 'node:crypto';
import { WriteBatch } from 'firebase-admin/firestore';
import { readAccount } from '../../domain/account/calls';
import { deactivateMember, leaveWorkspace } from '../../domain/members/calls';
import { formerPositionOf, isHandoverUnfinished } from '../../domain/members/roster';
import { DAY } from '../../domain/time';
import { readAll, readOne } from '../../functions/src/core/records';
import { eventually } from '../support/eventually';
import { callAs, createTeam, refusal } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { invite, memberIn } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const deactivate = (member, ...heirs) =>
  callAs(team.admin, deactivateMember, { memberId: member.id, heirIds: heirs.map(({ id }) => id) });
const giveLeads = count => team.addLeads(Array(count).fill({ ownerId: team.agent.id }));
const leadsOf = member => readAll(team.data.leads.where('ownerId', '==', member.id));
const alertsOf = member => readAll(team.data.notificationsOf(member.id));

async function giveTask(values = {}) {
  const task = team.data.tasks.doc(randomUUID());
  await task.set({
    leadId: null,
    title: 'Send the brochure',
    assigneeId: team.agent.id,
    createdById: team.admin.id,
    dueAt: Date.now() + DAY,
    done: false,
    doneAt: null,
    ...values,
  });
  return task;
}

test('leads are shared evenly among the heirs', async () => {
  await giveLeads(6);

  await deactivate(team.agent, team.manager, team.otherAgent);

  expect(await leadsOf(team.manager)).toHaveLength(3);
  expect(await leadsOf(team.otherAgent)).toHaveLength(3);
});

test('open leads are shared evenly, whatever won ones lie between them', async () => {
  const stageIds = ['contact', 'won', 'contact', 'won'];
  await team.addLeads(
    stageIds.map((stageId, id) => ({ id: `${id}`, stageId, ownerId: team.agent.id })),
  );

  await deactivate(team.agent, team.manager, team.otherAgent);

  expect((await leadsOf(team.manager)).map(lead => lead.stageId).sort()).toEqual([
    'contact',
    'won',
  ]);
});

test('a handover is on the lead’s timeline', async () => {
  const [lead] = await giveLeads(1);

  await deactivate(team.agent, team.otherAgent);

  expect(await team.activitiesOf(lead.id)).toMatchObject([
    { event: 'reassigned', summary: 'Rohan Shetty' },
  ]);
});

test('a former member is invited again under their name and their manager', async () => {
  await deactivate(team.agent, team.otherAgent);
  const position = formerPositionOf(await memberIn(team, team.agent), [team.manager]);

  await invite(team.admin, [team.agent.email], position);

  expect(position.managerId).toBe(team.manager.id);
  expect((await callAs(team.agent, readAccount, {})).invitations).toMatchObject([
    { formerName: 'Priya Nair' },
  ]);
});

test('a deleted lead is handed over too, and keeps the time of its deletion', async () => {
  const deletedAt = Date.now() - DAY;
  await team.addLead({ ownerId: team.agent.id, deletedAt });

  await deactivate(team.agent, team.otherAgent);

  expect(await leadsOf(team.otherAgent)).toMatchObject([{ deletedAt }]);
});

test('each heir is alerted once, with the count of the leads that they can see', async () => {
  await giveLeads(4);
  await team.addLead({ ownerId: team.agent.id, deletedAt: Date.now() });

  await deactivate(team.agent, team.manager, team.otherAgent);

  const alert = { kind: 'leadsAssigned', params: { count: 2 } };
  expect(await alertsOf(team.manager)).toMatchObject([alert]);
  expect(await alertsOf(team.otherAgent)).toMatchObject([alert]);
});

test('an open task goes with its lead', async () => {
  const leads = await giveLeads(4);
  const tasks = await Promise.all(leads.map(lead => giveTask({ leadId: lead.id })));

  await deactivate(team.agent, team.manager, team.otherAgent);

  for (const task of await Promise.all(tasks.map(readOne)))
    expect(task.assigneeId).toBe((await team.readLead(task.leadId)).ownerId);
});

test('a task about no lead goes to an heir, who is told', async () => {
  const task = await giveTask();

  await deactivate(team.agent, team.otherAgent);

  expect(await readOne(task)).toMatchObject({ assigneeId: team.otherAgent.id });
  expect(await alertsOf(team.otherAgent)).toMatchObject([{ kind: 'taskAssigned' }]);
});

test('a task about a colleague’s lead goes to that colleague, who is told', async () => {
  const lead = await team.addLead({ ownerId: team.manager.id });
  await giveTask({ leadId: lead.id });

  await deactivate(team.agent, team.otherAgent);

  expect(await alertsOf(team.manager)).toMatchObject([{ kind: 'taskAssigned' }]);
});

test('a finished task stays with whoever did it', async () => {
  const task = await giveTask({ done: true, doneAt: Date.now() });

  await deactivate(team.agent, team.otherAgent);

  expect(await readOne(task)).toMatchObject({ assigneeId: team.agent.id });
});

test('the member is taken out of assignment rules', async () => {
  const rule = team.data.rules.doc('pune');
  const assigneeIds = [team.agent.id, team.otherAgent.id];
  await rule.set({ order: 0, field: 'city', value: 'Pune', assigneeIds, roundRobinIndex: 0 });

  await deactivate(team.agent, team.admin);

  expect((await readOne(rule)).assigneeIds).toEqual([team.otherAgent.id]);
});

test('the member is taken out of their Manager’s team', async () => {
  await deactivate(team.agent, team.admin);

  expect((await memberIn(team, team.manager)).teamIds).toEqual([]);
});

test('a deactivated Manager’s Agents have no manager', async () => {
  await deactivate(team.manager, team.admin);

  expect(await memberIn(team, team.agent)).toMatchObject({ managerId: null });
});

test.each(['secrets', 'integrations'])('only the member’s own %s are deleted', async name => {
  const collection = team.data.workspace.collection(name);
  await collection.doc('theirs').set({ memberId: team.agent.id });
  await collection.doc('other').set({ memberId: team.manager.id });

  await deactivate(team.agent, team.admin);

  expect((await collection.listDocuments()).map(({ id }) => id)).toEqual(['other']);
});

test('the member’s phone wipes its copy', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await giveLeads(1);
  const phone = await syncedPhone(team.agent);

  await deactivate(team.agent, team.admin);

  await eventually(() => expect(phone.state().account.isOutside).toBe(true));
  expect(phone.leads()).toEqual([]);
});

test('each lead leaves a departure, for phones that still hold it', async () => {
  const [lead] = await giveLeads(1);

  await deactivate(team.agent, team.otherAgent);

  expect(await readAll(team.data.departures)).toMatchObject([
    { leadId: lead.id, ownerId: team.agent.id, revision: (await team.readLead(lead.id)).revision },
  ]);
});

test('work cannot be handed to the member themselves', async () => {
  await expect(deactivate(team.agent, team.agent)).rejects.toMatchObject(refusal('memberGone'));
});

test('naming a former member as heir is refused, and changes nothing', async () => {
  await deactivate(team.otherAgent, team.admin);

  await expect(deactivate(team.agent, team.otherAgent)).rejects.toMatchObject(
    refusal('memberGone'),
  );
  expect(await memberIn(team, team.agent)).toMatchObject({ active: true });
});

describe('a handover that was cut off halfway', () => {
  /** Lets the first batches commit, and fails the next one once they have. */
  function cutOffAfter(count) {
    const { commit } = WriteBatch.prototype;
    const commits = [];
    return jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
      if (commits.length === count) {
        await Promise.all(commits);
        throw new Error('Cut off');
      }
      commits.push(commit.call(this));
      return commits.at(-1);
    });
  }

  beforeEach(async () => {
    await giveLeads(300);
    // The commits store the farewell, schedule the sweep, edit the rules, and move 250 leads.
    const cutOff = cutOffAfter(4);
    await Promise.allSettled([deactivate(team.agent, team.otherAgent)]);
    cutOff.mockRestore();
  });

  test('has ended the member’s access, and is marked as unfinished', async () => {
    const member = await memberIn(team, team.agent);

    expect(await leadsOf(team.agent)).toHaveLength(50);
    expect([member.active, isHandoverUnfinished(member)]).toEqual([false, true]);
  });

  test('moves the rest when it is run again', async () => {
    await deactivate(team.agent, team.otherAgent);

    expect(await leadsOf(team.otherAgent)).toHaveLength(300);
    expect(isHandoverUnfinished(await memberIn(team, team.agent))).toBe(false);
  });

  test('alerts its heir once, of all their leads, however often it is run', async () => {
    await deactivate(team.agent, team.otherAgent);
    await deactivate(team.agent, team.otherAgent);

    expect(await alertsOf(team.otherAgent)).toMatchObject([{ params: { count: 300 } }]);
  });

  test('alerts the first heir too, when another takes the rest', async () => {
    await deactivate(team.agent, team.manager);

    expect(await alertsOf(team.otherAgent)).toMatchObject([{ params: { count: 250 } }]);
    expect(await alertsOf(team.manager)).toMatchObject([{ params: { count: 50 } }]);
  });
});

test('an Agent who leaves hands their leads to their Manager', async () => {
  await giveLeads(1);

  await callAs(team.agent, leaveWorkspace, {});

  expect(await leadsOf(team.manager)).toHaveLength(1);
});

test('a member with no manager who leaves hands their leads to an Admin', async () => {
  await team.addLead({ ownerId: team.otherAgent.id });

  await callAs(team.otherAgent, leaveWorkspace, {});

  expect(await leadsOf(team.admin)).toHaveLength(1);
});
