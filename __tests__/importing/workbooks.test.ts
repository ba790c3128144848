import { strToU8, unzipSync, zipSync } from 'fflate';
import XLSX from 'xlsx/dist/xlsx.mini.min';
import { readWorkbook } from '../../domain/importing/calls';
import { callAs, createWorkspace, refusal } from '../support/server';
import { clientBook, sampleFile } from './support';

const SAMPLE = sampleFile('workbook-renamed.csv');

let admin;
beforeAll(async () => {
  ({ admin } = await createWorkspace());
});

const read = (bytes, member = admin, sheet = null) =>
  callAs(member, readWorkbook, { base64: Buffer.from(bytes).toString('base64'), sheet });

function workbookOf(sheets) {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  return XLSX.write(book, { type: 'array', bookType: 'xlsx' });
}

function withSheetData(xml) {
  const sheet = strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`);
  return zipSync({ ...unzipSync(SAMPLE), 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

test('number and date cells are read as the text that a CSV file would have', async () => {
  const day = { t: 'n', v: 46480, z: 'm/d/yy' };
  const time = { t: 'n', v: 46480.604166666664, z: 'm/d/yy h:mm' };
  const rows = [
    ['Site visits'],
    [],
    ['Name', 'Phone', 'Close', 'Created'],
    ['आशा', 919876500101, day, time],
  ];

  const { table } = await read(workbookOf({ Visits: rows }));

  expect(table.rows).toEqual([
    { number: 4, cells: ['आशा', '919876500101', '2027-04-03', '2027-04-03 14:30:00'] },
  ]);
});

test('of several sheets, the one with leads is read and named', async () => {
  const workbook = workbookOf({
    Cover: [['Sample Realty']],
    January: [
      ['Name', 'Phone'],
      ['Asha', '9876500101'],
    ],
  });

  expect(await read(workbook)).toMatchObject({
    sheet: 2,
    sheets: [{ name: 'Cover' }, { name: 'January' }],
    table: { headings: ['Name', 'Phone'] },
  });
});

test('a hidden sheet is read when the member chooses it', async () => {
  const { table, sheets } = await read(clientBook('hidden-first-sheet.xlsx'), admin, 1);

  expect([sheets[0].isHidden, table.rows[0].cells[2]]).toEqual([true, 'Agra']);
});

test('a phone in a cell that is formatted as a date keeps its digits', async () => {
  const phone = { t: 'n', v: 9876500101, z: 'm/d/yy' };

  const { table } = await read(
    workbookOf({
      Leads: [
        ['Name', 'Phone'],
        ['Asha', phone],
      ],
    }),
  );

  expect(table.rows[0].cells).toEqual(['Asha', '9876500101']);
});

test.each([
  '<c r="C1" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
  '<c r="C1" t="e"/>',
  '<c r="C1" t="str"><f>A1</f></c>',
  '<c r="C1"><v>NaN</v></c>',
  '<c r="C1"><v>#N/A</v></c>',
])('the odd cell %s does not spoil its row', async cell => {
  const lead = '<c r="A1" t="str"><v>Asha</v></c><c r="B1"><v>9876500101</v></c>';

  const { table } = await read(withSheetData(`<row r="1">${lead}${cell}</row>`));

  expect(table.rows[0].cells.slice(0, 2)).toEqual(['Asha', '9876500101']);
});

test.each([
  ['has no cells', 'empty', () => withSheetData('')],
  ['is cut short', 'badWorkbook', () => SAMPLE.subarray(0, 900)],
  [
    'is some other zip file',
    'badWorkbook',
    () => zipSync({ 'word/document.xml': strToU8('<a/>') }),
  ],
  ['is over 2 MB', 'tooLarge', () => Buffer.alloc(2 * 1024 * 1024 + 1)],
  ['unpacks to 25 MB', 'workbookTooLarge', () => withSheetData(' '.repeat(25 * 1024 * 1024))],
  [
    'has a value in its farthest corner',
    'workbookTooLarge',
    () => withSheetData('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('a workbook that %s is refused as %s', async (_, code, make) => {
  await expect(read(make())).rejects.toMatchObject(refusal(code));
});

test('a stranger cannot have a workbook read', async () => {
  await expect(read(SAMPLE, null)).rejects.toMatchObject({ code: 'unauthenticated' });
});
