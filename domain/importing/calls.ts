import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import { idSchema, textSchema } from '../schemas';
import { FILE_FIELDS } from './fields';
import { IMPORT_LIMITS } from './limits';
import type { Rejection } from './plan';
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
  createdAt: number;
  /** When Undo ends. A TTL policy then clears the record away. */
  expiresAt: number;
}

export interface FileContents {
  table: Table;
  /** The sheet that was read, if the file has others that were not. */
  sheetName: string | null;
}

export const readWorkbook = call(
  'readWorkbook',
  z.object({ base64: z.string() }),
).returning<FileContents>();

const choicesSchema = z.object({
  mapping: z.partialRecord(
    z.union([z.enum(FILE_FIELDS), z.templateLiteral(['custom.', z.string()])]),
    z
      .array(z.int().min(0))
      .max(IMPORT_LIMITS.columns)
      .refine(columns => new Set(columns).size === columns.length),
  ),
  /** For a row that names no source. */
  fallbackSource: textSchema(LEAD_LIMITS.source),
  /** For a row that names no owner. Null asks for automatic assignment. */
  ownerId: idSchema.nullable(),
  updatesExisting: z.boolean(),
});
export type ImportChoices = z.infer<typeof choicesSchema>;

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
