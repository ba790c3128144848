import type { Task, TaskKind } from '../model/task';
import type { Activity, ContactType } from '../model/timeline';
import { isLoggedBy } from '../ops/activityOps';
import { MINUTE } from '../time';

const LOGGED_AS: Record<TaskKind, ContactType | null> = {
  todo: null,
  call: 'call',
  meeting: 'meeting',
  visit: 'meeting',
};

/** A like contact logged this lately is taken to be the task's own. */
const SAME_CONTACT_WITHIN = 30 * MINUTE;

export function hasPlace(kind: TaskKind): boolean {
  return LOGGED_AS[kind] === 'meeting';
}

/**
 * What goes on the lead's timeline when a member ticks a task. Nothing does for a to-do, for
 * someone else's task, or for a contact that is among the lead's `activities` already.
 */
export function contactOfTick(
  task: Task,
  memberId: string,
  activities: readonly Activity[],
  now: number,
): { type: ContactType; summary: string } | null {
  const type = LOGGED_AS[task.kind];
  if (!type || task.assigneeId !== memberId) return null;
  const isLogged = activities.some(
    each => each.type === type && isLoggedBy(each, memberId) && now - each.at < SAME_CONTACT_WITHIN,
  );
  return isLogged ? null : { type, summary: [task.title, task.place].filter(Boolean).join(' · ') };
}
