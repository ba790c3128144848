import { zipSync } from 'fflate';
import type { SheetTab } from '../../../domain/importing/calls';
import { WORKBOOK_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';

// read-excel-file tells nothing of hidden sheets, and gives up on a chart's tab or on one odd cell.

/** A workbook's XML, by path. */
export type WorkbookParts = Record<string, string>;

const OUTLINE = 'xl/workbook.xml';
const LINKS = 'xl/_rels/workbook.xml.rels';

const ENTITY = /&(?:#(x?[\da-f]+)|(\w+));/gi;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** A cell with its attributes and its value, unless it holds inline text. */
const CELL =
  /<c( [^<>]*?)(?:\/>|>\s*(?:<f[^<>]*>(?:[^<]*<\/f>)?\s*)?(?:(?:<v>([^<]*)<\/v>|<v ?\/>)\s*)?<\/c>)/g;
const EMPTY_ROW = /<row [^<>]*?(?:\/>|>\s*<\/row>)/g;
const NOT_A_NUMBER_CELL = / t="(?!n")/;
const TYPE_OR_STYLE = / [ts]="\w*"/g;
/** 31 December 9999. */
const LAST_DAY = 2_958_465;

/** The tabs that have cells, in order. */
export function sheetTabsOf(parts: WorkbookParts): SheetTab[] {
  const worksheetIds = tagsIn(parts[LINKS], 'Relationship')
    .filter(link => attributeOf(link, 'Type').endsWith('/worksheet'))
    .map(link => attributeOf(link, 'Id'));
  const tabs = tagsIn(parts[OUTLINE], 'sheet');
  if (tabs.length === 0) throw refuseImport('badWorkbook');
  if (tabs.length > WORKBOOK_LIMITS.sheets) throw refuseImport('workbookTooLarge');

  return tabs.flatMap((tab, at) =>
    worksheetIds.includes(attributeOf(tab, 'id'))
      ? {
          number: at + 1,
          name: attributeOf(tab, 'name'),
          isHidden: /hidden/i.test(attributeOf(tab, 'state')),
        }
      : [],
  );
}

/** The workbook again, in the forms that the reader knows. */
export function mendAndPack(parts: WorkbookParts): Buffer {
  const mended = Object.entries(parts).map(([path, xml]) => [
    path,
    Buffer.from(
      path === OUTLINE
        ? xml.replace(/date1904=["']true["']/, 'date1904="1"')
        : xml.replace(CELL, mendCell).replace(EMPTY_ROW, ''),
    ),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(mended), { level: 0 }).buffer);
}

/** A cell with no value goes. A phone in a date's format, or an error given as a number, is text. */
function mendCell(cell: string, attributes: string, value = ''): string {
  if (value === '') return '';
  if (NOT_A_NUMBER_CELL.test(attributes) || Math.abs(Number(value)) <= LAST_DAY) return cell;
  const type = Number.isFinite(Number(value)) ? 'n' : 'str';
  return `<c${attributes.replace(TYPE_OR_STYLE, '')} t="${type}"><v>${value}</v></c>`;
}

function tagsIn(xml: string | undefined, name: string): string[] {
  return xml?.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<]*`, 'g')) ?? [];
}

function attributeOf(tag: string, name: string): string {
  const [, , value = ''] = new RegExp(`[\\s:]${name}=(["'])(.*?)\\1`).exec(tag) ?? [];
  return value.replace(ENTITY, (entity, code?: string, word = '') =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (NAMED_ENTITIES[word] ?? entity),
  );
}
