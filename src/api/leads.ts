import {
  documentId,
  getAggregateFromServer,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  sum,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { EVERYONE, type PageCursor } from '../../domain/leads/carrying';
import type { Departure, Lead } from '../../domain/model/lead';
import { withDeadline } from './deadline';
import { readAll, recordsIn, type Backend, type Watch } from './records';

/** `owner` is a member's id, or EVERYONE. */
function ownedBy<T extends Lead | Departure>(
  backend: Backend,
  path: string,
  owner: string,
): Query<T> {
  const all = recordsIn<T>(backend, path);
  return owner === EVERYONE ? all : query(all, where('ownerId', '==', owner));
}

function liveLeads(backend: Backend, owner: string) {
  return query(ownedBy<Lead>(backend, 'leads', owner), where('deletedAt', '==', null));
}

export async function countLeads(backend: Backend, owner: string): Promise<number> {
  return (await withDeadline(getCountFromServer(liveLeads(backend, owner)))).data().count;
}

/** The sum of the revisions of the live leads last changed from `from` until before `until`. */
export async function sumRevisions(
  backend: Backend,
  owner: string,
  from: number,
  until: number,
): Promise<number> {
  const changed = query(
    liveLeads(backend, owner),
    where('updatedAt', '>=', new Date(from)),
    where('updatedAt', '<', new Date(until)),
  );
  const sums = await withDeadline(getAggregateFromServer(changed, { total: sum('revision') }));
  return sums.data().total;
}

export function readDeletedBetween(backend: Backend, owner: string, from: number, until: number) {
  return readAll(
    query(
      ownedBy<Lead>(backend, 'leads', owner),
      where('deletedAt', '>=', new Date(from)),
      where('deletedAt', '<', new Date(until)),
    ),
  );
}

/** `next` is null after the last page. */
export async function readLeadPage(
  backend: Backend,
  owner: string,
  after: PageCursor | null,
  size: number,
) {
  const start = after
    ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.leadId)]
    : [];
  const { docs } = await getDocsFromServer(
    query(
      ownedBy<Lead>(backend, 'leads', owner),
      orderBy('updatedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...start,
      limit(size),
    ),
  );
  const leads = docs.map(snapshot => snapshot.data());
  const last = docs[size - 1];
  if (!last) return { leads, next: null };
  const { seconds, nanoseconds }: Timestamp = last.get('updatedAt');
  return { leads, next: { seconds, nanoseconds, leadId: last.id } };
}

export function watchChangedLeads(backend: Backend, owner: string, from: number) {
  return watchChanges(ownedBy<Lead>(backend, 'leads', owner), from);
}

export function watchDepartures(backend: Backend, owner: string, from: number) {
  return watchChanges(ownedBy<Departure>(backend, 'departures', owner), from);
}

export interface Changes<T> {
  records: T[];
  /** Whether the server has now said everything it has. */
  isCurrent: boolean;
}

function watchChanges<T>(source: Query<T>, from: number): Watch<Changes<T>> {
  return ({ next, error }) =>
    onSnapshot(
      query(source, where('updatedAt', '>=', new Date(from)), orderBy('updatedAt', 'desc')),
      { includeMetadataChanges: true },
      snapshot =>
        next({
          records: snapshot
            .docChanges()
            .filter(change => change.type !== 'removed')
            .map(change => change.doc.data()),
          isCurrent: !snapshot.metadata.fromCache,
        }),
      error,
    );
}
