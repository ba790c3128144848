import { refuseImport } from './refusals';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  rows: 5000,
  columns: 500,
  megabytes: 2,
  /** Of every filled cell with its heading, as a note would hold it. */
  characters: 12_000_000,
  fileName: 200,
  undoDays: 30,
} as const;

/** A small workbook can unpack to far more than the server's memory. */
export const WORKBOOK_LIMITS = {
  unpackedBytes: 24 * MEGABYTE,
  cells: 2_000_000,
  characters: 4_000_000,
  sheets: 100,
} as const;

export function checkFileSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.megabytes * MEGABYTE)
    throw refuseImport('tooLarge', { limit: IMPORT_LIMITS.megabytes });
}
