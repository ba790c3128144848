import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf, type RefusalReason } from '../refusal';
import { idSchema } from '../schemas';
import type { Bar, MailHold } from './enrolment';
import { sequenceSchema } from './sequence';

export type SequenceRefusal =
  | Exclude<Bar, 'deleted'>
  | 'alreadyEnrolled'
  | 'needsTemplate'
  | 'noAddress'
  | 'sequenceGone'
  | 'tooMany'
  | 'unknownPlaceholder';

export const refuseSequence = refusalsOf<SequenceRefusal>('sequences');

export const MOST_ENROLLED_AT_ONCE = 500;

const call = callsOf('sequences');

/** Creates the sequence, or replaces the one with that id. */
export const saveSequence = call('saveSequence', sequenceSchema).returning();

export const deleteSequence = call(
  'deleteSequence',
  z.object({ sequenceId: idSchema }),
).returning();

export interface RefusedLead {
  leadId: string;
  reason: RefusalReason;
}

/** Enrols each lead that can be enrolled, and says why the others were not. */
export const enrolLeads = call(
  'enrolLeads',
  z.object({
    sequenceId: idSchema,
    leadIds: z.array(idSchema).min(1).max(MOST_ENROLLED_AT_ONCE),
  }),
).returning<{ refused: RefusedLead[] }>();

export const stopEnrolment = call(
  'stopEnrolment',
  z.object({ leadId: idSchema, sequenceId: idSchema }),
).returning();

/** Records that the person told a member to stop messaging them. */
export const optOutLead = call('optOutLead', z.object({ leadId: idSchema })).returning();

/** Marks a lead as opted out if one of its addresses opted out before the lead had it. */
export const checkOptOut = call('checkOptOut', z.object({ leadId: idSchema })).returning();

export const readMailHold = call('readMailHold', z.object({})).returning<{
  hold: MailHold | null;
}>();
