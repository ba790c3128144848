import { readSheet } from 'read-excel-file/node';
import { expect, test } from './support/fixtures';

async function openFromLeads(phone, item) {
  await phone.openTab('Leads');
  await phone.tap('More');
  await phone.tap(item);
}

test('an Admin imports an untidy sheet, sees its leads arrive, and undoes the import', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.admin);
  await openFromLeads(phone, /^Import/);
  await phone.photograph('import');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles('__tests__/fixtures/lead-files/excel-title-rows-rupees.csv');

  await expect(phone.control('Name: Client Name')).toBeVisible();
  await phone.photograph('import-columns');
  await phone.tap('Preview');
  await expect(phone.page.getByLabel('To create: 7')).toBeVisible();
  await phone.photograph('import-preview');
  await phone.tap('Import');
  await expect(phone.page.getByLabel('Created: 7')).toBeVisible();
  await phone.photograph('import-summary');
  await phone.tap('View leads');
  await expect(phone.text('207 leads')).toBeVisible();

  await openFromLeads(phone, /^Import/);
  await phone.tap('Undo excel-title-rows-rupees.csv');
  await phone.photograph('import-undo');
  await phone.tap('Undo import');
  await expect(phone.text(/Undone: 7 removed, 0 kept/)).toBeVisible();
});

test('an Admin exports every lead as a workbook, offline', async ({ phone, demo, context }) => {
  await phone.signIn(demo.admin);
  await openFromLeads(phone, 'Export');
  await expect(phone.control('Export 200 leads')).toBeVisible();
  await phone.photograph('export');
  await context.setOffline(true);

  const download = phone.page.waitForEvent('download');
  await phone.tap('Export 200 leads');

  const [, ...rows] = await readSheet(await (await download).path());
  expect(rows.map(([name]) => name).sort()).toEqual(demo.leads.map(lead => lead.name).sort());
});
