import { act, screen } from '@testing-library/react-native';
import { readAll } from '../../functions/src/core/records';
import { openApp, openTab, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { expectOpened, openLead } from '../support/leadScreens';
import { at } from '../support/samples';
import { createTeam, createWorkspace } from '../support/server';

/** A lead of Priya's, whose Manager is Manoj. */
async function agentsLead() {
  const team = await createTeam();
  const { id: leadId } = await team.addLead({ ownerId: team.agent.id });
  return { ...team, leadId };
}

const leadGoesBehindSheet = () =>
  screen.findByText('This lead is no longer here', { includeHiddenElements: true });

test('the header shows the status, the score and an opt-out', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ status: 'hot', score: 82, optedOutAt: Date.now() });

  await openLead(admin);

  expect(screen.getByText('Hot')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score 82 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Opted out')).toBeOnTheScreen();
});

test('Details shows the fields, where the lead came from, and its consent', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ dealValue: 450_000, origin: 'form', consentAt: at('2020-04-03 16:30') });
  await openLead(admin);

  await openTab('Details');

  expect(screen.getByLabelText('Deal value: ₹4,50,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Origin: Web form')).toBeOnTheScreen();
  expect(screen.getByLabelText('Consent given: 3 Apr 2020, 4:30 pm')).toBeOnTheScreen();
});

test('Details shows the custom fields in use, and hides a removed one', async () => {
  const { admin, addLead, data } = await createWorkspace();
  const field = (id, label, removed) => ({ id, label, type: 'text', choices: [], removed });
  await data.workspace.update({
    customFields: [field('project', 'Project', false), field('floor', 'Floor', true)],
  });
  await addLead({ custom: { project: 'Palm Grove', floor: 'Third' } });
  await openLead(admin);

  await openTab('Details');

  expect(screen.getByLabelText('Project: Palm Grove')).toBeOnTheScreen();
  expect(screen.queryByText('Third')).not.toBeOnTheScreen();
});

test('the address opens in maps', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ address: '12 MG Road', city: 'Pune' });
  const phone = await openLead(admin);

  await openTab('Details');
  await tap(/^Open in maps/);

  await expectOpened(
    phone,
    'https://www.google.com/maps/search/?api=1&query=12%20MG%20Road%2C%20Pune',
  );
});

test('someone who works alone sees no Owner and no Reassign', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead();
  await openLead(admin);

  await openTab('Details');
  await tap('More');
  await screen.findByText('Enrol in a sequence');

  expect(screen.queryByText(/^(Owner|Reassign)$/, { includeHiddenElements: true })).toBeNull();
});

test('a note offers those who see the lead, and alerts the one who is mentioned', async () => {
  const { data, agent, manager, leadId } = await agentsLead();
  await openLead(agent);
  await tap('Add note');

  await type('Note', 'Needs a discount @');
  expect(screen.queryByText('Rohan Shetty')).not.toBeOnTheScreen();
  await tap('Manoj Verma');
  await tap('Save note');

  expect(await screen.findByText('Needs a discount @Manoj Verma')).toBeOnTheScreen();
  await eventually(async () =>
    expect(await readAll(data.notificationsOf(manager.id))).toMatchObject([{ leadId }]),
  );
});

test('a Manager reassigns a lead within the team', async () => {
  const { manager, leadId, readLead } = await agentsLead();
  await openLead(manager);

  await tap('More');
  await tap('Reassign');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  await tap('Manoj Verma', 'radio');

  await eventually(async () => expect((await readLead(leadId)).ownerId).toBe(manager.id));
});

test.each([
  ['agent', 'Reassign'],
  ['manager', 'Delete lead'],
])('on an Agent’s lead, the %s is not offered “%s”', async (role, action) => {
  const team = await agentsLead();
  await openLead(team[role]);

  await tap('More');
  await screen.findByText('Enrol in a sequence');

  expect(screen.queryByText(action)).not.toBeOnTheScreen();
});

