import { oversees } from '../../../domain/access';
import { chunksOf } from '../../../domain/lists';
import type { Task } from '../../../domain/model/task';
import { refuse } from '../../../domain/refusal';
import { MOST_TEAM_TASKS } from '../../../domain/team/calls';
import { deletedLeadIdsOf } from '../alerts/deletedLeads';
import type { Caller } from '../core/handlers';
import { readAll } from '../core/records';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';

export async function findOpenTasks(
  _: Services,
  { data, member }: Caller,
  { memberIds }: { memberIds: string[] },
): Promise<{ tasks: Task[]; hasMore: boolean }> {
  if (!memberIds.every(id => oversees(member, id))) throw refuse('notAllowed');
  const open = data.tasks
    .where('done', '==', false)
    .orderBy('dueAt')
    .limit(MOST_TEAM_TASKS + 1);
  const pages = await Promise.all(
    chunksOf(memberIds, VALUES_PER_QUERY).map(ids => readAll(open.where('assigneeId', 'in', ids))),
  );
  const found = pages.flat().sort((a, b) => a.dueAt - b.dueAt);
  const soonest = found.slice(0, MOST_TEAM_TASKS);
  const deletedLeadIds = await deletedLeadIdsOf(data, soonest);
  return {
    tasks: soonest.filter(({ leadId }) => leadId === null || !deletedLeadIds.includes(leadId)),
    hasMore: found.length > soonest.length,
  };
}
