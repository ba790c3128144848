import { act, screen } from '@testing-library/react-native';
import { DAY } from '../../domain/time';
import { choose, openApp, openTab, tap, type } from '../support/app';
import { createTeam } from '../support/server';

async function openSetting(name, leads = []) {
  const team = await createTeam();
  await team.addLeads(leads);
  const phone = await openApp(team.admin);
  await openTab('Settings');
  await tap(name);
  return phone;
}

test('an Admin deletes a stage after choosing where its leads go, and Home follows', async () => {
  await openSetting('Stages', [{ stageId: 'demo', dealValue: 5000 }]);
  await tap('Remove Demo');
  expect(await screen.findByRole('button', { name: 'Delete stage' })).toBeDisabled();
  await tap('Won');
  await tap('Delete stage');
  await tap('Back');
  await openTab('Home');

  expect(await screen.findByLabelText('Won this month: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pipeline value: ₹0')).toBeOnTheScreen();
});

test('marking a stage Lost first says what becomes of its leads', async () => {
  await openSetting('Stages');
  await tap(/^Demo/);
  await tap('Lost', 'tab');

  expect(screen.getByText(/^Every lead in this stage will count as lost today/)).toBeOnTheScreen();
});

test('a name that is taken is refused beside its field', async () => {
  await openSetting('Stages');
  await tap('Add stage');
  await type('Stage name', 'demo');
  await tap('Save');

  expect(await screen.findByHintText('This name is in use already.')).toHaveDisplayValue('demo');
});

test('a source typed while offline is kept, and saved on Retry', async () => {
  const phone = await openSetting('Sources');
  await tap('Add source');
  await type('Source name', 'IndiaMART');
  act(() => phone.goOffline());
  await tap('Save');
  await screen.findByText(/could not be reached/);
  act(() => phone.goOnline());
  await tap('Retry');

  expect(await screen.findByRole('button', { name: 'IndiaMART' })).toBeOnTheScreen();
});

test('a date field is made a yearly reminder', async () => {
  await openSetting('Custom fields');
  await tap('Add field');
  await type('Field name', 'Renewal');
  await tap('Date', 'tab');
  await tap(/^Remind the owner/, 'switch');
  await choose('When', '30 days before');
  await tap('Save');

  expect(await screen.findByText('Yearly reminder · 30 days before')).toBeOnTheScreen();
});

test('a search finds a deleted lead beyond the first page, with its owner', async () => {
  const newer = Array(60).fill({ deletedAt: Date.now() });
  await openSetting('Deleted leads', [
    ...newer,
    { name: 'Meera Shah', deletedAt: Date.now() - DAY },
  ]);

  await type('Search by lead or owner', 'meera');

  expect(await screen.findByText('Meera Shah')).toBeOnTheScreen();
  expect(screen.getByText(/With Asha Deshpande/)).toBeOnTheScreen();
});

test('Deleted leads lists only those that can still be restored', async () => {
  await openSetting('Deleted leads', [
    { name: 'Recent', deletedAt: Date.now() - 29 * DAY },
    { name: 'Expired', deletedAt: Date.now() - 30 * DAY },
    { name: 'Live' },
  ]);

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText(/Expired|Live/)).not.toBeOnTheScreen();
});

test('a restored lead leaves the list and counts on Home again', async () => {
  await openSetting('Deleted leads', [{ deletedAt: Date.now() }]);
  await tap('Restore Kiran Rao');
  await tap('Restore lead');
  await screen.findByText('No deleted leads');
  await tap('Back');
  await openTab('Home');

  expect(await screen.findByLabelText('Total leads: 1')).toBeOnTheScreen();
});
