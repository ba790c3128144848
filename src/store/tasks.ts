import { createAction, type Action } from '@reduxjs/toolkit';
import { upserted } from '../../domain/lists';
import type { Task } from '../../domain/model/task';
import type { OpOutcome } from '../../domain/ops/outcome';
import { lastDoneFirst } from '../../domain/tasks/groups';
import { opSent } from './actions';
import { allIn, withoutIds, withRecords, type Shards } from './shards';

const TASKS_PER_SHARD = 500;
export const DONE_TASKS_KEPT = 100;

/** The member's open tasks, and those done last. It has no shard at all until the server has sent them. */
export type TasksState = Shards<Task>;

export const openTasksReceived = createAction<Task[]>('tasks/received');
export const doneTasksReceived = createAction<Task[]>('tasks/doneReceived');

export function tasksReducer(tasks: TasksState = [], action: Action): TasksState {
  if (openTasksReceived.match(action)) {
    const done = lastDoneFirst(allIn(tasks)).slice(0, DONE_TASKS_KEPT);
    return withRecords([{}], upserted(done, action.payload), TASKS_PER_SHARD);
  }
  if (doneTasksReceived.match(action)) {
    const open = allIn(tasks).filter(task => !task.done);
    return withRecords([{}], upserted(open, action.payload), TASKS_PER_SHARD);
  }
  if (opSent.match(action)) {
    const { task, movedTasks, deletedTaskId } = action.payload.outcome;
    if (deletedTaskId) return withoutIds(tasks, [deletedTaskId]);
    return withRecords(tasks, task ? [task] : (movedTasks ?? []), TASKS_PER_SHARD);
  }
  return tasks;
}

export function tasksAfter(
  tasks: readonly Task[],
  { task, movedTasks, deletedTaskId }: OpOutcome,
): readonly Task[] {
  if (deletedTaskId) return tasks.filter(each => each.id !== deletedTaskId);
  const changed = task ? [task] : movedTasks;
  return changed ? upserted(tasks, changed) : tasks;
}
