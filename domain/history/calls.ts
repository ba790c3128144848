import { z } from 'zod';
import { callsOf } from '../call';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import { idSchema } from '../schemas';

/** How many of a lead's activities, stage changes and tasks the phone keeps. Older ones are read online. */
export const ENTRIES_KEPT = 60;

export const LEADS_PER_REQUEST = 90;

export interface TimelineEntries {
  activities: readonly Activity[];
  stageChanges: readonly StageChange[];
  tasks: readonly Task[];
}

export interface LeadHistory extends TimelineEntries {
  leadId: string;
  /** The entries are at least as new as this revision of the lead. */
  leadRevision: number;
}

/** A lead that is in neither list did not fit in the reply, and is to be asked for again. */
export interface Histories {
  histories: LeadHistory[];
  /** Leads that the caller may not see, or that are deleted or unknown. It does not say which. */
  withheldIds: string[];
}

const call = callsOf('sync');

export const readHistories = call(
  'readHistories',
  z.object({ leadIds: z.array(idSchema).max(LEADS_PER_REQUEST) }),
).returning<Histories>();
