import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { Histories } from '../../../domain/exporting/calls';
import { chunksOf } from '../../../domain/lists';
import { refuse } from '../../../domain/refusal';
import { mayExport } from '../../../domain/team/audit';
import type { Caller } from '../core/handlers';
import { readAll, readExisting } from '../core/records';
import { readWorkspace } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';

export async function findHistories(
  _: Services,
  { data, member }: Caller,
  { leadIds }: { leadIds: string[] },
): Promise<Histories> {
  const [workspace, leads] = await Promise.all([
    readWorkspace(data),
    readExisting(data.leads, leadIds),
  ]);
  if (!mayExport(member, workspace)) throw refuse('notAllowed');
  const visibleIds = leads
    .map(snapshot => snapshot.data())
    .filter(lead => lead.deletedAt === null && oversees(member, lead.ownerId))
    .map(lead => lead.id);

  const [activities, stageChanges, tasks] = await Promise.all([
    readOfLeads(data.activities, visibleIds),
    readOfLeads(data.stageChanges, visibleIds),
    readOfLeads(data.tasks, visibleIds),
  ]);
  return { activities, stageChanges, tasks };
}

export async function readOfLeads<T>(records: Query<T>, leadIds: string[]): Promise<T[]> {
  const found = await pMap(
    chunksOf(leadIds, VALUES_PER_QUERY),
    ids => readAll(records.where('leadId', 'in', ids)),
    { concurrency: 8 },
  );
  return found.flat();
}
