import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { createWorkspace, services } from '../support/server';
import { importCsv, leadsIn, peopleCsv } from './support';

let workspace;
beforeEach(async () => {
  workspace = await createWorkspace();
  await recordOptOut(services, workspace.data, { phone: '+919876500000', email: null });
});

const optedOutNames = async () =>
  (await leadsIn(workspace)).filter(lead => lead.optedOutAt !== null).map(lead => lead.name);

test('an imported lead whose address had opted out shows that at once', async () => {
  await importCsv(workspace, workspace.admin, peopleCsv(3));

  expect(await optedOutNames()).toEqual(['Lead 0']);
});

test('so does a lead that an update gives such an address', async () => {
  await workspace.addLead({ email: 'kiran@example.com' });
  const csv = 'Name,Phone,Email\nKiran Rao,9876500000,kiran@example.com';

  await importCsv(workspace, workspace.admin, csv, { onMatch: 'update' });

  expect(await optedOutNames()).toEqual(['Kiran Rao']);
});
