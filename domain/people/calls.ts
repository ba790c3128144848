import { z } from 'zod';
import { callsOf } from '../call';
import { idSchema } from '../schemas';

const call = callsOf('people');

const pairSchema = z
  .object({ keptId: idSchema, otherId: idSchema })
  .refine(({ keptId, otherId }) => keptId !== otherId);
export type LeadPair = z.infer<typeof pairSchema>;

/** Moves all that the other lead holds to the kept one, and erases it. Safe to send again. */
export const mergeLeads = call('mergeLeads', pairSchema).returning();

/** Makes both leads, and the further deals of each, the deals of one person. */
export const linkDeals = call('linkDeals', pairSchema).returning();
