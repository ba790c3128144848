import { strFromU8, unzipSync } from 'fflate';
import { WORKBOOK_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import type { WorkbookParts } from './workbookParts';

const XML_PART = /\.(?:xml|rels)$/;
const ROW_OR_CELL = /<(?:[^\s<>:]+:)?(row|c)(?=[\s/>])([^<]*)/g;
const ADDRESS = /[\s:]r\s*=\s*["']([A-Z]*)([^"']*)/;

/** A workbook's XML. The reader has no limits of its own, so it is given only what was measured here. */
export function unpackWithinLimits(bytes: Uint8Array): WorkbookParts {
  let unpackedBytes = 0;
  // fflate never unpacks a part beyond its declared size, so a false one gains nothing.
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_PART.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > WORKBOOK_LIMITS.unpackedBytes) throw refuseImport('workbookTooLarge');
      return true;
    },
  });

  const texts = Object.entries(parts).map(([path, part]) => [path, strFromU8(part)] as const);
  const cells = texts.reduce((sum, [, xml]) => sum + gridSize(xml), 0);
  if (Number.isNaN(cells)) throw refuseImport('badWorkbook');
  if (cells > WORKBOOK_LIMITS.cells) throw refuseImport('workbookTooLarge');
  return Object.fromEntries(texts);
}

/** The reader fills in every cell above and left of a value, so one value in a far corner makes billions. */
function gridSize(xml: string): number {
  let row = 0;
  let column = 0;
  const last = { filledRow: 0, filledColumn: 0 };
  for (const [, tag, rest = ''] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, digits] = ADDRESS.exec(rest) ?? [];
    if (tag === 'row') {
      row++;
      column = 0;
    } else {
      column = letters ? columnNumber(letters) : column + 1;
    }
    row = Math.max(row, Number(digits ?? 0));
    if (tag === 'c' && !rest.trimEnd().endsWith('/>')) {
      last.filledRow = row;
      last.filledColumn = Math.max(last.filledColumn, column);
    }
  }
  return row + last.filledRow * last.filledColumn;
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}
