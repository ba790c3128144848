import { readSheet } from 'read-excel-file/node';
import { expect, test } from './support/fixtures';

async function openFromLeads(phone, item) {
  await phone.openTab('Leads');
  await phone.tap('More');
  await phone.tap(item);
}

const OFFICE_SHEET = `Client Name,Mobile,Policy No,Plan,Premium,Renewal Date,Status,Agent,Source,Follow up
Jayant Kale,9876503401,004512345,Term cover,"48,000",18/02/27,Booked,Priya,Expo,10/01/2028
Jayant Kale,9876503401,004598760,Family health,"22,500",03/05/27,Visit done,Priya,Expo,01/13/2028
Kumud Kale,9876503401,004577001,Endowment,"31,000",25/01/27,Hot,Raju,referral,
Ojas Karnik,98765,004577002,Term cover,"12,000",25/03/27,Not interested,,,`;

async function pickFile(phone, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles(file);
}

test('an Admin imports an untidy sheet, sees its leads arrive, and undoes the import', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.admin);
  await openFromLeads(phone, /^Import/);
  await phone.photograph('import');
  await pickFile(phone, '__tests__/fixtures/client-books/android-phonebook.vcf');
  await phone.tap(/Milind Tambe/, 'checkbox');
  await phone.photograph('import-phonebook');
  await phone.tap('Another file');
  await pickFile(phone, {
    name: 'register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(OFFICE_SHEET),
  });

  await expect(phone.control('Name: Client Name')).toBeVisible();
  await phone.photograph('import-columns');
  await phone.tap(/^Renewal Date/);
  await phone.photograph('import-column-choice');
  await phone.tap(/^New custom field/, 'radio');
  await phone.photograph('import-new-field');
  await phone.tap('Add field');
  await expect(phone.control('Renewal Date: Renewal Date')).toBeVisible();
  await phone.text(/is read month first/).scrollIntoViewIfNeeded();
  await phone.photograph('import-dates');
  await phone.text('Owners in the file').scrollIntoViewIfNeeded();
  await phone.photograph('import-words');
  await phone.tap('Preview');
  await expect(phone.page.getByLabel('To create: 1')).toBeVisible();
  await phone.photograph('import-preview');
  await phone.tap(/^Keep them/, 'radio');
  await phone.text('Another deal of the same person').scrollIntoViewIfNeeded();
  await phone.photograph('import-rows');
  await phone.tap('Import');
  await expect(phone.page.getByLabel('Created: 3')).toBeVisible();
  await phone.photograph('import-summary');
  await phone.tap('View leads');
  await expect(phone.text('203 leads')).toBeVisible();

  await openFromLeads(phone, /^Import/);
  await phone.tap('Undo register.csv');
  await phone.photograph('import-undo');
  await phone.tap('Undo import');
  await expect(phone.text(/Undone: 3 removed, 0 kept/)).toBeVisible();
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
