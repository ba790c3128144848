import { readTextFile } from './readFile';

const read = content => readTextFile(Buffer.from(content)).table;
const ASHA = ['Asha', '9876500101'];

test.each([
  ['commas', 'Name,Phone\nAsha,9876500101'],
  ['semicolons', 'Name;Phone\r\nAsha;9876500101\r\n'],
  ['tabs and old Mac line ends', 'Name\tPhone\rAsha\t9876500101\r'],
  ['a sep= line', 'sep=|\nName|Phone\nAsha|9876500101'],
  ['big-endian UTF-16', Buffer.from('\ufeffName,Phone\nAsha,9876500101', 'utf16le').swap16()],
])('a file with %s gives the same table', (_, content) => {
  expect(read(content)).toEqual({
    headings: ['Name', 'Phone'],
    rows: [{ number: 2, cells: ASHA }],
  });
});

test('a title with the firm’s own phone is not taken for the header or a lead', () => {
  const table = read('Sample Realty, Pune;\nContact;9876500999\n\nName;Phone\nAsha;9876500101');

  expect(table.rows).toEqual([{ number: 5, cells: ASHA }]);
});

test('a header in unknown words is the row above the first lead', () => {
  expect(read('Peyar,Kaipesi\nAsha,9876500101').headings).toEqual(['Peyar', 'Kaipesi']);
});

test('a file with no header loses no row, even if its first is invalid', () => {
  expect(read('Kiran,98765\nAsha,9876500101').rows).toHaveLength(2);
});

test('a header repeated where two files were joined is passed over', () => {
  expect(read('Name,Phone\nAsha,9876500101\nName,Phone').rows).toHaveLength(1);
});

test('5,000 rows are within the limit', () => {
  expect(read(`Name,Phone\n${'Asha,9876500101\n'.repeat(5000)}`).rows).toHaveLength(5000);
});

test.each([
  ['nothing', 'empty', ''],
  ['only a header', 'empty', 'Name,Phone\n,\n'],
  ['5,001 rows', 'tooManyRows', `Name,Phone\n${'Asha,9876500101\n'.repeat(5001)}`],
  ['501 columns', 'tooManyColumns', 'a,'.repeat(501)],
  ['over 2 MB', 'tooLarge', Buffer.alloc(2 * 1024 * 1024 + 1, 'a')],
  [
    'long headings on every row',
    'tooMuchText',
    `Name,Phone,${'a'.repeat(3000)}\n${'A,1,x\n'.repeat(5000)}`,
  ],
  ['a web page', 'webPage', '<table><tr><td>Name</td><td>Phone</td></tr></table>'],
  ['a letter', 'notTable', 'Dear Asha,\nHello, and thank you.\n'],
  ['JSON', 'notTable', JSON.stringify([{ name: 'Asha', phone: '9876500101' }], null, 2)],
  ['a picture', 'notUnicode', [0x89, 0x50, 0x4e, 0x47]],
  ['UTF-16 with no byte order mark', 'notUnicode', Buffer.from('Name,Phone', 'utf16le')],
  ['an old .xls', 'oldWorkbook', [0xd0, 0xcf, 0x11, 0xe0, 0]],
])('%s is refused as %s', (_, code, content) => {
  expect(() => read(content)).toThrow(`importing.${code}`);
});

test('a quote that would swallow later rows is refused, with its row', () => {
  expect(() => read('Name,Phone\nAsha,9876500101\n"Raju,9876500102\nKiran,9876500103')).toThrow(
    expect.objectContaining({
      reason: { area: 'importing', code: 'brokenQuotes', params: { row: 3 } },
    }),
  );
});
