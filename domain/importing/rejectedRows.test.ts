import { checkImport } from '../../dev/checkImport';
import { readCsv } from './readCsv';
import { rejectedRows } from './rejectedRows';

test('a month-first date keeps its meaning without the row that proved it', () => {
  const table = readCsv('Name,Phone,Close\nAsha,98765,3/4/2027\nKiran,,5/28/2027');
  const rejections = [{ row: 2, cause: 'badPhone' }];
  const choices = { mapping: { expectedCloseDate: [2] }, dateOrders: {} };

  const [row] = rejectedRows(table, rejections, choices, { customFields: [] });

  expect(row.cells).toEqual(['Asha', '98765', '4/3/2027']);
});

test.each(['Row,Problem,Peyar,Kaipesi', 'पंक्ति,दिक्कत,,'])(
  'a mended file headed “%s” gives the lead, and nothing of its old problem',
  header => {
    const { leads, invalid } = checkImport(readCsv(`${header}\n3,Invalid phone,Asha,9876500101`));

    expect([leads, invalid]).toEqual([[{ name: 'Asha', phone: '+919876500101', email: null }], 0]);
  },
);
