import { deleteAccount } from '../../domain/account/calls';
import { deactivateMember } from '../../domain/members/calls';
import { DAY, HOUR } from '../../domain/time';
import { sweepHandovers } from '../../functions/src/members/handoverSweeps';
import { callAs, createTeam, services, takeTurnsOn } from '../support/server';
import { later } from './support';

takeTurnsOn('sweepHandovers');

// It all happens yesterday, so that the job finds no other test's handover due.
const deactivate = (member, heir) =>
  callAs(team.admin, deactivateMember, { memberId: member.id, heirIds: [heir.id] }, later(-DAY));

async function ownerAfterSweep() {
  await sweepHandovers(services, Date.now() - DAY + HOUR);
  return (await team.readLead(lateLead.id)).ownerId;
}

let team, lateLead;
beforeEach(async () => {
  team = await createTeam();
  await deactivate(team.agent, team.otherAgent);
  lateLead = await team.addLead({ ownerId: team.agent.id });
});

test('a lead that a running import gave to a deactivated member goes to their heir', async () => {
  expect(await ownerAfterSweep()).toBe(team.otherAgent.id);
});

test('it does so even if the member has deleted their account', async () => {
  await callAs(team.agent, deleteAccount, {});

  expect(await ownerAfterSweep()).toBe(team.otherAgent.id);
});

test('it goes to an Admin if the heir has gone too', async () => {
  await deactivate(team.otherAgent, team.manager);

  expect(await ownerAfterSweep()).toBe(team.admin.id);
});

test('it stays with a member who has joined again', async () => {
  await team.data.members.doc(team.agent.id).update({ active: true });

  expect(await ownerAfterSweep()).toBe(team.agent.id);
});
