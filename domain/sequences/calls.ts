import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf, type RefusalReason } from '../refusal';
import { idSchema } from '../schemas';
import type { Bar, Hold } from './enrolment';
import { sequenceSchema } from './sequence';

export type SequenceRefusal =
  | Exclude<Bar, 'deleted'>
  | 'alreadyEnrolled'
  | 'enrolledBefore'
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

/** Enrols each lead that can be enrolled, and says why the others were not. One that had failed resumes. */
export const enrolLeads = call(
  'enrolLeads',
  z.object({
    sequenceId: idSchema,
    leadIds: z.array(idSchema).min(1).max(MOST_ENROLLED_AT_ONCE),
    /** Also those whose lead or address has had the sequence before. */
    again: z.boolean().nullish(),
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

/** Carries on, each from its own step, with every lead for whom the sequence failed. */
export const resumeFailed = call('resumeFailed', z.object({ sequenceId: idSchema })).returning();

export interface SequenceHealth {
  /** What holds up steps in the whole workspace. */
  holds: Exclude<Hold, 'needsTemplate'>[];
  /** Once it is, a drafted step waits for a template. */
  isWhatsAppConnected: boolean;
  /** By sequence id, for how many leads it has failed. */
  failedCounts: Record<string, number>;
}

export const checkSequences = call('checkSequences', z.object({})).returning<SequenceHealth>();

const timeOfDay = z.iso.time({ precision: -1 });

/** The hours may run past midnight, and equal ends mean the whole day. */
export const saveSendingHours = call(
  'saveSendingHours',
  z.object({ start: timeOfDay, end: timeOfDay }),
).returning();
