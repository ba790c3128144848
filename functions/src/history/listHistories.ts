import type { CollectionReference } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import { ENTRIES_KEPT, type Histories, type LeadHistory } from '../../../domain/history/calls';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Caller } from '../core/handlers';
import { readAll, readExisting } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** The most values that Firestore takes in one `in` filter. */
const LEADS_PER_QUERY = 30;

/** Keeps a reply quick to fetch on a poor signal, and to parse on a cheap phone. */
const REPLY_CHARACTERS = 1_000_000;

export async function listHistories(
  { member, data }: Caller,
  leadIds: string[],
): Promise<Histories> {
  // The leads are read first, so that no history is older than the revision that it claims.
  const leads = (await readExisting(data.leads, leadIds))
    .map(snapshot => snapshot.data())
    .filter(lead => lead.deletedAt === null && oversees(member, lead.ownerId));
  const groups = await Promise.all(
    chunksOf(leads, LEADS_PER_QUERY).map(group => historiesOf(data, group)),
  );
  return {
    histories: thoseThatFit(groups.flat()),
    withheldIds: leadIds.filter(id => !leads.some(lead => lead.id === id)),
  };
}

async function historiesOf(data: WorkspaceData, leads: Lead[]): Promise<LeadHistory[]> {
  const leadIds = leads.map(lead => lead.id);
  const [activities, stageChanges, tasks] = await Promise.all([
    newestOfEach(data.activities, 'at', leadIds),
    newestOfEach(data.stageChanges, 'at', leadIds),
    newestOfEach(data.tasks, 'dueAt', leadIds),
  ]);
  return leads.map(({ id, revision }) => ({
    leadId: id,
    leadRevision: revision,
    activities: activities.filter(({ leadId }) => leadId === id),
    stageChanges: stageChanges.filter(({ leadId }) => leadId === id),
    tasks: tasks.filter(({ leadId }) => leadId === id),
  }));
}

/** One query serves all of the leads, unless they have more entries between them than are kept. */
async function newestOfEach<Time extends string, T extends { leadId: string | null }>(
  collection: CollectionReference<T & Record<Time, number>>,
  time: Time,
  leadIds: string[],
): Promise<T[]> {
  const limit = leadIds.length * ENTRIES_KEPT;
  const together = await readAll(collection.where('leadId', 'in', leadIds).limit(limit));
  if (together.length < limit) {
    together.sort((a, b) => b[time] - a[time]);
    return leadIds.flatMap(id =>
      together.filter(({ leadId }) => leadId === id).slice(0, ENTRIES_KEPT),
    );
  }
  const apart = leadIds.map(id =>
    readAll(collection.where('leadId', '==', id).orderBy(time, 'desc').limit(ENTRIES_KEPT)),
  );
  return (await Promise.all(apart)).flat();
}

/** The first always goes, so that asking again for the rest makes progress. */
export function thoseThatFit(histories: LeadHistory[]): LeadHistory[] {
  let characters = 0;
  return histories.filter((history, index) => {
    characters += JSON.stringify(history).length;
    return index === 0 || characters <= REPLY_CHARACTERS;
  });
}