test('its owner deletes a lead, and is taken back', async () => {
  const { agent, leadId, readLead } = await agentsLead();
  await openLead(agent);

  await tap('More');
  await tap('Delete lead');
  await tap('Delete');

  expect(await screen.findByText('No deals yet')).toBeOnTheScreen();
  await eventually(async () => expect((await readLead(leadId)).deletedAt).not.toBeNull());
});

test('a lead deleted while it is open says so', async () => {
  const { admin, agent, leadId, change } = await agentsLead();
  await openLead(agent);

  await change(admin, 'deleteLead', { leadId });

  expect(await screen.findByText('This lead is no longer here')).toBeOnTheScreen();
});

test('a lead reassigned away while it is open leaves the screen', async () => {
  const { admin, agent, otherAgent, leadId, change } = await agentsLead();
  await openLead(agent);

  await change(admin, 'reassignLead', { leadId, fromOwnerId: agent.id, toOwnerId: otherAgent.id });

  expect(await screen.findByText('This lead is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText('Kiran Rao')).not.toBeOnTheScreen();
});

test('a note begun before its lead was reassigned away still reaches the timeline', async () => {
  const { admin, agent, otherAgent, leadId, change, activitiesOf } = await agentsLead();
  await openLead(agent);
  await tap('Add note');
  await type('Note', 'Wants a corner flat');

  await change(admin, 'reassignLead', { leadId, fromOwnerId: agent.id, toOwnerId: otherAgent.id });
  await leadGoesBehindSheet();
  await tap('Save note');

  await eventually(async () =>
    expect(await activitiesOf(leadId)).toContainEqual(
      expect.objectContaining({ summary: 'Wants a corner flat' }),
    ),
  );
});

test('a half-typed note waits with its own lead while a reminder opens another', async () => {
  const { agent, addLead } = await agentsLead();
  const other = await addLead({ name: 'Meera Iyer', ownerId: agent.id });
  const phone = await openLead(agent);
  await tap('Add note');
  await type('Note', 'Wants a corner flat');

  act(() => phone.reminders.tap({ kind: 'followUpDue', leadId: other.id }));
  await screen.findByRole('heading', { name: 'Meera Iyer' });
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();

  await tap('Back');
  expect(await screen.findByDisplayValue('Wants a corner flat')).toBeOnTheScreen();
});

test('a note begun before its lead was deleted is refused, and its text is shown', async () => {
  const { admin, agent, leadId, change } = await agentsLead();
  await openLead(agent);
  await tap('Add note');
  await type('Note', 'Wants a corner flat');

  await change(admin, 'deleteLead', { leadId });
  await leadGoesBehindSheet();
  await tap('Save note');

  expect(await screen.findByText('This lead was deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Note: Wants a corner flat')).toBeOnTheScreen();
});

test('the details of a call can still be saved after its lead was reassigned away', async () => {
  const { admin, agent, otherAgent, leadId, change, activitiesOf } = await agentsLead();
  await openLead(agent);
  await tap('Log call');
  await type('Remark', 'Will visit on Sunday');

  await change(admin, 'reassignLead', { leadId, fromOwnerId: agent.id, toOwnerId: otherAgent.id });
  await leadGoesBehindSheet();
  await tap('Done');

  await eventually(async () =>
    expect(await activitiesOf(leadId)).toContainEqual(
      expect.objectContaining({ summary: 'Will visit on Sunday' }),
    ),
  );
});

test('a lead that is not downloaded yet says so, and opens once it has come', async () => {
  const { admin, addLead } = await createWorkspace();
  const phone = await openApp(admin);
  phone.goOffline();
  const lead = await addLead();

  act(() => phone.reminders.tap({ kind: 'followUpDue', leadId: lead.id }));
  await screen.findByText('This lead is not on this phone yet');
  phone.goOnline();

  expect(await screen.findByRole('heading', { name: 'Kiran Rao' })).toBeOnTheScreen();
});
