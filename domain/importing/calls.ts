import { z } from 'zod';
import { callsOf } from '../call';
import { choicesSchema } from './choices';
import { IMPORT_LIMITS } from './limits';
import type { KeptRow, Rejection } from './plan';
import { tableSchema, type Table } from './table';

const call = callsOf('importing');

export interface ImportCounts {
  created: number;
  updated: number;
  skipped: number;
  invalid: number;
}

export interface ImportSummary {
  counts: ImportCounts;
  /** The skipped and the invalid rows, in the file's order. */
  rejections: Rejection[];
  /** The created rows that matched a lead or an earlier row. */
  kept: KeptRow[];
}

export interface Undoing {
  removed: number;
  kept: number;
}

/** `imports/{id}`, which the phone watches for progress and lists for Undo. */
export interface ImportRecord {
  id: string;
  byMemberId: string;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  /** Null until the import has finished. */
  counts: ImportCounts | null;
  undoing: Undoing | null;
  /** The first of the leads that Undo kept. */
  keptIds: string[];
  createdAt: number;
  /** When Undo ends. A TTL policy then clears the record away. */
  expiresAt: number;
}

export interface SheetTab {
  /** Its place among the workbook's tabs, from 1. */
  number: number;
  name: string;
  isHidden: boolean;
}

export interface WorkbookContents {
  table: Table;
  /** The number of the sheet that was read. */
  sheet: number;
  sheets: SheetTab[];
}

/** Without `sheet`, it reads the first visible one that has leads. */
export const readWorkbook = call(
  'readWorkbook',
  z.object({ base64: z.string(), sheet: z.int().min(1).nullish() }),
).returning<WorkbookContents>();

/** Sent again under the same id, it finishes what is left and answers with the same summary. */
export const importLeads = call(
  'importLeads',
  choicesSchema.extend({
    importId: z.uuid(),
    fileName: z.string().max(IMPORT_LIMITS.fileName),
    table: tableSchema,
  }),
).returning<ImportSummary>();
export type ImportRequest = z.infer<typeof importLeads.input>;

export const undoImport = call('undoImport', z.object({ importId: z.uuid() })).returning<Undoing>();
