import type { Departure, Lead } from '../model/lead';
import type { Member } from '../model/member';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';
import type { Conflict } from './conflicts';
import type { Op } from './op';

/** The documents that an op reads, as they stand. One that does not exist is left out. */
export interface OpDocuments {
  lead?: Lead;
  /** The stage that the lead is to enter. */
  stage?: Stage;
  /** The member who is to get the lead or the task. */
  recipient?: Member;
  activity?: Activity;
  task?: Task;
}

/** The whole documents that an op writes. */
export interface OpOutcome {
  lead?: Lead;
  activity?: Activity;
  stageChange?: StageChange;
  departure?: Departure;
  task?: Task;
  deletedTaskId?: string;
  conflicts?: Conflict[];
}

/** Written with an op's documents, under its id, so that it is never applied again. */
export interface Receipt {
  id: string;
  conflicts: Conflict[];
  updatedAt: number;
}

export function documentIdsOf({
  op,
  payload,
}: Op): Partial<Record<keyof OpDocuments, string | null>> {
  const lead = payload.leadId;
  switch (op) {
    case 'createLead':
      return { lead, stage: payload.stageId, recipient: payload.ownerId };
    case 'moveLead':
      return { lead, stage: payload.toStageId };
    case 'reassignLead':
      return { lead, recipient: payload.toOwnerId };
    case 'editActivity':
      return { lead, activity: payload.activityId };
    case 'createTask':
      return { lead, task: payload.taskId, recipient: payload.assigneeId };
    case 'editTask':
    case 'deleteTask':
      return { task: payload.taskId };
    default:
      return { lead };
  }
}
