import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { checkImport } from '../../dev/checkImport';
import { isWorkbook, readTextFile } from '../../domain/importing/readFile';
import { readWorkbookBytes } from '../../functions/src/importing/workbook';
import clientBooks from '../fixtures/client-books/expected.json';
import leadFiles from '../fixtures/lead-files/expected.json';

const pathOf = name => `__tests__/fixtures/${name}`;
const readable = [
  ...Object.entries(leadFiles).map(([name, answer]) => [`lead-files/${name}`, answer]),
  ...Object.entries(clientBooks).map(([name, answer]) => [`client-books/${name}`, answer]),
].filter(([, answer]) => !answer.refused && !answer.orRefused);

const OUR_WORDS = { 'phone in scientific notation lost digits': 'Excel dropped digits' };

async function check(name, onMatch) {
  const bytes = readFileSync(pathOf(name));
  const { table } = isWorkbook(bytes) ? await readWorkbookBytes(bytes) : readTextFile(bytes);
  return checkImport(table, onMatch);
}

test.each(readable)(
  '%s gives its expected answer with the suggested choices',
  async (name, answer) => {
    const { shape, assumes, options, leads, invalidRows, ...wanted } = answer;

    const result = await check(name, options?.includes('--keep-matches') ? 'keep' : 'skip');

    const withKept = result.leads.map((lead, at) => ({
      ...lead,
      kept: leads[at]?.kept?.filter(text => JSON.stringify(lead).includes(text)),
    }));
    expect({ ...result, leads: withKept }).toMatchObject({
      ...wanted,
      leads,
      ...(invalidRows && {
        invalidRows: invalidRows.map(({ row, cause }) => ({
          row,
          cause: expect.stringMatching(new RegExp(`^${OUR_WORDS[cause] ?? cause}`, 'i')),
        })),
      }),
    });
  },
);

test('a workbook that was renamed to .csv is read as the workbook it is', async () => {
  expect((await check('lead-files/workbook-renamed.csv')).created).toBe(5);
});

test.each([
  ['lead-files/excel-windows-1252.csv', 'notUnicode'],
  ['client-books/web-page-named-xls.xls', 'webPage'],
])('%s is refused as %s', async (name, code) => {
  await expect(check(name)).rejects.toThrow(`importing.${code}`);
});

describe('import:check', () => {
  function run(name, ...options) {
    const words = ['run', '-s', 'import:check', '--', pathOf(name), ...options];
    const { status, stdout } = spawnSync('npm', words);
    return { status, ...JSON.parse(stdout) };
  }

  test('prints a file’s answer as JSON', () => {
    expect(run('client-books/policy-register.csv', '--keep-matches')).toMatchObject({
      status: 0,
      created: 3,
      skipped: 1,
    });
  });

  test('prints why a file is refused, and fails', () => {
    expect(run('client-books/web-page-named-xls.xls')).toEqual({
      status: 1,
      refused: expect.stringContaining('save it as .xlsx'),
    });
  });
});
