import type { Workspace } from '../model/workspace';
import { withDayFirst } from '../readers/date';
import type { Mapping } from './fields';
import type { Rejection } from './plan';
import { dateFieldsOf, dateOrderIn } from './rowTexts';
import type { Table } from './table';

/** The rejected rows with their cells, to be mended and imported again. */
export function rejectedRows(
  table: Table,
  rejections: readonly Rejection[],
  mapping: Mapping,
  workspace: Workspace,
): (Rejection & { cells: string[] })[] {
  // The row that proved a column month-first may not be among these, so their dates go day-first.
  const monthFirst = dateFieldsOf(workspace)
    .flatMap(field => mapping[field] ?? [])
    .filter(column => dateOrderIn(table, column) === 'monthFirst');
  const cellsByRow = new Map(table.rows.map(row => [row.number, row.cells]));

  return rejections.map(rejection => ({
    ...rejection,
    cells: (cellsByRow.get(rejection.row) ?? []).map((cell, column) =>
      monthFirst.includes(column) ? withDayFirst(cell) : cell,
    ),
  }));
}
