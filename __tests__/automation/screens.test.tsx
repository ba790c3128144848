import { act, fireEvent, screen } from '@testing-library/react-native';
import { uniqueEmail } from '../../dev/sample/people';
import { deleteSequence } from '../../domain/sequences/calls';
import { readAll } from '../../functions/src/core/records';
import { sequencesIn } from '../../functions/src/sequences/collections';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { openApp, openTab, tap, type } from '../support/app';
import { callAs, createTeam, createWorkspace, services } from '../support/server';
import { addSequence, addTrigger, addWebhook, emailStep, enrol } from './automation';

async function openSetting({ admin }, name) {
  const phone = await openApp(admin);
  await openTab('Settings');
  await tap(name);
  return phone;
}

async function openLeadDetails(member) {
  await openApp(member);
  await openTab('Leads');
  await tap(/Kiran Rao/);
  await tap('Details', 'tab');
}

describe('the sequence editor', () => {
  async function startSequence(message) {
    const phone = await openSetting(await createWorkspace(), 'Sequences');
    await tap('Add sequence');
    await type('Sequence name', 'Welcome');
    await type('Subject', 'Hello');
    await type('Message', message);
    return phone;
  }

  test('puts a placeholder at the cursor, and previews it', async () => {
    await startSequence('Dear , welcome');
    const selection = { start: 5, end: 5 };
    fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection } });
    await tap('Insert First name in Message');

    expect(await screen.findByText('Dear Meera, welcome')).toBeOnTheScreen();
  });

  test('catches an unknown placeholder on save', async () => {
    await startSequence('Dear {nmae}');
    await tap('Save');

    expect(await screen.findByText(/“nmae” is not a placeholder/)).toBeOnTheScreen();
  });

  test('keeps what was typed when it cannot save, and saves it on Retry', async () => {
    const phone = await startSequence('Dear {name}');
    act(() => phone.goOffline());
    await tap('Save');
    await screen.findByText(/could not be reached/);
    act(() => phone.goOnline());
    await tap('Retry');

    expect(await screen.findByRole('button', { name: /Welcome/ })).toBeOnTheScreen();
  });

  test('saves steps in their new order, with their ids', async () => {
    const workspace = await createWorkspace();
    const { steps } = await addSequence(workspace);
    await openSetting(workspace, 'Sequences');
    await tap(/Welcome/);
    await tap('Move step 2 up');
    await tap('Save');
    await screen.findByRole('button', { name: 'Add sequence' });

    expect(await readAll(sequencesIn(workspace.data))).toMatchObject([
      { steps: [steps[1], steps[0]] },
    ]);
  });
});

test('the list of sequences says why no mail is going out', async () => {
  const workspace = await createWorkspace();
  await addSequence(workspace);
  await services.auth.updateUser(workspace.admin.id, { emailVerified: false });
  await openSetting(workspace, 'Sequences');

  expect(await screen.findByText(/waiting until an Admin proves/)).toBeOnTheScreen();
});

test('an Agent stops a sequence from their lead', async () => {
  const team = await createTeam();
  const lead = await team.addLead({ ownerId: team.agent.id });
  await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
  await openLeadDetails(team.agent);
  await tap('Stop Welcome');
  await tap('Stop sequence');

  expect(await screen.findByText('A member stopped it.')).toBeOnTheScreen();
});

test('a lead that was imported after its address opted out shows the opt-out', async () => {
  const { data, admin, addLead } = await createWorkspace();
  const email = uniqueEmail();
  await recordOptOut(services, data, { email, phone: null });
  await addLead({ email, origin: 'import' });
  await openLeadDetails(admin);

  expect(await screen.findByText('Opted out of automatic messages')).toBeOnTheScreen();
});

test('a trigger whose sequence was deleted says so', async () => {
  const workspace = await createWorkspace();
  const { id: sequenceId } = await addSequence(workspace);
  await addTrigger(workspace, 'enrolSequence', { sequenceId });
  await callAs(workspace.admin, deleteSequence, { sequenceId });
  await openSetting(workspace, 'Stage triggers');

  expect(await screen.findByText('That sequence was deleted.')).toBeOnTheScreen();
});

test('deleting a webhook that is half edited asks once, and returns to the list', async () => {
  const workspace = await createWorkspace();
  await addWebhook(workspace);
  await openSetting(workspace, 'Webhooks');
  await tap(/Zapier/);
  await tap('Edit webhook');
  await type('Webhook name', 'Half edited');
  await tap('Delete webhook');
  await tap('Delete');

  expect(await screen.findByText('No webhooks yet')).toBeOnTheScreen();
});
