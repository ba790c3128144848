import type { Lead } from '../model/lead';
import type { Member } from '../model/member';
import type { Task } from '../model/task';
import { newActivity } from '../model/timeline';
import { departureOf } from './lifecycle';

interface Reassignment {
  /** Of the timeline entry. */
  id: string;
  owner: Pick<Member, 'id' | 'displayName'>;
  byMemberId: string | null;
  at: number;
}

/** What is written beside a lead that changes hands. Its owner's open tasks go with it. */
export function planReassignment(
  lead: Lead,
  leadTasks: readonly Task[],
  { owner, ...entry }: Reassignment,
) {
  return {
    departure: departureOf(lead, entry.at),
    activity: newActivity({
      ...entry,
      leadId: lead.id,
      type: 'system',
      event: 'reassigned',
      summary: owner.displayName,
    }),
    movedTasks: leadTasks
      .filter(task => !task.done && task.assigneeId === lead.ownerId)
      .map(task => passedOn(task, owner.id)),
  };
}

/** A task that its assignee had set themselves becomes the new one's own, to change or delete. */
export function passedOn(task: Task, assigneeId: string): Task {
  const wasOwn = task.createdById === task.assigneeId;
  return { ...task, assigneeId, createdById: wasOwn ? assigneeId : task.createdById };
}
