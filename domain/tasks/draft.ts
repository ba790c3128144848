import { z } from 'zod';
import { MAX_TASK_PLACE, MAX_TASK_TITLE, TASK_KINDS, type Task } from '../model/task';
import type { Change } from '../ops/op';
import { idSchema, textSchema, timeSchema } from '../schemas';

export const taskDraftSchema = z.object({
  kind: z.enum(TASK_KINDS),
  title: textSchema(MAX_TASK_TITLE),
  place: z
    .string()
    .trim()
    .max(MAX_TASK_PLACE)
    .transform(text => text || null),
  dueAt: timeSchema,
  assigneeId: idSchema,
  leadId: idSchema.nullable(),
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;

/** The changes that turn `task` into the draft, or that create it under `newId` if there is none. */
export function changesToSave(draft: TaskDraft, task: Task | undefined, newId: string): Change[] {
  if (!task) return [{ op: 'createTask', payload: { ...draft, taskId: newId } }];
  const changes = [...changesToEdit(draft, task), ...changesToReassign(draft, task)];
  return changes.map(change => ({ ...change, seenRevision: task.revision }));
}

function changesToReassign({ assigneeId: toAssigneeId }: TaskDraft, task: Task): Change[] {
  if (toAssigneeId === task.assigneeId) return [];
  const payload = { ...targetOf(task), fromAssigneeId: task.assigneeId, toAssigneeId };
  return [{ op: 'reassignTask', payload }];
}

function changesToEdit(draft: TaskDraft, task: Task): Change[] {
  const changed = (['kind', 'title', 'place', 'dueAt'] as const).filter(
    field => draft[field] !== task[field],
  );
  if (changed.length === 0) return [];
  const valuesOf = (source: TaskDraft) =>
    Object.fromEntries(changed.map(field => [field, source[field]]));
  return [
    {
      op: 'editTask',
      payload: { ...targetOf(task), before: valuesOf(task), after: valuesOf(draft) },
    },
  ];
}

export function changeToTick(task: Task, done: boolean): Change {
  return {
    op: 'editTask',
    payload: {
      ...targetOf(task),
      before: { done: !done },
      after: { done },
      wasDoneAt: task.doneAt,
    },
    seenRevision: task.revision,
  };
}

export function changeToDelete(task: Task): Change {
  return { op: 'deleteTask', payload: targetOf(task) };
}

function targetOf({ id, leadId }: Task) {
  return { taskId: id, leadId };
}
