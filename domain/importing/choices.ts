import { z } from 'zod';
import { LEAD_LIMITS } from '../leadFields/schema';
import { DATE_ORDERS } from '../readers/date';
import { idSchema, textSchema } from '../schemas';
import { FILE_FIELDS } from './fields';
import { IMPORT_LIMITS } from './limits';

/** What becomes of a row that has the phone or email of a lead, or of an earlier row. */
export const MATCH_CHOICES = ['skip', 'update', 'keep'] as const;
export type MatchChoice = (typeof MATCH_CHOICES)[number];

/** The fields for which a sheet has words of its own. */
export const WORD_FIELDS = ['status', 'stage', 'owner', 'source'] as const;
export type WordField = (typeof WORD_FIELDS)[number];

const fieldSchema = z.union([z.enum(FILE_FIELDS), z.templateLiteral(['custom.', z.string()])]);

/** `value` is a status, a source, or the id of a stage or a member. */
const wordMeaningSchema = z.object({ field: z.enum(WORD_FIELDS), value: textSchema(200) });
export type WordMeaning = z.infer<typeof wordMeaningSchema>;

const wordMatchSchema = z.object({
  field: z.enum(WORD_FIELDS),
  word: z.string(),
  /** Null sends the word to the note. */
  meaning: wordMeaningSchema.nullable(),
});
export type WordMatch = z.infer<typeof wordMatchSchema>;

export const choicesSchema = z.object({
  /** A column that feeds no field goes into the note. */
  mapping: z.partialRecord(
    fieldSchema,
    z
      .array(z.int().min(0))
      .max(IMPORT_LIMITS.columns)
      .refine(columns => new Set(columns).size === columns.length),
  ),
  /** Only those that the member changed. The rest are as suggested. */
  words: z.array(wordMatchSchema).max(IMPORT_LIMITS.rows),
  dateOrders: z.partialRecord(fieldSchema, z.enum(DATE_ORDERS)),
  /** For a row that names no source. */
  fallbackSource: textSchema(LEAD_LIMITS.source),
  /** For a row that names no owner. Null asks for automatic assignment. */
  ownerId: idSchema.nullable(),
  /** A row that names no stage is a deal already won. */
  areClients: z.boolean(),
  onMatch: z.enum(MATCH_CHOICES),
});
export type ImportChoices = z.infer<typeof choicesSchema>;
