import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import { RULE_FIELDS, STAGE_KINDS } from '../model/workspace';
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

// The phone makes the id of a new stage, rule or field, so a save that is sent again adds nothing.

export const saveStage = call(
  'saveStage',
  z.object({ id: idSchema, name: nameSchema, kind: z.enum(STAGE_KINDS) }),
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

/** The source is no longer offered. Its leads keep it. */
export const removeSource = call('removeSource', z.object({ name: sourceSchema })).returning();

export const saveRule = call(
  'saveRule',
  z.object({
    id: idSchema,
    field: z.enum(RULE_FIELDS),
    value: lineSchema(LEAD_LIMITS.place),
    assigneeIds: z.array(idSchema).min(1).max(SETUP_LIMITS.assignees),
  }),
).returning();

export const moveRule = call('moveRule', moveSchema).returning();

export const deleteRule = call('deleteRule', z.object({ id: idSchema })).returning();

export const saveCustomField = call(
  'saveCustomField',
  z.object({
    id: idSchema,
    label: nameSchema,
    type: z.enum(CUSTOM_FIELD_TYPES),
    choices: z
      .array(z.object({ text: nameSchema, savedText: nameSchema.nullable() }))
      .max(SETUP_LIMITS.choices),
  }),
).returning();

export const setCustomFieldRemoved = call(
  'setCustomFieldRemoved',
  z.object({ id: idSchema, removed: z.boolean() }),
).returning();

/** The lead goes back to its owner, or to the caller if that member is no longer active. */
export const restoreLead = call('restoreLead', z.object({ leadId: idSchema })).returning();
