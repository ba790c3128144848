import { z } from 'zod';
import { callsOf } from '../call';
import { leadFieldsSchema } from '../leadFields/schema';
import { EVERYONE, type PageCursor } from '../leads/carrying';
import type { Lead } from '../model/lead';
import type { RefusalReason } from '../refusal';
import { idSchema, timeSchema } from '../schemas';
import { upgradedOp } from '../upgrade/work';
import { opSchema, type Op } from './op';
import type { OpOutcome } from './outcome';

const call = callsOf('sync');

export const readServerTime = call('readServerTime', z.object({})).returning<number>();

/** Does nothing but fail as any call would, if the sign-in has been shut out. */
export const checkSignIn = call('checkSignIn', z.object({})).returning();

export const MOST_LEADS_PER_PAGE = 2000;

export interface LeadPage {
  /** The leads as text. Given objects, the SDK would walk through every field of each. */
  json: string;
  /** Null after the last page. */
  next: PageCursor | null;
}

/** One owner's leads, deleted ones too, most recently changed first. With a `span`, only those last changed in it. */
export const readLeads = call(
  'readLeads',
  z.object({
    workspaceId: idSchema,
    owner: idSchema.or(z.literal(EVERYONE)),
    span: z.object({ from: timeSchema, until: timeSchema }).nullish(),
    after: z
      .object({ seconds: z.uint32(), nanoseconds: z.int().min(0).lt(1e9), leadId: idSchema })
      .nullable(),
    size: z.int().min(1).max(MOST_LEADS_PER_PAGE),
  }),
).returning<LeadPage>();

/** A phone may still hold ops that an earlier release queued. */
const queuedOpSchema = z
  .custom<Op>(op => z.object({ payload: z.object({}) }).safeParse(op).success)
  .transform((op): z.input<typeof opSchema> => upgradedOp(op))
  .pipe(opSchema);

/** For an op that the phone may not write itself. */
export const submitOp = call('submitOp', queuedOpSchema).returning<OpOutcome>();

export const MOST_OPS_PER_CALL = 50;

export type OpResult = { outcome: OpOutcome } | { refusal: RefusalReason };

/**
 * For a backlog. Each op is checked by itself, so that a bad one fails no other. The answer
 * covers the first so many, in order, and the phone sends the rest again.
 */
export const submitOps = call(
  'submitOps',
  z.object({ ops: z.array(z.unknown()).min(1).max(MOST_OPS_PER_CALL) }),
).returning<OpResult[]>();

export interface DuplicateMatch {
  ownerName: string;
  /** Null for a lead that the caller may not see. */
  lead: Lead | null;
}

/** Leads anywhere in the workspace, other than `leadId`, that have this phone or email. */
export const findDuplicates = call(
  'findDuplicates',
  leadFieldsSchema.pick({ phone: true, email: true }).extend({
    leadId: idSchema,
    secondPhone: leadFieldsSchema.shape.secondPhone.default(null),
  }),
).returning<DuplicateMatch[]>();
