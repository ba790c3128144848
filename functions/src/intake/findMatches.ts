import pMap from 'p-map';
import { ADDRESS_FIELDS, type Contact } from '../../../domain/leadFields/addresses';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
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
  const phones = contacts.flatMap(({ phone, secondPhone }) => [phone, secondPhone]);
  const emails = contacts.map(contact => contact.email);
  const queries = ADDRESS_FIELDS.flatMap(field => {
    const values = new Set((field === 'email' ? emails : phones).filter(Boolean));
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
