import { partsOf } from '../readers/parts';
import type { ExportColumn } from './columns';

/** Excel refuses a cell of more than 32,767 characters. */
const LONGEST_CELL = 30_000;

/** A column for each lead's history, given by lead id, and as many more as the longest needs. */
export function historyColumns(heading: string, histories: Map<string, string>): ExportColumn[] {
  const cells = new Map([...histories].map(([id, text]) => [id, partsOf(text, LONGEST_CELL)]));
  const length = [...cells.values()].reduce((most, parts) => Math.max(most, parts.length), 1);
  return Array.from({ length }, (_, place) => ({
    heading: place === 0 ? heading : `${heading} ${place + 1}`,
    kind: 'text',
    cellOf: lead => cells.get(lead.id)?.[place] ?? null,
  }));
}
