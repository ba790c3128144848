import dayjs from 'dayjs';
import { createCsvWriter, CSV_MIME_TYPE } from './csv';
import { createWorkbookWriter, WORKBOOK_MIME_TYPE } from './workbook';

export const FILE_FORMATS = {
  xlsx: { mimeType: WORKBOOK_MIME_TYPE, createWriter: createWorkbookWriter },
  csv: { mimeType: CSV_MIME_TYPE, createWriter: createCsvWriter },
};
export type FileFormat = keyof typeof FILE_FORMATS;

/** Leaves room in a 255-byte file name for Indian scripts, at three bytes a letter. */
const LONGEST_SCOPE = 64;

/** All but Latin and Indian letters and digits, since the name also becomes part of a `file://` address. */
const UNSAFE_IN_A_NAME = /[^\u0900-\u0dffa-z\dÀ-ɏ]+/gi;

/** Such as `DealDori-filtered-leads-Priya-Nair-2027-01-07.xlsx`. `scope` says which leads it holds. */
export function exportFileName(scope: string, format: FileFormat, now: number): string {
  const name = `DealDori ${scope.slice(0, LONGEST_SCOPE)} ${dayjs(now).format('YYYY-MM-DD')}`;
  return `${name.replace(UNSAFE_IN_A_NAME, '-')}.${format}`;
}
