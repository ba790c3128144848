import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS, leadFieldsSchema } from '../leadFields/schema';
import { refusalsOf } from '../refusal';
import { idSchema, textSchema, timeSchema } from '../schemas';
import type { RefusedLead } from '../sequences/calls';

export type BulkRefusal = 'changedElsewhere' | 'statusIsFixed' | 'tooManyTags' | 'unsent';

export const refuseBulk = refusalsOf<BulkRefusal>('bulk');

export const LEADS_PER_PART = 250;
const MOST_PARTS = 1000;

const actionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reassign'), ownerId: idSchema }),
  z.object({
    kind: z.literal('move'),
    stageId: idSchema,
    lostReason: textSchema(LEAD_LIMITS.lostReason).nullable(),
  }),
  z.object({ kind: z.literal('tag'), tags: leadFieldsSchema.shape.tags.min(1) }),
  z.object({ kind: z.literal('status'), status: leadFieldsSchema.shape.status }),
  z.object({ kind: z.literal('followUp'), at: timeSchema.nullable() }),
  z.object({ kind: z.literal('delete') }),
]);
export type BulkAction = z.infer<typeof actionSchema>;
export type BulkEdit = Extract<BulkAction, { kind: 'status' | 'followUp' }>;

/** A lead as the member saw it. One that was moved or reassigned since is not moved or reassigned again. */
const seenLeadSchema = z.object({ id: idSchema, stageId: idSchema, ownerId: idSchema });
export type SeenLead = z.infer<typeof seenLeadSchema>;

const partSchema = z.object({
  runId: idSchema,
  index: z.int().min(0).lt(MOST_PARTS),
  isLast: z.boolean(),
  action: actionSchema,
  leads: z.array(seenLeadSchema).min(1).max(LEADS_PER_PART),
});
export type BulkPart = z.infer<typeof partSchema>;

const call = callsOf('bulk');

/** One part of a bulk action. A part that is sent again changes nothing more, and gets the same answer. */
export const changeLeads = call('changeLeads', partSchema).returning<{
  changedCount: number;
  refused: RefusedLead[];
}>();
