import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { Refusal } from '../../domain/refusal';
import { createTranslator } from '../../src/i18n';
import { checkImport } from '../checkImport';

const print = (answer: object) => console.log(JSON.stringify(answer, null, 2));

// npm runs a script from the project's root, and names the folder it was typed in.
const path = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
  console.error(`${path} is not a file.\nUsage: npm run -s import:check -- FILE`);
  process.exit(2);
}

try {
  print(checkImport(readFileSync(path)));
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  const { area, code, params } = error.reason;
  print({
    refused: createTranslator('en').t(`${area}.refusals.${code}`, {
      ...params,
      defaultValue: code,
    }),
  });
  process.exitCode = 1;
}
