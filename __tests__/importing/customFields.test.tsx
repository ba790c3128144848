import { screen } from '@testing-library/react-native';
import { readSheet } from 'read-excel-file/node';
import { openFromLeads, pickFile, sharedFile } from '../importing/steps';
import { leadsIn } from '../importing/support';
import { openApp, tap } from '../support/app';
import { createWorkspace } from '../support/server';

const field = (id, label, type, more) => ({
  id,
  label,
  type,
  choices: [],
  removed: false,
  ...more,
});

let workspace;
beforeEach(async () => {
  workspace = await createWorkspace();
  await workspace.data.workspace.update({
    customFields: [
      field('budget', 'Budget', 'number'),
      field('visit', 'Site visit', 'date'),
      field('size', 'Size', 'choice', { choices: ['2 BHK'] }),
      field('old', 'Old code', 'text', { removed: true }),
    ],
  });
});

test('columns named like custom fields are imported into them', async () => {
  const phone = await openApp(workspace.admin);

  await pickFile(phone, 'Name,Phone,BUDGET,site_visit,Size\nAsha,9876500101,45 L,3/4/2027,2 bhk');
  await tap('Preview');
  await tap('Import');

  await screen.findByLabelText('Created: 1');
  expect(await leadsIn(workspace)).toMatchObject([
    { dealValue: null, custom: { budget: '4500000', visit: '2027-04-03', size: '2 BHK' } },
  ]);
});

test('an export ends with the custom fields in use, as real cells', async () => {
  await workspace.addLead({
    custom: { budget: '4500000', visit: '2027-04-03', size: '2 BHK', old: 'X1' },
  });
  const phone = await openApp(workspace.admin);

  await openFromLeads('Export');
  await tap('Export 1 lead');

  const rows = await readSheet((await sharedFile(phone)).bytes);
  expect(rows.map(row => row.slice(-3))).toEqual([
    ['Budget', 'Site visit', 'Size'],
    [4500000, new Date('2027-04-03'), '2 BHK'],
  ]);
});
