import { z } from 'zod';
import { customValueSchema, LEAD_LIMITS, leadFieldsSchema } from '../leadFields/schema';
import { MAX_TASK_PLACE, MAX_TASK_TITLE, TASK_KINDS } from '../model/task';
import { ACTIVITY_LIMITS, CONTACT_TYPES } from '../model/timeline';
import { daySchema, idSchema, textSchema, timeSchema } from '../schemas';

/** The fields an edit touches. Custom values go one by one, and null clears one. */
const leadEditSchema = leadFieldsSchema
  .extend({
    custom: z.record(idSchema, customValueSchema.nullable()),
    enquiredAt: timeSchema.nullable(),
  })
  .partial();
export type LeadEdit = z.infer<typeof leadEditSchema>;

/** Set when only the phone's copy was checked, or the member saved over a match, so that the server checks again. */
const recheckSchema = z
  .object({
    seenLeadIds: z.array(idSchema).max(100),
    /** How many matches the member was shown that they may not see. */
    seenHidden: z.int().min(0).optional(),
  })
  .nullish();

const seenTextSchema = z.string().max(LEAD_LIMITS.address);
const sightingSchema = z
  .record(
    seenTextSchema,
    z.union([seenTextSchema, z.number(), z.array(seenTextSchema).max(LEAD_LIMITS.tags), z.null()]),
  )
  .refine(values => Object.keys(values).length <= 2 * LEAD_LIMITS.customValues);

const activityDetailsSchema = z
  .object({
    summary: z.string().trim().max(ACTIVITY_LIMITS.summary),
    outcome: textSchema(ACTIVITY_LIMITS.outcome).nullable(),
    durationMin: z.int().min(0).max(ACTIVITY_LIMITS.durationMin).nullable(),
  })
  .partial();

const taskFieldsSchema = z.object({
  title: textSchema(MAX_TASK_TITLE),
  dueAt: timeSchema,
  kind: z.enum(TASK_KINDS).optional(),
  place: textSchema(MAX_TASK_PLACE).nullish(),
});
const taskEditSchema = taskFieldsSchema.extend({ done: z.boolean() }).partial();

function change<Name extends string, Shape extends z.ZodRawShape>(op: Name, payload: Shape) {
  return z.object({
    op: z.literal(op),
    payload: z.object(payload),
    /** The revision of the task, or else the lead, on which it was made. A form gives the one that it opened with. */
    seenRevision: z.int().min(0).optional(),
  });
}

const leadId = idSchema;
const taskTarget = { taskId: idSchema, leadId: idSchema.nullable() };

export const changeSchema = z.discriminatedUnion('op', [
  change('createLead', {
    leadId,
    fields: leadFieldsSchema,
    stageId: idSchema,
    /** Null asks for automatic assignment. */
    ownerId: idSchema.nullable(),
    /** For a further deal with someone who has one: `personOf` that deal. */
    personId: idSchema.nullish(),
    recheck: recheckSchema,
  }),
  change('editLead', {
    leadId,
    before: leadEditSchema,
    after: leadEditSchema,
    /** The id of the edit that this one takes back. */
    undoes: idSchema.nullish(),
    recheck: recheckSchema,
  }),
  change('moveLead', {
    leadId,
    fromStageId: idSchema,
    toStageId: idSchema,
    lostReason: textSchema(LEAD_LIMITS.lostReason).nullish(),
  }),
  /** `stageChangeId` is the id of the move's op, and `toStageId` the stage that the lead left. */
  change('undoMove', { leadId, stageChangeId: idSchema, toStageId: idSchema }),
  change('correctWonDate', {
    leadId,
    fromWonAt: timeSchema,
    wonAt: timeSchema,
    /** Both dates in words, for the timeline. */
    summary: textSchema(ACTIVITY_LIMITS.summary),
  }),
  change('markAnswered', { leadId, enquiredAt: timeSchema }),
  /** `day` is that of the renewal or birthday that is done. Null takes the mark back. */
  change('markOccasion', { leadId, fieldId: idSchema, day: daySchema.nullable() }),
  change('dismissOffer', { leadId, address: textSchema(LEAD_LIMITS.email) }),
  change('reassignLead', { leadId, fromOwnerId: idSchema, toOwnerId: idSchema }),
  /** `seen` is `sightingOf` the lead. A lead that has changed since is kept. */
  change('deleteLead', { leadId, seen: sightingSchema.nullish() }),
  change('logActivity', {
    leadId,
    type: z.enum([...CONTACT_TYPES, 'note']),
    /** The members whom its text names with an @. */
    mentionIds: z.array(idSchema).max(20).optional(),
    ...activityDetailsSchema.shape,
  }),
  change('editActivity', { leadId, activityId: idSchema, ...activityDetailsSchema.shape }),
  change('removeActivity', { leadId, activityId: idSchema }),
  change('createTask', { ...taskTarget, ...taskFieldsSchema.shape, assigneeId: idSchema }),
  change('editTask', {
    ...taskTarget,
    before: taskEditSchema,
    after: taskEditSchema,
    undoes: idSchema.nullish(),
    /** When a reopened task had been done. Undoing the reopening puts that back. */
    wasDoneAt: timeSchema.nullish(),
  }),
  change('reassignTask', { ...taskTarget, fromAssigneeId: idSchema, toAssigneeId: idSchema }),
  change('deleteTask', taskTarget),
]);

/** Something a member did. */
export type Change = z.infer<typeof changeSchema>;

export const opSchema = z
  .object({
    /** Also the id of its receipt, and of the activity or stage change that it writes. */
    id: idSchema,
    workspaceId: idSchema,
    /** When the member did it, as nearly as their phone could tell. */
    createdAt: timeSchema,
    /** Tells a member's phones apart. An op of format 1 has none. */
    phoneId: idSchema.optional(),
    /** How often the member has tapped Retry. Only that has a refusal decided again. */
    retries: z.int().min(0).optional(),
  })
  .and(changeSchema);

/** A change with the identity that lets it be applied exactly once. */
export type Op = z.infer<typeof opSchema>;
export type OpNamed<Name extends Op['op']> = Extract<Op, { op: Name }>;
