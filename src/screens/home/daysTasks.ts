import dayjs from 'dayjs';
import type { Task } from '../../../domain/model/task';
import { inWorkingOrder } from '../../../domain/tasks/groups';

const MOST_SHOWN = 5;

/**
 * A member's open tasks that are due by tonight, and those of them that Home has room for.
 * Today's meetings and visits get a place first, then today's other tasks, so no backlog hides them.
 */
export function daysTasks(open: readonly Task[], memberId: string, now: number) {
  const from = dayjs(now).startOf('day').valueOf();
  const tonight = dayjs(now).endOf('day').valueOf();
  const due = inWorkingOrder(
    open.filter(task => task.assigneeId === memberId && task.dueAt <= tonight),
  );
  const todays = due.filter(task => task.dueAt >= from);
  const appointments = todays.filter(({ kind }) => kind === 'meeting' || kind === 'visit');
  const byClaim = [...new Set([...appointments, ...todays, ...due])];
  return { shown: inWorkingOrder(byClaim.slice(0, MOST_SHOWN)), count: due.length };
}
