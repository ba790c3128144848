import { deleteWorkspace, renameWorkspace } from '../../domain/account/calls';
import {
  changePosition,
  deactivateMember,
  leaveWorkspace,
  readMayInvite,
  resendInvite,
  revokeInvite,
  sendInvites,
} from '../../domain/members/calls';
import { readAll } from '../../functions/src/core/records';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';
import { memberIn } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const place = (member, role, manager, by = team.admin) =>
  callAs(by, changePosition, { memberId: member.id, role, managerId: manager?.id ?? null });
const teamOf = async manager => (await memberIn(team, manager)).teamIds;

test('a new manager takes an Agent out of the old one’s team', async () => {
  const next = await team.addMember('Sunita Rao', { role: 'manager' });

  await place(team.agent, 'agent', next);

  expect([await teamOf(team.manager), await teamOf(next)]).toEqual([[], [team.agent.id]]);
});

test('a promoted Agent leaves their team', async () => {
  await place(team.agent, 'manager');

  expect(await teamOf(team.manager)).toEqual([]);
});

test('a demoted Manager’s team is dissolved', async () => {
  await place(team.manager, 'agent');

  expect(await teamOf(team.manager)).toEqual([]);
  expect(await memberIn(team, team.agent)).toMatchObject({ managerId: null });
});

test('nobody manages themselves', async () => {
  await expect(place(team.manager, 'agent', team.manager)).rejects.toMatchObject(
    refusal('notAManager'),
  );
});

test('only an Agent has a manager', async () => {
  await expect(place(team.agent, 'admin', team.manager)).rejects.toMatchObject(refusal('badInput'));
});

test('a member of another workspace cannot be changed', async () => {
  const { admin: outsider } = await createWorkspace();

  await expect(place(outsider, 'agent')).rejects.toMatchObject(refusal('memberGone'));
});

describe('the last Admin', () => {
  test('cannot be demoted', async () => {
    await expect(place(team.admin, 'manager')).rejects.toMatchObject(refusal('lastAdmin'));
  });

  test('cannot be deactivated', async () => {
    const input = { memberId: team.admin.id, heirIds: [team.manager.id] };

    await expect(callAs(team.admin, deactivateMember, input)).rejects.toMatchObject(
      refusal('lastAdmin'),
    );
  });

  test('cannot leave', async () => {
    await expect(callAs(team.admin, leaveWorkspace, {})).rejects.toMatchObject(
      refusal('lastAdmin'),
    );
  });

  test('remains when two Admins demote each other at once', async () => {
    const second = await team.addMember('Sunita Rao', { role: 'admin' });

    await Promise.allSettled([place(second, 'agent'), place(team.admin, 'agent', null, second)]);

    expect(await readAll(team.data.members.where('role', '==', 'admin'))).toHaveLength(1);
  });
});

test.each([
  { call: readMayInvite, input: {} },
  { call: sendInvites, input: { emails: ['a@example.com'], role: 'admin', managerId: null } },
  { call: resendInvite, input: { inviteId: 'any' } },
  { call: revokeInvite, input: { inviteId: 'any' } },
  { call: changePosition, input: { memberId: 'any', role: 'admin', managerId: null } },
  { call: deactivateMember, input: { memberId: 'any', heirIds: ['other'] } },
  { call: renameWorkspace, input: { name: 'Mine' } },
  { call: deleteWorkspace, input: { workspaceId: 'any' } },
])('only an Admin may call $call.name', async ({ call, input }) => {
  await expect(callAs(team.manager, call, input)).rejects.toMatchObject(refusal('notAllowed'));
  await expect(callAs(team.agent, call, input)).rejects.toMatchObject(refusal('notAllowed'));
});

test('a stale form does not take back the role that a colleague gave', async () => {
  const { admin, agent, manager } = await createTeam();
  const opened = { role: 'agent', managerId: manager.id };
  const save = role =>
    callAs(admin, changePosition, { memberId: agent.id, role, managerId: null, opened });
  await save('admin');

  await expect(save('agent')).rejects.toMatchObject(refusal('changedElsewhere'));
});
