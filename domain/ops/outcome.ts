import type { Departure, Lead } from '../model/lead';
import type { Member } from '../model/member';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';
import type { Conflict, OwnValue, Setting } from './conflicts';
import type { Change } from './op';
import type { Word } from './words';

/** The documents that an op reads by id, as they stand. One that does not exist is left out. */
interface NamedDocuments {
  lead?: Lead;
  /** The stage that the lead is to enter. */
  stage?: Stage;
  fromStage?: Stage;
  /** The member who is to get the lead or the task. */
  recipient?: Member;
  activity?: Activity;
  stageChange?: StageChange;
  task?: Task;
}

/** All of the lead's entries of one kind, if `listReadBy` names it. A preview may have to do without. */
interface Lists {
  activities?: readonly Activity[];
  tasks?: readonly Task[];
}

export interface OpDocuments extends NamedDocuments, Lists {
  /** Only the server can look these up. */
  ownValues?: readonly OwnValue[];
}

/** The whole documents that an op writes. */
export interface OpOutcome {
  lead?: Lead;
  activity?: Activity;
  deletedActivityId?: string;
  stageChange?: StageChange;
  deletedStageChangeId?: string;
  departure?: Departure;
  task?: Task;
  /** The tasks that followed their lead to a new owner. */
  movedTasks?: Task[];
  deletedTaskId?: string;
  conflicts?: Conflict[];
  /** For the receipt. */
  settings?: Setting[];
}

/** Written with an op's documents, under its id, so that it is never applied again. */
export interface Receipt {
  id: string;
  conflicts: Conflict[];
  word?: Word;
  /** The lead whose values it holds. Absent if it holds none, and from a receipt of format 1. */
  leadId?: string | null;
  /** The op's digest, until the server has done what follows from it, such as alerting someone. */
  unfinished?: string;
  updatedAt: number;
}

export function documentIdsOf({
  op,
  payload,
}: Change): Partial<Record<keyof NamedDocuments, string | null>> {
  const lead = payload.leadId;
  switch (op) {
    case 'createLead':
      return { lead, stage: payload.stageId, recipient: payload.ownerId };
    case 'moveLead':
      return { lead, stage: payload.toStageId, fromStage: payload.fromStageId };
    case 'undoMove':
      return { lead, stage: payload.toStageId, stageChange: payload.stageChangeId };
    case 'reassignLead':
      return { lead, recipient: payload.toOwnerId };
    case 'editActivity':
    case 'removeActivity':
      return { lead, activity: payload.activityId };
    case 'createTask':
      return { lead, task: payload.taskId, recipient: payload.assigneeId };
    case 'reassignTask':
      return { lead, task: payload.taskId, recipient: payload.toAssigneeId };
    case 'editTask':
    case 'deleteTask':
      return { lead, task: payload.taskId };
    default:
      return { lead };
  }
}

/** A phone's transaction cannot run a query, so an op that reads a list goes through the server. */
export function listReadBy({ op, payload }: Change): keyof Lists | undefined {
  if (op === 'reassignLead') return 'tasks';
  const takesWordsAway = op === 'editActivity' && payload.summary === '';
  return op === 'removeActivity' || takesWordsAway ? 'activities' : undefined;
}
