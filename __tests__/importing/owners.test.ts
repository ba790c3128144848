import { readAll } from '../../functions/src/core/records';
import { createTeam, refusal } from '../support/server';
import { importCsv, leadsIn, peopleCsv } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const ownerIds = async () => (await leadsIn(team)).map(lead => lead.ownerId);

const TWO_OWNERS = 'Name,Phone,Owner\nA,9876500101,priya nair\nB,9876500102,Rohan Shetty';

test('a row goes to the member that it names', async () => {
  await importCsv(team, team.admin, TWO_OWNERS);

  expect(await ownerIds()).toEqual([team.agent.id, team.otherAgent.id]);
});

test('a Manager’s file cannot name an owner outside their team', async () => {
  await importCsv(team, team.manager, TWO_OWNERS);

  expect(await ownerIds()).toEqual([team.agent.id, team.manager.id]);
});

test('an Agent owns all that they import', async () => {
  await importCsv(team, team.agent, TWO_OWNERS);

  expect(await ownerIds()).toEqual([team.agent.id, team.agent.id]);
});

test('the rotation carries on from one import to the next', async () => {
  const [a, b] = [team.agent.id, team.otherAgent.id];
  await team.data.rules
    .doc('pune')
    .set({ order: 0, field: 'city', value: 'pune', assigneeIds: [a, b], roundRobinIndex: 0 });

  await importCsv(team, team.admin, peopleCsv(3), { ownerId: null });
  await importCsv(team, team.admin, peopleCsv(3, 3), { ownerId: null });

  expect(await ownerIds()).toEqual([a, b, a, b, a, b]);
});

test('an owner gets one alert for all their new leads', async () => {
  await importCsv(team, team.admin, peopleCsv(300), { ownerId: team.agent.id });

  expect(await readAll(team.data.notificationsOf(team.agent.id))).toMatchObject([
    { kind: 'leadsAssigned', params: { count: 300 } },
  ]);
});

test('nobody is alerted to their own import', async () => {
  await importCsv(team, team.agent, peopleCsv(1));

  expect(await readAll(team.data.notificationsOf(team.agent.id))).toEqual([]);
});

test('an Agent cannot ask for automatic assignment', async () => {
  await expect(importCsv(team, team.agent, peopleCsv(1), { ownerId: null })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('a Manager cannot give a file to someone outside their team', async () => {
  await expect(
    importCsv(team, team.manager, peopleCsv(1), { ownerId: team.otherAgent.id }),
  ).rejects.toMatchObject(refusal('notAllowed'));
});

test('a file cannot be given to a deactivated member', async () => {
  await team.data.members.doc(team.agent.id).update({ active: false });

  await expect(
    importCsv(team, team.admin, peopleCsv(1), { ownerId: team.agent.id }),
  ).rejects.toMatchObject(refusal('memberGone'));
});
