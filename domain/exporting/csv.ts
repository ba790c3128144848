import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { joinBytes } from './bytes';
import type { Cell, ExportColumn, SheetWriter } from './columns';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel shows Hindi as nonsense. */
const BYTE_ORDER_MARK = Uint8Array.of(0xef, 0xbb, 0xbf);

/**
 * Papa leads these with an apostrophe. That keeps a formula from running and a
 * phone from being rounded, and an import takes it off again.
 */
const NEEDS_GUARD = /^(?:'*[=+@-]|[\t\r])/;

export function createCsvWriter(columns: readonly ExportColumn[]): SheetWriter {
  const parts = [BYTE_ORDER_MARK, asLines([columns.map(column => column.heading)])];
  return {
    add: rows => parts.push(asLines(rows)),
    finish: () => joinBytes(parts),
  };
}

/** A small file, written at once. */
export function csvFile(name: string, rows: Cell[][]) {
  return {
    name: `${name}.csv`,
    mimeType: CSV_MIME_TYPE,
    bytes: joinBytes([BYTE_ORDER_MARK, asLines(rows)]),
  };
}

function asLines(rows: Cell[][]): Uint8Array {
  return utf8fromStringLoose(`${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`);
}
