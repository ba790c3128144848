import { act, fireEvent, screen } from '@testing-library/react-native';
import { uniqueEmail } from '../../dev/sample/people';
import { deleteSequence, stopEnrolment } from '../../domain/sequences/calls';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { enrolmentId, enrolmentsIn, sequencesIn } from '../../functions/src/sequences/collections';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { webhooksIn } from '../../functions/src/webhooks/collections';
import { expectGone, openApp, openTab, pickDate, tap, type } from '../support/app';
import { callAs, createTeam, createWorkspace, services } from '../support/server';
import { addSequence, addTrigger, addWebhook, emailStep, enrol, unprove } from './automation';

async function openSetting({ admin }, name) {
  const phone = await openApp(admin);
  await openTab('Settings');
  await tap(name);
  return phone;
}

async function openLeadDetails(member) {
  await openApp(member);
  await openTab('Leads');
  await tap(/^Kiran Rao/);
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
  await unprove(workspace.admin);
  await openSetting(workspace, 'Sequences');

  expect(await screen.findByText(/waiting until an Admin proves/)).toBeOnTheScreen();
});

test('an Admin sets the sending hours', async () => {
  const workspace = await createWorkspace();
  await addSequence(workspace);
  await openSetting(workspace, 'Sequences');
  await tap(/^Sending hours/);
  await tap(/^From:/);
  await pickDate('2027-01-08T10:30');
  await tap('Save');

  expect(await screen.findByText(/^10:30\sam to/i)).toBeOnTheScreen();
});

describe('on their lead, an Agent', () => {
  let team;
  let ids;
  beforeEach(async () => {
    team = await createTeam();
    const lead = await team.addLead({ ownerId: team.agent.id });
    const sequence = await addSequence(team, [emailStep('Much later', 365)]);
    await enrol(team.agent, sequence, lead);
    ids = { leadId: lead.id, sequenceId: sequence.id };
  });

  test('stops a sequence', async () => {
    await openLeadDetails(team.agent);
    await tap('Stop Welcome');
    await tap('Stop sequence');

    expect(await screen.findByText('A member stopped it.')).toBeOnTheScreen();
  });

  test('is asked before a sequence is sent again', async () => {
    await callAs(team.agent, stopEnrolment, ids);
    await openLeadDetails(team.agent);
    await tap('Enrol');
    await tap(/^Welcome/);
    await tap('Send again');

    expect(await screen.findByText('Running')).toBeOnTheScreen();
  });

  test('resumes a sequence that failed', async () => {
    const enrolment = enrolmentsIn(team.data).doc(enrolmentId(ids.leadId, ids.sequenceId));
    await enrolment.update({ status: 'failed', nextRunAt: null });
    await openLeadDetails(team.agent);
    await tap('Resume Welcome');

    expect(await screen.findByText('Running')).toBeOnTheScreen();
  });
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

test('deleting a sequence warns of the trigger that uses it', async () => {
  const workspace = await createWorkspace();
  const { id: sequenceId } = await addSequence(workspace);
  await addTrigger(workspace, 'enrolSequence', { sequenceId });
  await openSetting(workspace, 'Sequences');
  await tap(/^Welcome/);
  await tap('Delete sequence');

  expect(await screen.findByText(/The trigger on Demo uses it/)).toBeOnTheScreen();
});

test('switching a webhook off warns of its trigger, which is then marked', async () => {
  const workspace = await createWorkspace();
  await addTrigger(workspace, 'webhook', { webhookId: (await addWebhook(workspace)).id });
  await openSetting(workspace, 'Webhooks');
  await tap(/^Zapier/);
  await tap('Edit webhook');
  await tap(/^Switched on/, 'switch');
  await screen.findByText(/The trigger on Demo uses it/);
  await tap('Save');
  await screen.findByText(/This webhook is switched off/);
  await tap('Back');
  await tap('Back');
  await tap('Stage triggers');

  expect(await screen.findByText('Not working')).toBeOnTheScreen();
});

test('a webhook whose deliveries failed is marked until they are resent', async () => {
  const workspace = await createWorkspace();
  const { id } = await addWebhook(workspace);
  await webhooksIn(workspace.data)
    .doc(id)
    .update({ unsentExpiresAt: new Date(Date.now() + DAY) });
  await openSetting(workspace, 'Webhooks');
  await tap(/Needs attention/);
  await tap('Resend');

  await expectGone('Some deliveries never arrived');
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
