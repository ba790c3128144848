import type { Workspace } from '../model/workspace';
import { withDayFirst } from '../readers/date';
import type { ImportChoices } from './choices';
import { dateColumnsOf } from './columnHints';
import type { Rejection } from './plan';
import type { Table } from './table';

/** The rejected rows with their cells, to be mended and imported again. */
export function rejectedRows(
  table: Table,
  rejections: readonly Rejection[],
  choices: ImportChoices,
  workspace: Workspace,
): (Rejection & { cells: string[] })[] {
  // The row that proved a column month-first may not be among these, so their dates go day-first.
  const monthFirst = dateColumnsOf(table, choices, workspace)
    .filter(({ order }) => order === 'monthFirst')
    .map(({ column }) => column);
  const cellsByRow = new Map(table.rows.map(row => [row.number, row.cells]));

  return rejections.map(rejection => ({
    ...rejection,
    cells: (cellsByRow.get(rejection.row) ?? []).map((cell, column) =>
      monthFirst.includes(column) ? withDayFirst(cell) : cell,
    ),
  }));
}
