import { readSheet } from 'read-excel-file/node';
import { exportFileName, FILE_FORMATS } from './formats';

function written(format, kind, ...slices) {
  const writer = FILE_FORMATS[format].createWriter(
    [{ heading: 'Heading', kind }],
    slices.flat().length,
  );
  slices.forEach(cells => writer.add(cells.map(cell => [cell])));
  return Buffer.from(writer.finish());
}

test.each([
  ['text', 'सुरभि त्रिवेदी', 'सुरभि त्रिवेदी'],
  ['text', '+919876500101', '+919876500101'],
  ['text', '=SUM(A1)', '=SUM(A1)'],
  ['amount', 82500.5, 82500.5],
  ['day', '2027-04-03', new Date('2027-04-03')],
  ['time', '2027-04-03 18:00:00', new Date('2027-04-03T18:00Z')],
])('a workbook holds the %s %s as a cell of that kind', async (kind, cell, read) => {
  expect(await readSheet(written('xlsx', kind, [cell]))).toEqual([['Heading'], [read]]);
});

test('a workbook written in slices has every row, in order, under one header', async () => {
  const rows = await readSheet(written('xlsx', 'number', [1, 2], [3], [4, 5]));

  expect(rows.flat()).toEqual(['Heading', 1, 2, 3, 4, 5]);
});

test('a CSV file starts with the mark that makes Excel read Hindi', () => {
  expect(String(written('csv', 'text', ['सुरभि']))).toBe('\ufeffHeading\r\nसुरभि\r\n');
});

test.each(['=SUM(A1)', '+919876500101', '-1+1', '@A1'])('a CSV file marks %s as text', cell => {
  expect(String(written('csv', 'text', [cell]))).toContain(`\r\n"'${cell}"\r\n`);
});

test('a file’s name keeps Hindi and drops what a path would misread', () => {
  expect(exportFileName('leads ../मोहित, 100%', 'csv', new Date(2027, 3, 3))).toBe(
    'DealDori-leads-मोहित-100-2027-04-03.csv',
  );
});
