import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import { STAGE_KINDS } from '../model/workspace';
import { tidyText } from '../readers/text';
import { idSchema } from '../schemas';
import { CUSTOM_FIELD_TYPES } from './customFields';
import { SETUP_LIMITS } from './limits';

const call = callsOf('setup');

/** Tidied as a lead's own text is, so that the two can match. */
const lineSchema = (maxLength: number) => z.string().overwrite(tidyText).min(1).max(maxLength);

const nameSchema = lineSchema(SETUP_LIMITS.name);
const sourceSchema = lineSchema(LEAD_LIMITS.source);
const moveSchema = z.object({ id: idSchema, position: z.int().min(0) });
export type Move = z.infer<typeof moveSchema>;

// The phone makes the id of a new stage or field, so a save that is sent again adds nothing.

// `opened` is the item as its form first showed it. A save over a colleague's change is refused.

export const stageFormSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(STAGE_KINDS),
});

export const saveStage = call(
  'saveStage',
  stageFormSchema.extend({ opened: stageFormSchema.nullish() }),
).returning();

export const moveStage = call('moveStage', moveSchema).returning();

export const deleteStage = call(
  'deleteStage',
  z.object({ id: idSchema, toStageId: idSchema }).refine(({ id, toStageId }) => id !== toStageId),
).returning();

export const addSource = call('addSource', z.object({ name: sourceSchema })).returning();

export const renameSource = call(
  'renameSource',
  z.object({ from: sourceSchema, to: sourceSchema }),
).returning();

/** Every lead and setting that has `from` gets `to`, and `from` leaves the list. */
export const mergeSources = call('mergeSources', renameSource.input).returning();

/** The source is no longer offered. Its leads keep it. */
export const removeSource = call('removeSource', z.object({ name: sourceSchema })).returning();

const reminderSchema = z
  .object({ daysBefore: z.int().min(0).max(SETUP_LIMITS.daysBefore), repeatsYearly: z.boolean() })
  .nullish();

export const fieldFormSchema = z.object({
  id: idSchema,
  label: nameSchema,
  type: z.enum(CUSTOM_FIELD_TYPES),
  choices: z
    .array(z.object({ text: nameSchema, savedText: nameSchema.nullable() }))
    .max(SETUP_LIMITS.choices),
  reminder: reminderSchema,
});

export const saveCustomField = call(
  'saveCustomField',
  fieldFormSchema.extend({
    opened: z
      .object({ label: z.string(), choices: z.array(z.string()), reminder: reminderSchema })
      .nullish(),
  }),
).returning();

export const setCustomFieldRemoved = call(
  'setCustomFieldRemoved',
  z.object({ id: idSchema, removed: z.boolean() }),
).returning();

/**
 * The lead goes back to its owner, or to the caller if that member is no longer active.
 * One whose phone or email a live lead has is refused, until the caller accepts that.
 */
export const restoreLead = call(
  'restoreLead',
  z.object({ leadId: idSchema, acceptsDuplicate: z.boolean().default(false) }),
).returning();
