import { randomUUID } from 'node:crypto';
import { writeRecords } from '../../dev/sample/writeRecords';
import { newActivity } from '../../domain/model/timeline';
import { submitOp } from '../../domain/ops/calls';
import { readLeaderboard } from '../../domain/reports/calls';
import { presetRange } from '../../domain/reports/range';
import { listEntries, listTeamTasks, readTeamDay, readWork } from '../../domain/team/calls';
import { at } from '../support/samples';
import { callAs, createTeam, refusal } from '../support/server';
import { addTask } from '../tasks/addTask';

const BEFORE_MIDNIGHT = at('2026-03-10 23:59');
const AFTER_MIDNIGHT = at('2026-03-11 00:10');
const NOTHING = { calls: 0, answered: 0, meetings: 0, waiting: 0, overdue: 0 };

let team;

async function act(member, time, op, payload) {
  const sent = { id: randomUUID(), workspaceId: team.data.id, createdAt: at(time), op, payload };
  await callAs(member, submitOp, sent, { clock: () => at(time) });
  return sent.id;
}

const log = (member, time, lead, type, outcome = null) =>
  act(member, `2026-03-${time}`, 'logActivity', {
    leadId: lead.id,
    type,
    outcome,
    summary: 'Spoke',
  });

beforeAll(async () => {
  team = await createTeam();
  const { admin, manager, agent, otherAgent } = team;
  const morning = at('2026-03-10 09:00');
  const [kiran, met, answered, , , , , moved, managers, rohans] = await team.addLeads(
    [
      {},
      { name: 'Met', nextFollowUpAt: morning },
      { name: 'Answered', enquiredAt: morning },
      { name: 'Overdue and waiting', nextFollowUpAt: morning, enquiredAt: morning },
      { name: 'Due at midnight', nextFollowUpAt: at('2026-03-11 00:00') },
      { name: 'Waiting since yesterday', enquiredAt: at('2026-03-09 18:00') },
      { name: 'Deleted', nextFollowUpAt: morning, enquiredAt: morning, deletedAt: Date.now() },
      { name: 'Moved out' },
      { ownerId: manager.id },
      { ownerId: otherAgent.id, nextFollowUpAt: morning },
    ].map(values => ({ ownerId: agent.id, createdAt: at('2026-03-01 10:00'), ...values })),
  );

  await log(agent, '09 23:59', kiran, 'call', 'interested');
  await log(agent, '10 00:00', kiran, 'call', 'noAnswer');
  await log(agent, '10 10:00', met, 'call', 'callBack');
  await log(agent, '10 10:30', answered, 'whatsapp');
  await log(agent, '10 11:00', moved, 'call', 'interested');
  await log(agent, '10 12:00', kiran, 'call');
  await log(agent, '10 15:00', kiran, 'meeting', 'interested');
  await log(agent, '10 15:30', kiran, 'note');
  await log(agent, '11 00:00', kiran, 'call', 'notInterested');
  await log(manager, '10 16:00', managers, 'meeting');
  await log(manager, '10 16:30', kiran, 'call', 'wrongNumber');

  const activityId = await log(otherAgent, '10 17:00', rohans, 'call', 'interested');
  await act(otherAgent, '2026-03-10 17:01', 'removeActivity', { leadId: rohans.id, activityId });
  const owners = { fromOwnerId: agent.id, toOwnerId: otherAgent.id };
  await act(admin, '2026-03-10 18:00', 'reassignLead', { leadId: moved.id, ...owners });
});

function dayOf(caller, members, now) {
  const input = { memberIds: members.map(({ id }) => id), day: presetRange('today', now) };
  return callAs(caller, readTeamDay, input, { clock: () => now });
}

const spanOf = member => ({ memberId: member.id, range: presetRange('today', BEFORE_MIDNIGHT) });
const entriesOf = (caller, member, figure, after = null) =>
  callAs(caller, listEntries, { ...spanOf(member), figure, after });

