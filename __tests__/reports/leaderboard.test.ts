import { randomUUID } from 'node:crypto';
import { writeRecords } from '../../dev/sample/writeRecords';
import { deactivateMember } from '../../domain/members/calls';
import { UNDATED } from '../../domain/model/lead';
import { newActivity } from '../../domain/model/timeline';
import { listMovedWins, readLeaderboard } from '../../domain/reports/calls';
import { callAs, createTeam, refusal } from '../support/server';

const MARCH = { from: Date.UTC(2026, 2, 1), until: Date.UTC(2026, 3, 1) };

let team;
beforeEach(async () => {
  team = await createTeam();
});

const boardFor = member => callAs(member, readLeaderboard, MARCH);
const namesFor = async member => (await boardFor(member)).map(row => row.name);
const win = (owner, values) => ({
  ownerId: owner.id,
  stageId: 'won',
  wonAt: MARCH.from,
  ...values,
});

test('an Admin sees everyone, ranked by deals won and then by their value', async () => {
  await team.addLeads([
    win(team.otherAgent, { dealValue: 10 }),
    win(team.otherAgent, { dealValue: null }),
    win(team.agent, { dealValue: 900 }),
    win(team.manager, { dealValue: 500 }),
  ]);
  expect(await boardFor(team.admin)).toMatchObject([
    { rank: 1, name: 'Rohan Shetty', won: 2, wonValue: 10 },
    { rank: 2, name: 'Priya Nair', won: 1, wonValue: 900 },
    { rank: 3, name: 'Manoj Verma', won: 1, wonValue: 500 },
    { rank: 4, name: 'Asha Deshpande', won: 0, wonValue: 0 },
  ]);
});

test('deals that are deleted, or were won outside the range, do not count', async () => {
  await team.addLeads([
    win(team.agent, { deletedAt: Date.now() }),
    win(team.agent, { wonAt: MARCH.from - 1 }),
    win(team.agent, { wonAt: MARCH.until }),
  ]);
  expect((await boardFor(team.admin)).map(row => row.won)).toEqual([0, 0, 0, 0]);
});

test('a member’s activities are their contacts in the range, not notes or automatic entries', async () => {
  const entries = [
    { type: 'call' },
    { type: 'email', event: 'messageSent' },
    { type: 'note' },
    { type: 'note', event: 'imported' },
    { type: 'call', at: MARCH.until },
    { type: 'system', event: 'reassigned' },
  ];
  const hers = { leadId: 'kiran', byMemberId: team.agent.id, at: MARCH.from };
  await writeRecords(
    team.data.activities,
    entries.map(entry => newActivity({ id: randomUUID(), ...hers, ...entry })),
  );
  expect(await boardFor(team.manager)).toMatchObject([
    { name: 'Manoj Verma', activities: 0 },
    { name: 'Priya Nair', activities: 2 },
  ]);
});

test('a Manager sees only their own team', async () => {
  await team.addLead(win(team.otherAgent));
  expect(await namesFor(team.manager)).toEqual(['Manoj Verma', 'Priya Nair']);
});

test('a Manager with 40 Agents sees them all', async () => {
  const agents = Array.from({ length: 40 }, (_, n) => ({ ...team.agent, id: `agent-${n}` }));
  await writeRecords(team.data.members, agents);
  await team.data.members.doc(team.manager.id).update({ teamIds: agents.map(agent => agent.id) });
  await team.addLeads(agents.map(agent => win(agent)));
  expect((await boardFor(team.manager)).filter(row => row.won === 1)).toHaveLength(40);
});

test('a member who has left, with nothing in the range, is not listed', async () => {
  await team.data.members.doc(team.agent.id).update({ active: false });
  expect(await namesFor(team.admin)).not.toContain('Priya Nair');
});

test('an Agent is refused', async () => {
  await expect(boardFor(team.agent)).rejects.toMatchObject(refusal('notAllowed'));
});

test('a range that ends before it starts is refused', async () => {
  const backwards = { from: MARCH.until, until: MARCH.from };
  await expect(callAs(team.admin, readLeaderboard, backwards)).rejects.toMatchObject(
    refusal('badInput'),
  );
});

test('an undated win falls in no range, however early it starts', async () => {
  await team.addLead(win(team.agent, { wonAt: UNDATED }));
  const board = await callAs(team.manager, readLeaderboard, { from: 0, until: MARCH.until });
  expect(board.map(row => row.won)).toEqual([0, 0]);
});

test('a win stays on its Manager’s board after its winner has left', async () => {
  await team.addLead(win(team.agent));
  await callAs(team.admin, deactivateMember, { memberId: team.agent.id, heirIds: [team.admin.id] });
  expect((await boardFor(team.manager))[0]).toMatchObject({ name: 'Priya Nair', won: 1 });
});

describe('a won deal that is given to someone outside the team', () => {
  const movedWins = (caller, winner) =>
    callAs(caller, listMovedWins, { winnerIds: [winner.id], range: MARCH });

  beforeEach(async () => {
    const [moved] = await team.addLeads([win(team.agent, { dealValue: 900 }), win(team.agent)]);
    const owners = { fromOwnerId: team.agent.id, toOwnerId: team.otherAgent.id };
    await team.change(team.admin, 'reassignLead', { leadId: moved.id, ...owners });
  });

  test('stays with its winner on the leaderboard', async () => {
    const winners = (await boardFor(team.admin)).filter(row => row.won > 0);
    expect(winners).toMatchObject([{ name: 'Priya Nair', won: 2 }]);
  });

  test('reaches its winner’s figures with nothing that names the lead', async () => {
    expect(await movedWins(team.agent, team.agent)).toEqual([
      { wonAt: MARCH.from, wonById: team.agent.id, dealValue: 900, source: 'Other' },
    ]);
  });

  test('is not told to another Agent', async () => {
    await expect(movedWins(team.otherAgent, team.agent)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});
