import { z } from 'zod';
import { callsOf } from '../call';
import { idSchema, timeSchema } from '../schemas';

const call = callsOf('team');

/** Tells of a file that the phone wrote, perhaps long ago and offline. */
export const reportExport = call(
  'reportExport',
  z.object({
    id: idSchema,
    workspaceId: idSchema,
    count: z.int().min(0),
    format: z.enum(['xlsx', 'csv']),
    at: timeSchema,
  }),
).returning();
export type ExportReport = z.infer<typeof reportExport.input>;

export const setExportSwitch = call(
  'setExportSwitch',
  z.object({ agentsMayExport: z.boolean() }),
).returning();
