import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkFileSize } from '../../domain/importing/limits';
import { isWorkbook, readTextFile } from '../../domain/importing/readFile';
import { Refusal } from '../../domain/refusal';
import { readWorkbookBytes } from '../../functions/src/importing/workbook';
import { createTranslator } from '../../src/i18n';
import { checkImport } from '../checkImport';

const KEEP_MATCHES = '--keep-matches';

const print = (answer: object) => console.log(JSON.stringify(answer, null, 2));

function stopWithUsage(fault: string): never {
  console.error(`${fault}\nUsage: npm run -s import:check -- FILE [${KEEP_MATCHES}]`);
  process.exit(2);
}

async function check(words: string[]) {
  const [file = '', unknown] = words.filter(word => word !== KEEP_MATCHES);
  if (unknown) stopWithUsage(`${unknown} is not an option.`);
  // npm runs a script from the project's root, and names the folder it was typed in.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) stopWithUsage(`${path} is not a file.`);

  checkFileSize(stats.size);
  const bytes = readFileSync(path);
  const { table } = isWorkbook(bytes) ? await readWorkbookBytes(bytes) : readTextFile(bytes);
  return checkImport(table, words.includes(KEEP_MATCHES) ? 'keep' : 'skip');
}

check(process.argv.slice(2)).then(print, error => {
  if (!(error instanceof Refusal)) throw error;
  const { area, code, params } = error.reason;
  const { t } = createTranslator('en');
  print({ refused: t(`${area}.refusals.${code}`, { ...params, defaultValue: code }) });
  process.exitCode = 1;
});
