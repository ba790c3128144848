import * as logger from 'firebase-functions/logger';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import type { FileContents } from '../../../domain/importing/calls';
import { checkFileSize, WORKBOOK_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import { findTable, hasKnownHeader } from '../../../domain/importing/table';
import { zonelessText } from '../../../domain/readers/date';
import { Refusal } from '../../../domain/refusal';
import { repackWithinLimits } from './workbookLimits';

/** The table on the first sheet that has leads, as text, just as a CSV file would give it. */
export async function readWorkbookBytes(bytes: Uint8Array): Promise<FileContents> {
  checkFileSize(bytes.length);
  const sheets = (await readSheets(bytes)).filter(({ grid }) => grid.length > 0);

  // A workbook stores a text once, however many cells show it.
  const characters = sheets
    .flatMap(({ grid }) => grid.flat())
    .reduce((sum, cell) => sum + cell.length, 0);
  if (characters > WORKBOOK_LIMITS.characters) throw refuseImport('workbookTooLarge');

  const sheet = sheets.find(({ grid }) => hasKnownHeader(grid)) ?? sheets[0];
  if (!sheet) throw refuseImport('empty');
  return { table: findTable(sheet.grid), sheetName: sheets.length > 1 ? sheet.name : null };
}

async function readSheets(bytes: Uint8Array) {
  try {
    const sheets = await readXlsxFile(repackWithinLimits(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map(row => row.map(asText)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logger.info('A workbook could not be read', { reason: String(error) });
    throw refuseImport('badWorkbook');
  }
}

function asText(value: CellValue | null): string {
  if (value === null) return '';
  return typeof value === 'object' ? zonelessText(value.getTime()) : String(value);
}
