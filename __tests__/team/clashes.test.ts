import { dismissClash, listClashes } from '../../domain/team/calls';
import { callAs, createTeam, refusal } from '../support/server';
import { inboxOf } from './inboxOf';
import { saveAnyway } from './saveAnyway';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const clash = values => saveAnyway(team, { owner: team.agent, saver: team.otherAgent }, values);
const clashesOf = member => callAs(member, listClashes, {});

test('Save anyway on a colleague’s lead tells its owner and her Manager', async () => {
  await clash();
  expect(await inboxOf(team, team.agent)).toMatchObject([
    { title: 'Rohan Shetty also has Kiran Rao' },
  ]);
  expect(await inboxOf(team, team.manager)).toMatchObject([
    { title: 'Two members have Kiran Rao' },
  ]);
});

test('the saver is not told again of a match that he was shown', async () => {
  await clash();
  expect(await inboxOf(team, team.otherAgent)).toEqual([]);
});

test('a saver who was offline is told whose the match is, and nothing else of it', async () => {
  const { first } = await clash({ recheck: { seenLeadIds: [] } });
  const inbox = await inboxOf(team, team.otherAgent);
  expect(inbox).toMatchObject([
    { body: 'A lead owned by Priya Nair has the same phone or email.' },
  ]);
  expect(JSON.stringify(inbox)).not.toMatch(new RegExp(`${first.id}|${first.name}`));
});

test('a member’s second lead for their own buyer is no clash', async () => {
  await saveAnyway(team, { owner: team.agent, saver: team.agent });
  expect(await clashesOf(team.admin)).toEqual([]);
});

test('an Admin sees both leads of a clash', async () => {
  await clash();
  expect(await clashesOf(team.admin)).toMatchObject([
    { first: { lead: { name: 'Kiran Rao' } }, second: { lead: { name: 'K. Rao' } } },
  ]);
});

test('a Manager learns only the owner of the lead outside his team', async () => {
  const { second } = await clash();
  const told = [await clashesOf(team.manager), await inboxOf(team, team.manager)];
  expect(told[0]).toMatchObject([{ second: { ownerId: team.otherAgent.id, lead: null } }]);
  expect(JSON.stringify(told)).not.toMatch(new RegExp(`${second.id}|K\\. Rao`));
});

test('a Manager of neither member neither sees nor dismisses it', async () => {
  const stranger = await team.addMember('Nisha Kapoor', { role: 'manager' });
  await clash();
  const [{ id }] = await clashesOf(team.admin);
  expect(await clashesOf(stranger)).toEqual([]);
  await expect(callAs(stranger, dismissClash, { id })).rejects.toMatchObject(refusal('notAllowed'));
});

test('an Agent is refused the list', async () => {
  await expect(clashesOf(team.agent)).rejects.toMatchObject(refusal('notAllowed'));
});

test('a clash leaves a Manager’s list when his team’s lead is given to an outsider', async () => {
  const { first } = await clash();
  const owners = { fromOwnerId: team.agent.id, toOwnerId: team.admin.id };
  await team.change(team.admin, 'reassignLead', { leadId: first.id, ...owners });
  expect(await clashesOf(team.manager)).toEqual([]);
});

test('a clash joins a Manager’s list when one of its leads is given to her', async () => {
  const nisha = await team.addMember('Nisha Kapoor', { role: 'manager' });
  const { second } = await clash();
  const owners = { fromOwnerId: team.otherAgent.id, toOwnerId: nisha.id };
  await team.change(team.admin, 'reassignLead', { leadId: second.id, ...owners });
  expect(await clashesOf(nisha)).toHaveLength(1);
});

test('giving both leads to one member settles it', async () => {
  const { second } = await clash();
  const owners = { fromOwnerId: team.otherAgent.id, toOwnerId: team.agent.id };
  await team.change(team.admin, 'reassignLead', { leadId: second.id, ...owners });
  expect(await clashesOf(team.admin)).toEqual([]);
});

test('correcting a mistyped phone settles it', async () => {
  const { second } = await clash();
  const edit = { before: { phone: second.phone }, after: { phone: '+919876543211' } };
  await team.change(team.otherAgent, 'editLead', { leadId: second.id, ...edit });
  expect(await clashesOf(team.admin)).toEqual([]);
});

test('an Admin dismisses it for everyone', async () => {
  await clash();
  const [{ id }] = await clashesOf(team.admin);
  await callAs(team.admin, dismissClash, { id });
  expect(await clashesOf(team.manager)).toEqual([]);
});

test('a Manager who sees one side dismisses it only for himself', async () => {
  await clash();
  const [{ id }] = await clashesOf(team.manager);
  await callAs(team.manager, dismissClash, { id });
  expect(await clashesOf(team.manager)).toEqual([]);
  expect(await clashesOf(team.admin)).toHaveLength(1);
});
