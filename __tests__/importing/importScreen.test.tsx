import { act, screen } from '@testing-library/react-native';
import { checkImport } from '../../dev/checkImport';
import { readTextFile } from '../../domain/importing/readFile';
import { choose, openApp, tap } from '../support/app';
import { createTeam } from '../support/server';
import { openImport, pickFile, sharedFile } from './steps';
import { importCsv, leadsIn, peopleCsv, sampleFile } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
});

async function preview(content) {
  const phone = await openApp(team.admin);
  await pickFile(phone, content);
  await tap('Preview');
  await screen.findByText('Check and import');
  return phone;
}

test('the preview marks an invalid row, and a value that will go into a note', async () => {
  await preview('Name,Phone,Budget\nAsha,98765,1 L\nKiran,9876500102,40-50 L');

  expect(screen.getByText('Invalid phone: 98765')).toBeOnTheScreen();
  expect(screen.getByText(/Deal value “40-50 L” .* goes into a note/)).toBeOnTheScreen();
});

test('the preview shows five rows and counts the whole file', async () => {
  await preview(peopleCsv(450));

  expect(screen.getAllByText(/^Row \d+$/)).toHaveLength(5);
  expect(screen.getByLabelText('To create: 450')).toBeOnTheScreen();
});

test('a member’s own choice of column, source and owner is followed', async () => {
  await pickFile(await openApp(team.admin), 'Name,Phone,Gaon\nAsha,9876500101,Wai');
  await tap('Show more fields');
  await choose('City', /^Gaon/);
  await choose('Source of the leads', 'Walk-in');
  await choose('Give the leads to', 'Priya Nair');
  await tap('Preview');
  await tap('Import');

  await screen.findByLabelText('Created: 1');
  expect(await leadsIn(team)).toMatchObject([
    { city: 'Wai', source: 'Walk-in', ownerId: team.agent.id },
  ]);
});

test('“update existing” turns a skipped row into an update', async () => {
  await team.addLead({ phone: '+919876500000' });
  await preview(peopleCsv(1));

  await tap(/^Update existing leads/, 'radio');
  await tap('Import');

  expect(await screen.findByLabelText('Updated: 1')).toBeOnTheScreen();
});

test('a workbook is previewed like any file, even if it is named .csv', async () => {
  await preview(sampleFile('workbook-renamed.csv'));

  expect(screen.getByLabelText('To create: 5')).toBeOnTheScreen();
});

test('the rejected rows are shared with their numbers and causes', async () => {
  const phone = await preview('Name,Phone,Gaon\nAsha,9876500101,Wai\nKiran,98765,Bhor');
  await tap('Import');

  await tap('Share these rows');

  expect(String((await sharedFile(phone)).bytes)).toBe(
    '\ufeffRow,Problem,Name,Phone,Gaon\r\n3,Invalid phone,Kiran,98765,Bhor\r\n',
  );
});

test('after a dropped connection, Retry finishes the import', async () => {
  const phone = await preview(peopleCsv(3));
  phone.line.cut();
  await tap('Import');
  await screen.findByText(/^The server could not be reached/);

  phone.line.mend();
  await tap('Retry');

  expect(await screen.findByLabelText('Created: 3')).toBeOnTheScreen();
});

test('offline, the preview stays and says that importing must wait', async () => {
  const phone = await preview(peopleCsv(3));

  act(() => phone.goOffline());

  expect(await screen.findByText(/^Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('a file over 2 MB is refused without being read', async () => {
  const phone = await openApp(team.admin);
  phone.fileToPick = { name: 'video.mp4', size: 500_000_000, read: jest.fn() };

  await openImport();
  await tap('Choose a file');

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(phone.fileToPick.read).not.toHaveBeenCalled();
});

test('the sample file imports with nothing left unread', async () => {
  const phone = await openApp(team.admin);

  await openImport();
  await tap('Get a sample file');

  expect(checkImport(readTextFile((await sharedFile(phone)).bytes).table)).toMatchObject({
    created: 2,
    invalid: 0,
    unread: [],
  });
});

test('an Agent undoes their own past import, and sees who was kept', async () => {
  await importCsv(team, team.agent, peopleCsv(3), { fileName: 'expo.csv' });
  const [workedOn] = await leadsIn(team);
  await team.data.leads.doc(workedOn.id).update({ revision: 2 });
  await openApp(team.agent);

  await openImport();
  await tap('Undo expo.csv');
  await tap('Undo import');

  expect(await screen.findByText(/Undone: 2 removed, 1 kept \(Lead 0\)/)).toBeOnTheScreen();
});
