import { strToU8, unzipSync, zipSync } from 'fflate';
import XLSX from 'xlsx/dist/xlsx.mini.min';
import { readWorkbook } from '../../domain/importing/calls';
import { callAs, createWorkspace, refusal } from '../support/server';
import { sampleFile } from './support';

const SAMPLE = sampleFile('workbook-renamed.csv');

let admin;
beforeAll(async () => {
  ({ admin } = await createWorkspace());
});

const read = (bytes, member = admin) =>
  callAs(member, readWorkbook, { base64: Buffer.from(bytes).toString('base64') });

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
    sheetName: 'January',
    table: { headings: ['Name', 'Phone'] },
  });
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
