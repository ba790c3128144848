import { createAction, type Action } from '@reduxjs/toolkit';
import { upserted } from '../../domain/lists';
import type { Task } from '../../domain/model/task';
import type { OpOutcome } from '../../domain/ops/outcome';
import { opSent } from './actions';
import { allIn, withoutIds, withRecords, type Shards } from './shards';

const TASKS_PER_SHARD = 500;
const DONE_TASKS_KEPT = 20;

/** The member's open tasks. It has no shard at all until the server has sent them. */
export type TasksState = Shards<Task>;

export const openTasksReceived = createAction<Task[]>('tasks/received');

export function tasksReducer(tasks: TasksState = [], action: Action): TasksState {
  if (openTasksReceived.match(action))
    return withRecords([{}], upserted(lastTickedOff(tasks), action.payload), TASKS_PER_SHARD);
  if (opSent.match(action)) {
    const { task, movedTasks, deletedTaskId } = action.payload.outcome;
    if (deletedTaskId) return withoutIds(tasks, [deletedTaskId]);
    return withRecords(tasks, task ? [task] : (movedTasks ?? []), TASKS_PER_SHARD);
  }
  return tasks;
}

/** These stay on the phone, so that undoing a tick shows at once. */
function lastTickedOff(tasks: TasksState): Task[] {
  return allIn(tasks)
    .filter(task => task.done)
    .sort((a, b) => (b.doneAt ?? 0) - (a.doneAt ?? 0))
    .slice(0, DONE_TASKS_KEPT);
}

export function tasksAfter(
  tasks: readonly Task[],
  { task, movedTasks, deletedTaskId }: OpOutcome,
): readonly Task[] {
  if (deletedTaskId) return tasks.filter(each => each.id !== deletedTaskId);
  const changed = task ? [task] : movedTasks;
  return changed ? upserted(tasks, changed) : tasks;
}
