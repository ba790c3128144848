import { z } from 'zod';
import { readEmails } from '../readers/email';
import { readPhones, type Listing } from '../readers/phone';
import { tidyText } from '../readers/text';
import { isKnownHeading, isOurRejectedRows } from './headings';
import { IMPORT_LIMITS } from './limits';
import { refuseImport } from './refusals';

/** How far down a file its header is looked for. */
export const TOP_ROWS = 40;

const cellsSchema = z.array(z.string()).max(IMPORT_LIMITS.columns);

const rowSchema = z.object({
  /** As a spreadsheet shows it. */
  number: z.int().min(1),
  /** Up to the last one that is filled. */
  cells: cellsSchema,
});
export type TableRow = z.infer<typeof rowSchema>;

export const tableSchema = z.object({
  /** Empty for a column that has none. */
  headings: cellsSchema,
  rows: z
    .array(rowSchema)
    .min(1)
    .max(IMPORT_LIMITS.rows)
    .refine(rows => new Set(rows.map(row => row.number)).size === rows.length),
});
export type Table = z.infer<typeof tableSchema>;

/** The table in a sheet's cells. Titles above it, blank rows and repeats of its header are passed over. */
export function findTable(grid: readonly string[][]): Table {
  const filled = filledRows(grid);
  if (filled.length === 0) throw refuseImport('empty');
  const width = filled.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  if (width > IMPORT_LIMITS.columns)
    throw refuseImport('tooManyColumns', { limit: IMPORT_LIMITS.columns });

  const header = findHeader(filled.slice(0, TOP_ROWS));
  const rows = filled.filter(row => row.number > header.number && !hasSameCells(row, header));
  const written = header.cells.length > 0 ? grid[header.number - 1] : undefined;
  const table = { headings: written?.slice(0, width).map(tidyText) ?? Array(width).fill(''), rows };
  checkTableSize(table);
  return table;
}

export function checkTableSize({ headings, rows }: Table): void {
  if (rows.length === 0) throw refuseImport('empty');
  if (rows.length > IMPORT_LIMITS.rows)
    throw refuseImport('tooManyRows', { rows: rows.length, limit: IMPORT_LIMITS.rows });

  let characters = 0;
  for (const { cells } of rows) {
    cells.forEach((cell, column) => {
      if (cell) characters += cell.length + (headings[column]?.length ?? 0);
    });
  }
  if (characters > IMPORT_LIMITS.characters) throw refuseImport('tooMuchText');
}

/** The table with these columns emptied, so that they are neither read nor sent. */
export function withoutColumns(table: Table, columns: readonly number[]): Table {
  if (columns.length === 0) return table;
  const emptied = new Set(columns);
  const rows = table.rows.map(({ number, cells }) => ({
    number,
    cells: cells.map((cell, column) => (emptied.has(column) ? '' : cell)),
  }));
  return { ...table, rows };
}

export function hasKnownHeader(grid: readonly string[][]): boolean {
  return findKnownHeader(filledRows(grid.slice(0, TOP_ROWS))) !== undefined;
}

const isOnlyAddresses = ({ values, isWhole }: Listing) => isWhole && values.length > 0;
export const holdsPhone = (cell: string) => isOnlyAddresses(readPhones(cell));
export const holdsEmail = (cell: string) => isOnlyAddresses(readEmails(cell));

const isFilled = (cell = '') => cell.trim() !== '';
const isWide = (row: TableRow) => row.cells.filter(isFilled).length > 1;
const hasLongNumber = (row: TableRow) => row.cells.some(cell => /\d{5}/.test(cell));
const hasContact = (row: TableRow) => row.cells.some(cell => holdsEmail(cell) || holdsPhone(cell));

function filledRows(grid: readonly string[][]): TableRow[] {
  const rows: TableRow[] = [];
  grid.forEach((cells, index) => {
    let length = cells.length;
    while (length > 0 && !isFilled(cells[length - 1])) length--;
    if (length > 0) rows.push({ number: index + 1, cells: cells.slice(0, length) });
  });
  return rows;
}

function findKnownHeader(top: TableRow[]): TableRow | undefined {
  return top
    .map(row => ({ row, count: row.cells.filter(isKnownHeading).length }))
    .sort((a, b) => b.count - a.count || a.row.number - b.row.number)
    .find(({ row, count }) => count > 1 && !hasContact(row))?.row;
}

/**
 * The row with the most known headings or, failing that, a full row of words
 * above the first lead. A table with no header gets one without cells.
 */
function findHeader(top: TableRow[]): TableRow {
  const known = top.find(row => isOurRejectedRows(row.cells)) ?? findKnownHeader(top);
  if (known) return known;

  const wide = top.filter(isWide);
  const firstLead = wide.find(hasContact);
  if (!firstLead) throw refuseImport('notTable');
  const above = wide.filter(row => row.number < firstLead.number);
  return (
    above.find(row => row.cells.length >= firstLead.cells.length && !hasLongNumber(row)) ?? {
      number: (above[0] ?? firstLead).number - 1,
      cells: [],
    }
  );
}

function hasSameCells(a: TableRow, b: TableRow): boolean {
  return a.cells.length === b.cells.length && a.cells.every((cell, at) => cell === b.cells[at]);
}
