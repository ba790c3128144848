import type { BulkPart } from '../../../domain/bulk/calls';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { OpDocuments } from '../../../domain/ops/outcome';
import { readAll, readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';

/** What a part's action reads beside each lead. */
export async function readDocuments(
  data: WorkspaceData,
  { action, leads }: BulkPart,
): Promise<(lead: Lead) => OpDocuments> {
  switch (action.kind) {
    case 'move': {
      const stages = byId(await readAll(data.stages));
      return lead => ({ stage: stages.get(action.stageId), fromStage: stages.get(lead.stageId) });
    }
    case 'reassign': {
      const [recipient, tasks] = await Promise.all([
        readOne(data.members.doc(action.ownerId)),
        readOpenTasks(
          data,
          leads.map(lead => lead.id),
        ),
      ]);
      return lead => ({ recipient, tasks: tasks.filter(task => task.leadId === lead.id) });
    }
    default:
      return () => ({});
  }
}

async function readOpenTasks(data: WorkspaceData, leadIds: string[]) {
  const queries = chunksOf(leadIds, VALUES_PER_QUERY).map(ids =>
    data.tasks.where('leadId', 'in', ids).where('done', '==', false),
  );
  return (await Promise.all(queries.map(readAll))).flat();
}
