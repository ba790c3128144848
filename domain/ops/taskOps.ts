import { revised } from '../leads/lifecycle';
import { newTask, revisedTask, type Task } from '../model/task';
import { refuse } from '../refusal';
import { reconcile, reconcileField } from './conflicts';
import { activeRecipient, liveLead } from './needs';
import type { OpNamed } from './op';
import type { OpDocuments, OpOutcome } from './outcome';

export function createTask(
  { payload, createdAt }: OpNamed<'createTask'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  if (documents.task) throw refuse('badInput');
  const { taskId: id, ...fields } = payload;
  const task = newTask({
    ...fields,
    id,
    leadId: payload.leadId === null ? null : liveLead(documents).id,
    assigneeId: activeRecipient(documents).id,
    createdById: actorId,
  });
  return { task, ...itsLeadRevised(task, documents, createdAt) };
}

export function editTask(
  { payload, createdAt }: OpNamed<'editTask'>,
  documents: OpDocuments,
): OpOutcome {
  const task = existingTask(documents);
  const { accepted, ...verdict } = reconcile(task, payload, documents.ownValues);
  const edited = revisedTask(task, accepted);
  const doneAt = task.doneAt ?? Math.min(payload.wasDoneAt ?? createdAt, createdAt);
  return {
    task: { ...edited, doneAt: edited.done ? doneAt : null },
    ...verdict,
    ...itsLeadRevised(task, documents, createdAt),
  };
}

/** Whoever passes a task on becomes its giver. */
export function reassignTask(
  { payload, createdAt }: OpNamed<'reassignTask'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const task = existingTask(documents);
  const { fromAssigneeId, toAssigneeId } = payload;
  if (task.done && task.assigneeId !== toAssigneeId)
    return { conflicts: [{ field: 'done', mine: false, theirs: true }] };
  const wanted = { field: 'assigneeId', from: fromAssigneeId, to: toAssigneeId };
  const { isChange, ...verdict } = reconcileField(task.assigneeId, wanted, documents.ownValues);
  if (!isChange) return verdict;
  return {
    task: revisedTask(task, { assigneeId: activeRecipient(documents).id, createdById: actorId }),
    ...verdict,
    ...itsLeadRevised(task, documents, createdAt),
  };
}

export function deleteTask(
  { payload, createdAt }: OpNamed<'deleteTask'>,
  documents: OpDocuments,
): OpOutcome {
  const { task } = documents;
  return { deletedTaskId: payload.taskId, ...(task && itsLeadRevised(task, documents, createdAt)) };
}

function existingTask({ task }: OpDocuments): Task {
  if (!task) throw refuse('taskGone');
  return task;
}

/** A lead's new revision tells other phones that their copy of its tasks is behind. */
function itsLeadRevised(task: Task, { lead }: OpDocuments, at: number): OpOutcome {
  const isLive = lead?.id === task.leadId && lead.deletedAt === null;
  return isLive ? { lead: revised(lead, {}, at) } : {};
}
