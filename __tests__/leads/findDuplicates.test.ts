import { findDuplicates } from '../../domain/ops/calls';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';

const phone = '+919876543210';
const email = 'kiran@example.com';

const ask = (member, contact) =>
  callAs(member, findDuplicates, { leadId: 'new', phone: null, email: null, ...contact });

test('a phone or an email matches, and a lead with both is listed once', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads([
    { name: 'Phone', phone },
    { name: 'Email', email },
    { name: 'Both', phone, email },
    {},
  ]);

  const matches = await ask(admin, { phone, email });

  expect(matches.map(match => match.lead.name).sort()).toEqual(['Both', 'Email', 'Phone']);
});

test('a match that the caller may not see reveals only its owner’s name', async () => {
  const { agent, manager, otherAgent, addLead } = await createTeam();
  await addLead({ phone, ownerId: otherAgent.id });

  for (const caller of [agent, manager])
    expect(await ask(caller, { phone })).toEqual([{ ownerName: 'Rohan Shetty', lead: null }]);
});

test('a Manager is given a match in their own team', async () => {
  const { agent, manager, addLead } = await createTeam();
  const lead = await addLead({ phone, ownerId: agent.id });

  expect(await ask(manager, { phone })).toEqual([{ ownerName: 'Priya Nair', lead }]);
});

test('a deleted lead never matches', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ phone, deletedAt: Date.now() });

  expect(await ask(admin, { phone })).toEqual([]);
});

test('a lead does not match itself', async () => {
  const { admin, addLead } = await createWorkspace();
  const lead = await addLead({ phone });

  expect(await ask(admin, { phone, leadId: lead.id })).toEqual([]);
});

test('having no phone and no email is not a match', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead();

  expect(await ask(admin, {})).toEqual([]);
});

test('another workspace’s lead never matches', async () => {
  const [ours, theirs] = await Promise.all([createWorkspace(), createWorkspace()]);
  await theirs.addLead({ phone });

  expect(await ask(ours.admin, { phone })).toEqual([]);
});

test('a deactivated member is refused', async () => {
  const { addMember } = await createWorkspace();
  const former = await addMember('Vikram Joshi', { active: false });

  await expect(ask(former, { phone })).rejects.toMatchObject(refusal('notMember'));
});

test('a stranger is refused', async () => {
  await expect(ask(null, { phone })).rejects.toMatchObject({ code: 'unauthenticated' });
});
