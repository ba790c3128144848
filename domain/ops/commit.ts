import type { Departure, Lead } from '../model/lead';
import type { Member } from '../model/member';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';
import type { Op } from './op';
import { documentIdsOf, type OpDocuments, type OpOutcome, type Receipt } from './outcome';
import { withWord } from './words';

/** A Firestore transaction, the phone's or the server's. Collections are paths inside the workspace. */
export interface OpTransaction {
  get<T extends { id: string }>(collection: string, id: string): Promise<T | undefined>;
  set(collection: string, record: Lead | Activity | StageChange | Departure | Task | Receipt): void;
  delete(collection: string, id: string): void;
}

export interface Decision {
  outcome: OpOutcome;
  /** For the receipt. */
  unfinished?: string;
}

export function receiptsPath(memberId: string): string {
  return `members/${memberId}/receipts`;
}

/**
 * Applies an op unless its receipt exists. Either way, the outcome holds its lead or
 * task as it now stands, so the sender's copy is up to date at once.
 */
export async function commitOp(
  transaction: OpTransaction,
  op: Op,
  actorId: string,
  decide: (documents: OpDocuments) => Decision | Promise<Decision>,
): Promise<Decision> {
  const [receipt, documents] = await Promise.all([
    transaction.get<Receipt>(receiptsPath(actorId), op.id),
    readDocuments(transaction, op),
  ]);
  const { lead, task } = documents;
  if (receipt)
    return {
      outcome: { lead, task, conflicts: receipt.conflicts },
      unfinished: receipt.unfinished,
    };

  const { outcome: decided, unfinished } = await decide(documents);
  const { outcome, word } = withWord(op, documents, decided);
  const { conflicts = [] } = outcome;
  writeOutcome(transaction, outcome);
  transaction.set(receiptsPath(actorId), {
    id: op.id,
    conflicts,
    updatedAt: op.createdAt,
    ...(word && { word }),
    ...((word || conflicts.length > 0) && { leadId: lead?.id ?? null }),
    ...(unfinished && { unfinished }),
  });
  return { outcome: { lead, task, ...outcome }, unfinished };
}

async function readDocuments(transaction: OpTransaction, op: Op): Promise<OpDocuments> {
  const ids = documentIdsOf(op);
  const read = <T extends { id: string }>(collection: string, id?: string | null) =>
    id ? transaction.get<T>(collection, id) : undefined;

  const [named, stage, fromStage, recipient, activity, stageChange, task] = await Promise.all([
    read<Lead>('leads', ids.lead),
    read<Stage>('stages', ids.stage),
    read<Stage>('stages', ids.fromStage),
    read<Member>('members', ids.recipient),
    read<Activity>('activities', ids.activity),
    read<StageChange>('stageChanges', ids.stageChange),
    read<Task>('tasks', ids.task),
  ]);
  // An op on a task reaches only that task's lead, whichever lead it names.
  const lead = task && task.leadId !== ids.lead ? await read<Lead>('leads', task.leadId) : named;
  return { lead, stage, fromStage, recipient, activity, stageChange, task };
}

export function writeOutcome(writer: Omit<OpTransaction, 'get'>, outcome: OpOutcome): void {
  if (outcome.lead) writer.set('leads', outcome.lead);
  if (outcome.activity) writer.set('activities', outcome.activity);
  if (outcome.stageChange) writer.set('stageChanges', outcome.stageChange);
  if (outcome.departure) writer.set('departures', outcome.departure);
  if (outcome.task) writer.set('tasks', outcome.task);
  for (const task of outcome.movedTasks ?? []) writer.set('tasks', task);
  if (outcome.deletedActivityId) writer.delete('activities', outcome.deletedActivityId);
  if (outcome.deletedStageChangeId) writer.delete('stageChanges', outcome.deletedStageChangeId);
  if (outcome.deletedTaskId) writer.delete('tasks', outcome.deletedTaskId);
}
