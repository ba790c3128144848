import { act, screen } from '@testing-library/react-native';
import { choose, openApp, tap } from '../support/app';
import { createTeam } from '../support/server';
import { pickFile } from './steps';
import { clientBook, leadsIn } from './support';

let team, phone;
beforeEach(async () => {
  team = await createTeam();
  phone = await openApp(team.admin);
});

async function finish() {
  await tap('Import');
  await screen.findByText('Import finished');
  return leadsIn(team);
}

test('an adviser brings in a register as clients, with a new field and a column left out', async () => {
  await pickFile(phone, clientBook('policy-register.csv'));
  await tap(/^These are existing clients/, 'switch');
  await tap(/^DOB/);
  await tap(/^New custom field/, 'radio');
  await tap('Add field');
  await screen.findByRole('button', { name: 'DOB: DOB' });
  await tap(/^Plan/);
  await tap(/^Leave out/, 'radio');
  await tap('Preview');
  await screen.findByText(/^2 skipped rows differ/);
  await tap(/^Keep them/, 'radio');

  const [, , wife] = await finish();

  expect({ ...wife, custom: Object.values(wife.custom) }).toMatchObject({
    stageId: 'won',
    custom: ['1970-11-02'],
    lastRemark: 'Remarks: his wife Policy No: 004577001 Renewal Date: 25/01/27',
  });
  expect(screen.getByText('Kumud Kale · Row 4')).toBeOnTheScreen();
});

test('a member matches a word of the sheet’s own, and overrules a month-first slip', async () => {
  await pickFile(
    phone,
    'Name,Phone,Status,Close\nAsha,9876500101,Visited,10/01/2027\nKiran,9876500102,visited,01/13/2027',
  );
  await tap(/^Visited/);
  await tap('Stage: Demo', 'radio');
  await screen.findByText(/because row 3 has 01\/13\/2027/);
  await tap('Day first', 'tab');
  await tap('Preview');

  expect(await finish()).toMatchObject([
    { stageId: 'demo', expectedCloseDate: '2027-01-10' },
    { stageId: 'demo', expectedCloseDate: null },
  ]);
});

test('a member chooses another sheet of a workbook', async () => {
  await pickFile(phone, clientBook('hidden-first-sheet.xlsx'));

  await choose('Sheet', /^Sheet1/);

  expect(await screen.findByText('For example: Agra')).toBeOnTheScreen();
});

test('of a phonebook that another app opened, only those ticked are taken', async () => {
  await screen.findByRole('tab', { name: /Leads/ });
  act(() => phone.openWithApp('contacts.vcf', clientBook('android-phonebook.vcf')));
  await tap(/Milind Tambe/, 'checkbox');
  await tap('Continue');
  await tap('Preview');

  expect(await finish()).toMatchObject([{ name: 'Milind Tambe', company: 'Tambe Motors' }]);
});
