import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import { tidyText } from '../readers/text';
import { idSchema } from '../schemas';
import { RULE_LIMITS } from './rules';

const call = callsOf('team');

const customFieldKey = z.templateLiteral(['custom.', z.string()]);
const spellingSchema = z.string().overwrite(tidyText).min(1).max(LEAD_LIMITS.customValue);
const endSchema = z.number().min(0).max(LEAD_LIMITS.dealValue).nullable();

const conditionSchema = z.union([
  z.object({
    field: z.enum(['city', 'source', 'area']).or(customFieldKey),
    values: z.array(spellingSchema).min(1).max(RULE_LIMITS.spellings),
  }),
  z
    .object({ field: z.literal('dealValue').or(customFieldKey), min: endSchema, max: endSchema })
    .refine(({ min, max }) => (min ?? max) !== null && (min ?? 0) <= (max ?? Infinity)),
]);

/** The phone makes a new rule's id, so a save that is sent again adds nothing. */
export const saveRule = call(
  'saveRule',
  z.object({
    id: idSchema,
    conditions: z.array(conditionSchema).max(RULE_LIMITS.conditions),
    assigneeIds: z.array(idSchema).min(1).max(RULE_LIMITS.assignees),
  }),
).returning();

export const moveRule = call(
  'moveRule',
  z.object({ id: idSchema, position: z.int().min(0) }),
).returning();

export const deleteRule = call('deleteRule', z.object({ id: idSchema })).returning();
