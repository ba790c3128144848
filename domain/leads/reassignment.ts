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
      .map(task => ({
        ...task,
        assigneeId: owner.id,
        // A task that the owner set themselves is the new owner's to change or delete.
        createdById: task.createdById === lead.ownerId ? owner.id : task.createdById,
      })),
  };
}
