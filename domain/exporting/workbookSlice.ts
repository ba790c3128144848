import { unzipSync, type Unzipped } from 'fflate';
import type { CellObject } from 'xlsx';
import XLSX from 'xlsx/dist/xlsx.mini.min';
import { SPREADSHEET_DAYS_TO_1970 } from '../readers/date';
import { DAY } from '../time';
import type { Cell, ColumnKind, ExportColumn } from './columns';

/** The two for dates name Excel's built-in ones, which it shows in the reader's own order. */
const FORMATS: Record<ColumnKind, string> = {
  text: '@',
  number: 'General',
  amount: '#,##0.00',
  day: 'm/d/yy',
  time: 'm/d/yy h:mm',
};

/** In characters. */
const WIDTHS: Record<ColumnKind, number> = { text: 22, number: 14, amount: 18, day: 20, time: 20 };

/** Excel reads `_x0041_` as a character's code unless its first mark is itself written so. */
const CHARACTER_CODE = /_(?=x[\da-f]{4}_)/gi;

/** The cells from one row to another, both counted from 0, such as `A1:R201`. */
export function rangeOf(
  columns: readonly ExportColumn[],
  firstRow: number,
  lastRow: number,
): string {
  return XLSX.utils.encode_range({ r: firstRow, c: 0 }, { r: lastRow, c: columns.length - 1 });
}

/**
 * The parts of a workbook that has these rows at their place in the whole sheet,
 * with the header just above them. The header carries each column's format, so
 * that every slice numbers its styles alike.
 */
export function writeSlice(
  columns: readonly ExportColumn[],
  rows: Cell[][],
  rowsBefore: number,
): Unzipped {
  const grid: (CellObject | undefined)[][] = [];
  grid[rowsBefore] = columns.map(({ heading, kind }) => textCell(heading, kind));
  for (const row of rows) grid.push(columns.map(({ kind }, at) => cellOf(row[at] ?? null, kind)));

  const sheet = Object.assign(grid, {
    '!ref': rangeOf(columns, rowsBefore, rowsBefore + rows.length),
    '!cols': columns.map(({ kind }) => ({ wch: WIDTHS[kind] })),
  });
  const book = { SheetNames: ['Leads'], Sheets: { Leads: sheet } };
  return unzipSync(new Uint8Array(XLSX.write(book, { type: 'array', bookType: 'xlsx' })));
}

function cellOf(value: Cell, kind: ColumnKind): CellObject | undefined {
  if (value === null) return undefined;
  if (typeof value === 'number') return { t: 'n', v: value, z: FORMATS[kind] };
  if (kind !== 'day' && kind !== 'time') return textCell(value, kind);

  // A date cell has no zone. xlsx's own conversion of a Date is some seconds off in India's.
  const time = Date.parse(kind === 'day' ? value : `${value.replace(' ', 'T')}Z`);
  return Number.isNaN(time)
    ? textCell(value, kind)
    : cellOf(time / DAY + SPREADSHEET_DAYS_TO_1970, kind);
}

function textCell(text: string, kind: ColumnKind): CellObject {
  return { t: 's', v: text.replace(CHARACTER_CODE, '_x005F_'), z: FORMATS[kind] };
}
