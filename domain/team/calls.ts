import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import type { Task } from '../model/task';
import { rangeSchema } from '../reports/calls';
import { idSchema, timeSchema } from '../schemas';
import type { Clash } from './clashes';
import { WORK_FIGURES, type Entry, type MemberDay, type MemberWork } from './figures';

const call = callsOf('team');

const memberId = idSchema;
const memberIds = z.array(idSchema).max(1000);

export const readTeamDay = call('readTeamDay', z.object({ memberIds, day: rangeSchema })).returning<
  MemberDay[]
>();

export const readWork = call(
  'readWork',
  z.object({ memberId, range: rangeSchema }),
).returning<MemberWork>();

/** A page of the entries behind a figure, newest first. */
export const listEntries = call(
  'listEntries',
  readWork.input.extend({
    figure: z.enum(WORK_FIGURES),
    after: z.object({ at: timeSchema, id: idSchema }).nullable(),
  }),
).returning<Entry[]>();

export const MOST_TEAM_TASKS = 300;

/** These members' open tasks, whoever gave them, soonest first. */
export const listTeamTasks = call('listTeamTasks', z.object({ memberIds })).returning<{
  tasks: Task[];
  hasMore: boolean;
}>();

export const targetSchema = z.discriminatedUnion('measure', [
  z.object({ measure: z.literal('value'), amount: z.number().min(1).max(LEAD_LIMITS.dealValue) }),
  z.object({ measure: z.literal('deals'), amount: z.int().min(1).max(100_000) }),
]);

export const setTarget = call(
  'setTarget',
  z.object({ memberId, target: targetSchema.nullable() }),
).returning();

/** Null ends the leave at once. */
export const setAway = call(
  'setAway',
  z.object({ memberId, backAt: timeSchema.nullable() }),
).returning();

export const listClashes = call('listClashes', z.object({})).returning<Clash[]>();

export const dismissClash = call('dismissClash', z.object({ id: idSchema })).returning();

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
