import { fieldsInUse, type Workspace } from '../model/workspace';
import { scaleOfHeading } from '../readers/amount';
import type { ColumnHints } from '../readers/customValue';
import { orderProvedBy, type DateOrder } from '../readers/date';
import { tenseOfHeading, type Tense } from '../readers/year';
import type { ImportChoices } from './choices';
import type { ImportField } from './fields';
import type { Table, TableRow } from './table';

const STANDARD_DATES: [ImportField, Tense][] = [
  ['expectedCloseDate', 'future'],
  ['nextFollowUpAt', 'future'],
  ['createdAt', 'past'],
  ['lastContactAt', 'past'],
  ['closedAt', 'past'],
];

type Choices = Pick<ImportChoices, 'mapping' | 'dateOrders'>;

export interface DateColumn {
  field: ImportField;
  column: number;
  order: DateOrder;
  tense: Tense | undefined;
  /** The first row that can only be read month first, if no row can only be read day first. */
  monthFirstRow: TableRow | undefined;
}

/** The columns that feed a date, and how each is read. */
export function dateColumnsOf(table: Table, choices: Choices, workspace: Workspace): DateColumn[] {
  const custom = fieldsInUse(workspace)
    .filter(({ type }) => type === 'date')
    .map(({ id, label }) => [`custom.${id}`, tenseOfHeading(label)] as const);

  return [...STANDARD_DATES, ...custom].flatMap(([field, tense]) => {
    const [column] = choices.mapping[field] ?? [];
    if (column === undefined) return [];
    const proves = (order: DateOrder) =>
      table.rows.find(({ cells }) => orderProvedBy(cells[column] ?? '') === order);
    const monthFirstRow = proves('dayFirst') ? undefined : proves('monthFirst');
    return {
      field,
      column,
      order: choices.dateOrders[field] ?? (monthFirstRow ? 'monthFirst' : 'dayFirst'),
      tense: tense ?? tenseOfHeading(table.headings[column] ?? ''),
      monthFirstRow,
    };
  });
}

/** What each field's column, taken whole, tells about its cells. */
export function hintsOf(table: Table, choices: Choices, workspace: Workspace, now: number) {
  const hints: Partial<Record<ImportField, ColumnHints>> = {};
  for (const { field, order, tense } of dateColumnsOf(table, choices, workspace))
    hints[field] = { order, tense, now };

  // A field that is itself called "Cover in lakhs" counts in lakhs.
  const numbers = fieldsInUse(workspace)
    .filter(({ type, label }) => type === 'number' && scaleOfHeading(label) === 1)
    .map(({ id }) => `custom.${id}` as const);
  for (const field of ['dealValue', ...numbers] as const) {
    const [column = -1] = choices.mapping[field] ?? [];
    hints[field] = { scale: scaleOfHeading(table.headings[column] ?? '') };
  }
  return hints;
}
