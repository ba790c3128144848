import { z } from 'zod';
import { callsOf } from '../call';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import { idSchema } from '../schemas';

export const HISTORIES_PER_CALL = 300;

export interface Histories {
  activities: Activity[];
  stageChanges: StageChange[];
  tasks: Task[];
}

/** Everything on record for those of the leads that the caller may see. Imports lend it their roomy instances. */
export const exportHistories = callsOf('importing')(
  'exportHistories',
  z.object({ leadIds: z.array(idSchema).min(1).max(HISTORIES_PER_CALL) }),
).returning<Histories>();
