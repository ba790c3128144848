import type { Task } from '../../../domain/model/task';
import type { Caller } from '../core/handlers';
import { readExisting } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Those of the tasks' leads that are deleted or erased. */
export async function deletedLeadIdsOf(data: WorkspaceData, tasks: Task[]): Promise<string[]> {
  const leadIds = [...new Set(tasks.flatMap(task => task.leadId ?? []))];
  const leads = (await readExisting(data.leads, leadIds)).map(snapshot => snapshot.data());
  const liveIds = new Set(leads.filter(lead => lead.deletedAt === null).map(lead => lead.id));
  return leadIds.filter(id => !liveIds.has(id));
}

export async function deletedLeadIdsOfOwnTasks({ data, member }: Caller, taskIds: string[]) {
  const tasks = (await readExisting(data.tasks, taskIds)).map(snapshot => snapshot.data());
  const own = tasks.filter(task => task.assigneeId === member.id || task.createdById === member.id);
  return deletedLeadIdsOf(data, own);
}
