import * as logger from 'firebase-functions/logger';
import { readSheet, type CellValue } from 'read-excel-file/node';
import type { SheetTab, WorkbookContents } from '../../../domain/importing/calls';
import { checkFileSize, WORKBOOK_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import { findTable, hasKnownHeader } from '../../../domain/importing/table';
import { zonelessText } from '../../../domain/readers/date';
import { Refusal } from '../../../domain/refusal';
import { unpackWithinLimits } from './workbookLimits';
import { mendAndPack, sheetTabsOf } from './workbookParts';

/** A cell that holds only a time falls on the day from which its workbook counts. */
const FIRST_DAY = /^(?:1899-12-3[01]|1904-01-01) /;

/**
 * The table on one sheet, as text, just as a CSV file would give it. Unless one
 * is `chosen`, that is the first visible sheet that has leads.
 */
export async function readWorkbookBytes(
  bytes: Uint8Array,
  chosen?: number | null,
): Promise<WorkbookContents> {
  checkFileSize(bytes.length);
  try {
    const parts = unpackWithinLimits(bytes);
    const sheets = sheetTabsOf(parts);
    const candidates = sheets.filter(tab => (chosen ? tab.number === chosen : !tab.isHidden));
    const { sheet, grid } = await firstWithLeads(mendAndPack(parts), candidates);
    return { table: findTable(grid), sheet, sheets };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logger.warn('A workbook could not be read', { reason: String(error) });
    throw refuseImport('badWorkbook');
  }
}

async function firstWithLeads(workbook: Buffer, tabs: SheetTab[]) {
  let fullest: { sheet: number; grid: string[][] } | undefined;
  for (const { number: sheet } of tabs) {
    const grid = await readGrid(workbook, sheet);
    if (hasKnownHeader(grid.slice(0, -1))) return { sheet, grid };
    if (grid.length > (fullest?.grid.length ?? 0)) fullest = { sheet, grid };
  }
  if (!fullest) throw refuseImport('empty');
  return fullest;
}

async function readGrid(workbook: Buffer, sheet: number): Promise<string[][]> {
  const grid = (await readSheet(workbook, sheet)).map(row => row.map(asText));
  // A workbook stores a text once, however many cells show it.
  const characters = grid.flat().reduce((sum, cell) => sum + cell.length, 0);
  if (characters > WORKBOOK_LIMITS.characters) throw refuseImport('workbookTooLarge');
  return grid;
}

function asText(value: CellValue | null): string {
  if (value === null) return '';
  if (typeof value !== 'object') return String(value);
  return zonelessText(value.getTime()).replace(FIRST_DAY, '');
}
