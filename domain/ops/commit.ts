import type { Departure, Lead } from '../model/lead';
import type { Member } from '../model/member';
import type { Task } from '../model/task';
import type { Activity, StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';
import type { Op } from './op';
import { documentIdsOf, type OpDocuments, type OpOutcome, type Receipt } from './outcome';

/** A Firestore transaction, the phone's or the server's. Collections are paths inside the workspace. */
export interface OpTransaction {
  get<T extends { id: string }>(collection: string, id: string): Promise<T | undefined>;
  set(collection: string, record: Lead | Activity | StageChange | Departure | Task | Receipt): void;
  delete(collection: string, id: string): void;
}

/**
 * Applies an op unless its receipt exists. Either way, answers with its lead or
 * task as it now stands, so the sender's copy is up to date at once.
 */
export async function commitOp(
  transaction: OpTransaction,
  op: Op,
  actorId: string,
  decide: (documents: OpDocuments) => OpOutcome | Promise<OpOutcome>,
): Promise<OpOutcome> {
  const receipts = `members/${actorId}/receipts`;
  const [receipt, documents] = await Promise.all([
    transaction.get<Receipt>(receipts, op.id),
    readDocuments(transaction, op),
  ]);
  const { lead, task } = documents;
  if (receipt) return { lead, task, conflicts: receipt.conflicts };

  const outcome = await decide(documents);
  writeOutcome(transaction, outcome);
  transaction.set(receipts, {
    id: op.id,
    conflicts: outcome.conflicts ?? [],
    updatedAt: op.createdAt,
  });
  return { lead, task, ...outcome };
}

async function readDocuments(transaction: OpTransaction, op: Op): Promise<OpDocuments> {
  const ids = documentIdsOf(op);
  const read = <T extends { id: string }>(collection: string, id?: string | null) =>
    id ? transaction.get<T>(collection, id) : undefined;

  const [lead, stage, fromStage, recipient, activity, stageChange, task] = await Promise.all([
    read<Lead>('leads', ids.lead),
    read<Stage>('stages', ids.stage),
    read<Stage>('stages', ids.fromStage),
    read<Member>('members', ids.recipient),
    read<Activity>('activities', ids.activity),
    read<StageChange>('stageChanges', ids.stageChange),
    read<Task>('tasks', ids.task),
  ]);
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
