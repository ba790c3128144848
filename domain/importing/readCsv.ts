import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { isKnownHeading } from './headings';
import { checkFileSize, IMPORT_LIMITS } from './limits';
import { refuseImport } from './refusals';
import { findTable, TOP_ROWS, type Table } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an .xls file, and any workbook that has a password. */
const OLD_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel obeys this line and does not show it, so it has no row number. */
const SEP_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
/** The apostrophe that an export, ours included, puts before text that could run as a formula. */
const FORMULA_GUARD = /^'(?='*[=+@-])/;

/** Goes by the bytes, since a workbook is often renamed to end in .csv. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return startsWith(bytes, ZIP_SIGNATURE);
}

/** The table in a CSV file. Throws a Refusal that names the cause if there is none to import. */
export function readCsv(bytes: Uint8Array): Table {
  checkFileSize(bytes.length);
  if (isWorkbook(bytes)) throw refuseImport('workbookAsCsv');
  if (startsWith(bytes, OLD_OFFICE_SIGNATURE)) throw refuseImport('oldWorkbook');

  const whole = decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (whole.includes('\0')) throw refuseImport('notUnicode');
  const text = whole.replace(SEP_LINE, '');
  const delimiter = SEP_LINE.exec(whole)?.[1] ?? likeliestDelimiter(text);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const table = findTable(data.map(cells => cells.map(cell => cell.replace(FORMULA_GUARD, ''))));
  // A stray quote swallows the rows after it, so reading on would lose leads unseen.
  if (errors[0]) throw refuseImport('brokenQuotes', { row: (errors[0].row ?? 0) + 1 });
  return table;
}

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, at) => bytes[at] === byte);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuseImport('notUnicode');
  }
}

/** The one that shows the most known headings. Papa's own guess is misled by titles and by commas in cells. */
function likeliestDelimiter(text: string): string {
  const trials = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: TOP_ROWS });
    const split = data.filter(cells => cells.length > 1);
    const known = split.map(
      cells => cells.slice(0, IMPORT_LIMITS.columns).filter(isKnownHeading).length,
    );
    return { delimiter, headings: Math.max(1, ...known), rows: split.length };
  });
  return trials.reduce((best, trial) =>
    (trial.headings - best.headings || trial.rows - best.rows) > 0 ? trial : best,
  ).delimiter;
}
