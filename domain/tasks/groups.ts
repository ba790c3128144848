import dayjs from 'dayjs';
import type { Task } from '../model/task';

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** Open tasks come first, and within each half the soonest due. */
export function inWorkingOrder(tasks: readonly Task[]): Task[] {
  return [...tasks].sort((a, b) => Number(a.done) - Number(b.done) || a.dueAt - b.dueAt);
}

/** "Today" ends at midnight in the phone's zone. Done tasks come the latest first. */
export function groupTasks(tasks: readonly Task[], now: number): Record<TaskGroup, Task[]> {
  const tonight = dayjs(now).endOf('day').valueOf();
  const ordered = inWorkingOrder(tasks.filter(task => !task.done));
  return {
    overdue: ordered.filter(task => task.dueAt <= now),
    today: ordered.filter(task => task.dueAt > now && task.dueAt <= tonight),
    upcoming: ordered.filter(task => task.dueAt > tonight),
    done: lastDoneFirst(tasks),
  };
}

/** Leaves out the open ones. */
export function lastDoneFirst(tasks: readonly Task[]): Task[] {
  return tasks.filter(task => task.done).sort((a, b) => (b.doneAt ?? 0) - (a.doneAt ?? 0));
}
