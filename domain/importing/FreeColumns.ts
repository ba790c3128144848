import { filledText } from '../readers/text';
import { isNotOfTheLead, meaningsOf, type Meaning } from './headings';
import type { Table, TableRow } from './table';

const SAMPLE_SIZE = 20;

export type CellTest = (text: string) => unknown;

const textAt = (row: TableRow, column: number) => filledText(row.cells[column] ?? '');

/** The columns of a table that no field has taken yet, and what they hold. */
export class FreeColumns {
  private readonly table: Table;
  private readonly columnsMeaning: (meaning: Meaning) => number[];
  private readonly taken = new Set<number>();

  constructor(table: Table) {
    this.table = table;
    this.columnsMeaning = meaningsOf(table.headings);
  }

  take(columns: number[]): number[] {
    columns.forEach(column => this.taken.add(column));
    return columns;
  }

  meaning(meaning: Meaning): number[] {
    return this.columnsMeaning(meaning).filter(column => !this.taken.has(column));
  }

  headed(test: CellTest): number[] {
    return this.table.headings.flatMap((heading, column) =>
      !this.taken.has(column) && test(heading) ? [column] : [],
    );
  }

  /** The first column, if any, where most values pass the test. */
  mostlyHolding(test: CellTest): number[] {
    const found = this.headed(heading => !isNotOfTheLead(heading)).find(
      column => this.share(column, test) > 0.5,
    );
    return found === undefined ? [] : [found];
  }

  /** How many of a column's first different values pass the test, from 0 to 1. */
  share(column: number, test: CellTest): number {
    const sample = new Set<string>();
    for (const { cells } of this.table.rows) {
      const cell = cells[column];
      if (cell && !sample.has(cell) && filledText(cell)) sample.add(cell);
      if (sample.size === SAMPLE_SIZE) break;
    }
    return [...sample].filter(test).length / Math.max(1, sample.size);
  }

  isFilled = (column: number): boolean => this.table.rows.some(row => textAt(row, column));
}
