import pMap from 'p-map';
import { byId, chunksOf } from '../../../domain/lists';
import type { Contact, Lead } from '../../../domain/model/lead';
import type { WorkspaceData } from '../core/workspaceData';

export const VALUES_PER_QUERY = 30;

/** The live leads that share a phone or an email with any of these contacts, oldest first. */
export async function findMatches(
  data: WorkspaceData,
  contacts: readonly Contact[],
): Promise<Lead[]> {
  return (await findTimedMatches(data, contacts)).map(match => match.lead);
}

/** The same, each with the time of its last write, for a commit that must not overwrite a newer one. */
export async function findTimedMatches(data: WorkspaceData, contacts: readonly Contact[]) {
  const queries = (['phone', 'email'] as const).flatMap(field => {
    const values = new Set(contacts.map(contact => contact[field]).filter(value => value !== null));
    return chunksOf([...values], VALUES_PER_QUERY).map(chunk =>
      data.leads.where(field, 'in', chunk),
    );
  });
  const found = await pMap(queries, query => query.get(), { concurrency: 4 });
  return [...byId(found.flatMap(result => result.docs)).values()]
    .map(snapshot => ({ lead: snapshot.data(), lastUpdateTime: snapshot.updateTime }))
    .filter(({ lead }) => lead.deletedAt === null)
    .sort((a, b) => a.lead.createdAt - b.lead.createdAt);
}
