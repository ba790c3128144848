import dayjs from 'dayjs';
import type { Task } from '../model/task';

export const TASK_GROUPS = ['overdue', 'today', 'upcoming'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** Open tasks come first, and within each half the soonest due. */
export function inWorkingOrder(tasks: readonly Task[]): Task[] {
  return [...tasks].sort((a, b) => Number(a.done) - Number(b.done) || a.dueAt - b.dueAt);
}

/** For open tasks. "Today" ends at midnight in the phone's zone. */
export function groupTasks(tasks: readonly Task[], now: number): Record<TaskGroup, Task[]> {
  const tonight = dayjs(now).endOf('day').valueOf();
  const ordered = inWorkingOrder(tasks);
  return {
    overdue: ordered.filter(task => task.dueAt <= now),
    today: ordered.filter(task => task.dueAt > now && task.dueAt <= tonight),
    upcoming: ordered.filter(task => task.dueAt > tonight),
  };
}
