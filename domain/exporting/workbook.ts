import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import { joinBytes } from './bytes';
import type { ExportColumn, SheetWriter } from './columns';
import { rangeOf, writeSlice } from './workbookSlice';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SHEET_PART = 'xl/worksheets/sheet1.xml';
const END_OF_ROW = '</row>';
const END_OF_ROWS = '</sheetData>';

/**
 * xlsx writes a workbook in one call, which for 50,000 leads would freeze a phone
 * and outgrow its memory. So it writes a slice at a time, and each slice's rows
 * are compressed into the sheet of a workbook that it wrote with only the header.
 */
export function createWorkbookWriter(
  columns: readonly ExportColumn[],
  rowCount: number,
): SheetWriter {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  function addPart(name: string) {
    const part = new ZipDeflate(name, { level: 1 });
    zip.add(part);
    return part;
  }

  const { [SHEET_PART]: emptySheet, ...otherParts } = writeSlice(columns, [], 0);
  for (const [name, bytes] of Object.entries(otherParts)) addPart(name).push(bytes, true);

  const [opening = '', closing = ''] = strFromU8(present(emptySheet))
    .replaceAll(`ref="${rangeOf(columns, 0, 0)}"`, `ref="${rangeOf(columns, 0, rowCount)}"`)
    .split(END_OF_ROWS);
  const sheet = addPart(SHEET_PART);
  sheet.push(strToU8(opening));

  let written = 0;
  return {
    add(rows) {
      sheet.push(rowsBelowHeader(present(writeSlice(columns, rows, written)[SHEET_PART])));
      written += rows.length;
    },
    finish() {
      sheet.push(strToU8(END_OF_ROWS + closing), true);
      zip.end();
      return joinBytes(packed);
    },
  };
}

function present(sheet: Uint8Array | undefined): Uint8Array {
  if (!sheet) throw new Error(`xlsx wrote no ${SHEET_PART}`);
  return sheet;
}

function rowsBelowHeader(sheet: Uint8Array): Uint8Array {
  // Read as Latin-1, so that a place in the text is the same place in the bytes.
  const xml = strFromU8(sheet, true);
  return sheet.subarray(xml.indexOf(END_OF_ROW) + END_OF_ROW.length, xml.lastIndexOf(END_OF_ROWS));
}
