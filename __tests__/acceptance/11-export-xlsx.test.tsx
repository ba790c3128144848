import { readSheet } from 'read-excel-file/node';
import { openFromLeads, sharedFile } from '../importing/steps';
import { openApp, tap } from '../support/app';
import { createWorkspace } from '../support/server';

test('exporting four leads shares a workbook with a header and four rows', async () => {
  const names = ['=SUM(A1)', 'Aarav Kelkar', 'Bhavna Suri', 'सुरभि त्रिवेदी'];
  const { admin, addLeads } = await createWorkspace();
  await addLeads(names.map(name => ({ name })));
  const phone = await openApp(admin);

  await openFromLeads('Export');
  await tap('Export 4 leads');

  const file = await sharedFile(phone);
  const [header, ...rows] = await readSheet(file.bytes);
  expect(file.name).toMatch(/\.xlsx$/);
  expect(header.slice(0, 3)).toEqual(['Name', 'Phone', 'Email']);
  expect(rows.map(([name]) => name).sort()).toEqual(names);
});
