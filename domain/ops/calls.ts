import { z } from 'zod';
import { callsOf } from '../call';
import { leadFieldsSchema, type Lead } from '../model/lead';
import { idSchema } from '../schemas';
import { opSchema } from './op';
import type { OpOutcome } from './outcome';

const call = callsOf('sync');

export const readServerTime = call('readServerTime', z.object({})).returning<number>();

/** For an op that the phone may not write itself. */
export const submitOp = call('submitOp', opSchema).returning<OpOutcome>();

export interface DuplicateMatch {
  ownerName: string;
  /** Null for a lead that the caller may not see. */
  lead: Lead | null;
}

/** Leads anywhere in the workspace, other than `leadId`, that have this phone or email. */
export const findDuplicates = call(
  'findDuplicates',
  leadFieldsSchema.pick({ phone: true, email: true }).extend({ leadId: idSchema }),
).returning<DuplicateMatch[]>();
