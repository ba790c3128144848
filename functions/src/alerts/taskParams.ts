import { oversees } from '../../../domain/access';
import type { TaskParams } from '../../../domain/alerts/alert';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import type { Task } from '../../../domain/model/task';
import { wallClockIn } from '../core/timeZones';

/** What an alert tells this member of a task. They may have one on a lead that they cannot see. */
export function taskParams(task: Task, lead: Lead | undefined, recipient: Member): TaskParams {
  const { day, time } = wallClockIn(recipient.timeZone, task.dueAt);
  const seesLead = lead?.id === task.leadId && oversees(recipient, lead.ownerId);
  return {
    title: task.title,
    taskId: task.id,
    due: `${day}T${time}`,
    ...(seesLead && { leadName: lead.name }),
  };
}
