import { fireEvent, screen } from '@testing-library/react-native';
import { LEADS_PER_PART } from '../../domain/bulk/calls';
import { saveSequence } from '../../domain/sequences/calls';
import { readAll } from '../../functions/src/core/records';
import { expectListed, expectOnServer, filterBy, openLeads } from '../leads/steps';
import { expectGone, tap, type } from '../support/app';
import { callAs, createTeam } from '../support/server';

async function selectAll() {
  await tap('More');
  await tap('Select leads');
  await tap('Select all');
}

async function chooseAction(name) {
  await tap('Choose action');
  await tap(name);
}

async function openThreeLeads() {
  const team = await createTeam();
  await team.addLeads([
    { name: 'Kiran Rao', city: 'Pune' },
    { name: 'Meera Shah', city: 'Pune' },
    { name: 'Omkar Patil', city: 'Thane', status: 'lost' },
  ]);
  return { ...team, phone: await openLeads(team.admin) };
}

test('Select all takes the filtered leads and no others', async () => {
  const team = await openThreeLeads();
  await filterBy('City', 'Pune');
  await selectAll();
  await chooseAction('Reassign');
  await tap('Priya Nair', 'radio');
  await tap('Reassign');

  await expectOnServer(
    team,
    { name: 'Kiran Rao', ownerId: team.agent.id },
    { name: 'Meera Shah', ownerId: team.agent.id },
    { name: 'Omkar Patil', ownerId: team.admin.id },
  );
});

test('holding one lead and tapping another tags just those two', async () => {
  const team = await openThreeLeads();
  fireEvent(await screen.findByText('Kiran Rao'), 'longPress');
  await tap('Omkar Patil', 'checkbox');
  await chooseAction('Add tags');
  await type('Tags', 'Diwali offer');
  await tap('Add');

  await expectOnServer(
    team,
    { name: 'Kiran Rao', tags: ['Diwali offer'] },
    { name: 'Meera Shah', tags: [] },
    { name: 'Omkar Patil', tags: ['Diwali offer'] },
  );
});

test('closing the sheet asks before typed tags are lost', async () => {
  await openThreeLeads();
  await selectAll();
  await chooseAction('Add tags');
  await type('Tags', 'Diwali offer');

  await tap('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('three leads ticked across three searches are all tagged', async () => {
  await openThreeLeads();
  await tap('More');
  await tap('Select leads');
  for (const name of ['Kiran Rao', 'Meera Shah', 'Omkar Patil']) {
    await type('Search leads', name);
    await tap(name, 'checkbox');
  }
  await chooseAction('Add tags');
  await type('Tags', 'Diwali offer');
  await tap('Add');

  expect(await screen.findByText('3 leads tagged')).toBeOnTheScreen();
});

test('a move to the lost stage asks once for the reason', async () => {
  const team = await openThreeLeads();
  await selectAll();
  await chooseAction('Move to a stage');
  await tap('Lost');
  await type('Another reason', 'Project sold out');
  await tap('Save reason');
  await tap('Move');

  const lost = name => ({ name, stageId: 'lost', lostReason: 'Project sold out' });
  await expectOnServer(team, lost('Kiran Rao'), lost('Meera Shah'), lost('Omkar Patil'));
});

test('a move of several leads is undone as one', async () => {
  const team = await openThreeLeads();
  await selectAll();
  await chooseAction('Move to a stage');
  await tap('Won');
  await tap('Move');

  await tap('Undo');

  const back = name => ({ name, stageId: 'contact', wonAt: null, revision: 3 });
  await expectOnServer(team, back('Kiran Rao'), back('Meera Shah'), back('Omkar Patil'));
});

test('enrolling takes the open leads, and reports the lost one', async () => {
  const { admin } = await openThreeLeads();
  const step = { id: 'first', delayDays: 30, channel: 'email', subject: 'Hello', body: 'Namaste' };
  await callAs(admin, saveSequence, { id: 'welcome', name: 'Welcome', steps: [step] });
  await selectAll();
  await chooseAction('Enrol in a sequence');
  await tap('Welcome');
  await tap('Enrol');

  expect(await screen.findByText('1 lead was left out')).toBeOnTheScreen();
  expect(screen.getByText('2 leads enrolled')).toBeOnTheScreen();
});

test('a Manager deletes their own lead, and is told by name of the one that they may not', async () => {
  const { manager, agent, addLeads } = await createTeam();
  await addLeads([{ ownerId: manager.id }, { name: 'Meera Shah', ownerId: agent.id }]);
  await openLeads(manager);
  await expectListed('Kiran Rao', 'Meera Shah');
  await selectAll();
  await chooseAction('Delete leads');
  await tap('Delete');

  expect(await screen.findByText('You are not allowed to do this.')).toBeOnTheScreen();
  expect(screen.getByText('Meera Shah')).toBeOnTheScreen();
  await tap('Done');
  await expectListed('Meera Shah');
});

test('an action in several parts shows where it failed, and Retry finishes it', async () => {
  const { data, admin, agent, addLeads } = await createTeam();
  const count = LEADS_PER_PART + 1;
  await addLeads(Array(count).fill({}));
  const phone = await openLeads(admin);
  await screen.findByText(`${count} leads`);
  await selectAll();
  await chooseAction('Reassign');
  phone.line.cut();
  await tap('Priya Nair', 'radio');
  await tap('Reassign');
  await screen.findByText(/The server could not be reached/);
  expect(screen.getByText(`Reassign: 0 of ${count}`)).toBeOnTheScreen();

  phone.line.mend();
  await tap('Retry');

  await expectGone(/^Reassign:/);
  expect(await readAll(data.notificationsOf(agent.id))).toMatchObject([{ params: { count } }]);
});

test('a lead with changes still in the queue is left out', async () => {
  const { phone } = await openThreeLeads();
  await selectAll();
  phone.line.cut();
  await chooseAction('Set follow-up');
  await tap('Tomorrow');
  await selectAll();
  await chooseAction('Delete leads');
  await tap('Delete');

  expect(await screen.findByText(/changes that are not sent yet/)).toBeOnTheScreen();
});

test('offline, an action that needs the server cannot be chosen', async () => {
  const { phone } = await openThreeLeads();
  await selectAll();
  phone.goOffline();

  await tap('Choose action');

  expect(await screen.findByRole('button', { name: 'Delete leads' })).toBeDisabled();
});

test('a status set offline arrives once the signal is back', async () => {
  const team = await openThreeLeads();
  await selectAll();
  team.phone.goOffline();
  await chooseAction('Set status');
  await tap('Hot', 'radio');
  await screen.findByText('Status set on 3 leads');

  team.phone.goOnline();

  const hot = name => ({ name, status: 'hot' });
  await expectOnServer(team, hot('Kiran Rao'), hot('Meera Shah'), hot('Omkar Patil'));
});
