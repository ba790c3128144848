import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { checkImport } from '../../dev/checkImport';
import expected from '../fixtures/lead-files/expected.json';

const pathOf = name => `__tests__/fixtures/lead-files/${name}`;
const readable = Object.entries(expected).filter(
  ([, answer]) => !answer.refused && !answer.orRefused,
);

const OUR_WORDS = { 'phone in scientific notation lost digits': 'Excel dropped digits' };

test.each(readable)('%s gives its expected answer with the suggested mapping', (name, answer) => {
  const { shape, assumes, invalidRows, ...wanted } = answer;

  const { alsoMapped, unread, ...result } = checkImport(readFileSync(pathOf(name)));

  expect(result).toEqual({
    ...wanted,
    invalidRows: invalidRows.map(({ row, cause }) => ({
      row,
      cause: expect.stringMatching(new RegExp(`^${OUR_WORDS[cause] ?? cause}`, 'i')),
    })),
  });
});

test.each([
  ['excel-windows-1252.csv', 'notUnicode'],
  ['workbook-renamed.csv', 'workbookAsCsv'],
])('%s is refused as %s', (name, code) => {
  expect(() => checkImport(readFileSync(pathOf(name)))).toThrow(`importing.${code}`);
});

describe('import:check', () => {
  function check(name) {
    const { status, stdout } = spawnSync('npm', ['run', '-s', 'import:check', '--', pathOf(name)]);
    return { status, ...JSON.parse(stdout) };
  }

  test('prints a file’s answer as JSON', () => {
    expect(check('acceptance-check-3.csv')).toMatchObject({ status: 0, created: 7, skipped: 2 });
  });

  test('prints why a file is refused, and fails', () => {
    expect(check('workbook-renamed.csv')).toEqual({
      status: 1,
      refused: expect.stringContaining('Excel workbook'),
    });
  });
});
