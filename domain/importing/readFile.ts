import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { checkFileSize } from './limits';
import { readCsv } from './readCsv';
import { readPhonebook } from './readPhonebook';
import { refuseImport } from './refusals';
import type { Table } from './table';

// Each kind of file is known by its bytes, since names such as .csv and .xls are often wrong.
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an .xls file, and any workbook that has a password. */
const OLD_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PHONEBOOK = /^\s*BEGIN:VCARD/i;
const WEB_PAGE = /^\s*(?:<(?:!|\?xml|html|head|meta|style|body|div|table)|MIME-Version:)/i;

export function isWorkbook(bytes: Uint8Array): boolean {
  return startsWith(bytes, ZIP_SIGNATURE);
}

/** The table in a CSV file or a phonebook. Throws a Refusal that names the cause if there is none to import. */
export function readTextFile(bytes: Uint8Array): { table: Table; isPhonebook: boolean } {
  checkFileSize(bytes.length);
  if (startsWith(bytes, OLD_OFFICE_SIGNATURE)) throw refuseImport('oldWorkbook');

  const text = decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (text.includes('\0')) throw refuseImport('notUnicode');
  if (WEB_PAGE.test(text)) throw refuseImport('webPage');
  const isPhonebook = PHONEBOOK.test(text);
  return { table: isPhonebook ? readPhonebook(text) : readCsv(text), isPhonebook };
}

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, at) => bytes[at] === byte);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuseImport('notUnicode');
  }
}
