import { readCsv } from './readCsv';
import { rejectedRows } from './rejectedRows';

test('a month-first date keeps its meaning without the row that proved it', () => {
  const table = readCsv(Buffer.from('Name,Phone,Close\nAsha,98765,3/4/2027\nKiran,,5/28/2027'));
  const rejections = [{ row: 2, cause: 'badPhone' }];

  const [row] = rejectedRows(table, rejections, { expectedCloseDate: [2] }, { customFields: [] });

  expect(row.cells).toEqual(['Asha', '98765', '4/3/2027']);
});