describe('Team today', () => {
  test('a Manager gets his Agent’s figures, and his own call on her lead is his', async () => {
    expect(await dayOf(team.manager, [team.agent, team.manager], BEFORE_MIDNIGHT)).toMatchObject([
      { calls: 4, answered: 2, meetings: 1, waiting: 2, overdue: 1 },
      { ...NOTHING, calls: 1, meetings: 1 },
    ]);
  });

  test('after midnight the work is counted afresh, and what is undone carries over', async () => {
    expect(await dayOf(team.manager, [team.agent], AFTER_MIDNIGHT)).toMatchObject([
      { calls: 1, answered: 1, meetings: 0, waiting: 2, overdue: 2 },
    ]);
  });

  test('an Admin gets anyone’s, and a call that was undone leaves its follow-up overdue', async () => {
    expect(await dayOf(team.admin, [team.otherAgent, team.admin], BEFORE_MIDNIGHT)).toMatchObject([
      { ...NOTHING, overdue: 1 },
      NOTHING,
    ]);
  });

  test('a Manager is refused a member outside his team', async () => {
    await expect(dayOf(team.manager, [team.otherAgent], BEFORE_MIDNIGHT)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test('an Agent is refused', async () => {
    await expect(dayOf(team.agent, [team.agent], BEFORE_MIDNIGHT)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});

describe('a member’s work', () => {
  test('an Agent gets her own, in which a note is no contact', async () => {
    expect(await callAs(team.agent, readWork, spanOf(team.agent))).toEqual({
      calls: 4,
      answered: 2,
      meetings: 1,
      contacts: 6,
    });
  });

  test('the leaderboard counts the same contacts', async () => {
    const board = await callAs(team.manager, readLeaderboard, spanOf(team.agent).range);
    expect(board).toMatchObject([{ activities: 2 }, { name: 'Priya Nair', activities: 6 }]);
  });

  test('an Agent is refused a colleague’s', async () => {
    await expect(callAs(team.otherAgent, readWork, spanOf(team.agent))).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});

describe('the entries behind a figure', () => {
  test('an Admin gets them all, newest first', async () => {
    const entries = await entriesOf(team.admin, team.agent, 'answered');
    expect(entries.map(entry => entry.details.leadName)).toEqual(['Moved out', 'Met']);
  });

  test.each(['manager', 'agent'])(
    'one on a lead that has left tells the %s nothing of it',
    async role => {
      const [moved] = await entriesOf(team[role], team.agent, 'answered');
      expect(moved).toEqual({
        id: expect.any(String),
        type: 'call',
        at: at('2026-03-10 11:00'),
        details: null,
      });
    },
  );

  test('a Manager is refused those of a member outside his team', async () => {
    await expect(entriesOf(team.manager, team.otherAgent, 'calls')).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test('pages miss and repeat none, even of entries logged in one instant', async () => {
    const sana = await team.addMember('Sana Qureshi');
    const call = { leadId: 'gone', type: 'call', byMemberId: sana.id, at: BEFORE_MIDNIGHT };
    const calls = Array.from({ length: 130 }, () => newActivity({ ...call, id: randomUUID() }));
    await writeRecords(team.data.activities, calls);

    const first = await entriesOf(sana, sana, 'calls');
    const second = await entriesOf(sana, sana, 'calls', first.at(-1));

    const idsOf = entries => entries.map(entry => entry.id).sort();
    expect(idsOf([...first, ...second])).toEqual(idsOf(calls));
  });
});

describe('the team’s tasks', () => {
  const tasksOf = (caller, member) => callAs(caller, listTeamTasks, { memberIds: [member.id] });

  test('a Manager gets his Agent’s open tasks, but none on a deleted lead', async () => {
    const deleted = await team.addLead({ ownerId: team.agent.id, deletedAt: Date.now() });
    await addTask(team.data, team.agent, { title: 'Open' });
    await addTask(team.data, team.agent, { done: true, doneAt: Date.now() });
    await addTask(team.data, team.agent, { leadId: deleted.id });

    expect((await tasksOf(team.manager, team.agent)).tasks).toMatchObject([{ title: 'Open' }]);
  });

  test('a Manager is refused those of a member outside his team', async () => {
    await expect(tasksOf(team.manager, team.otherAgent)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});
