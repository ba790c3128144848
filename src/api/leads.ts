import {
  getAggregateFromServer,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  sum,
  where,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { EVERYONE } from '../../domain/leads/carrying';
import type { Departure, Lead } from '../../domain/model/lead';
import { readLeads } from '../../domain/ops/calls';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { recordsIn, watchAll, type Backend, type Watch } from './records';

/** From one time until before another. */
export interface Span {
  from: number;
  until: number;
}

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

function within<T>(source: Query<T>, field: string, { from, until }: Span) {
  return query(source, where(field, '>=', new Date(from)), where(field, '<', new Date(until)));
}

function changedSince<T>(source: Query<T>, from: number) {
  return query(source, where('updatedAt', '>=', new Date(from)), orderBy('updatedAt', 'desc'));
}

async function count<T>(source: Query<T>): Promise<number> {
  return (await withDeadline(getCountFromServer(source))).data().count;
}

export function countLeads(backend: Backend, owner: string): Promise<number> {
  return count(liveLeads(backend, owner));
}

export function countDeleted(backend: Backend, owner: string, span: Span): Promise<number> {
  return count(within(ownedBy<Lead>(backend, 'leads', owner), 'deletedAt', span));
}

/** Of the live leads last changed in a span. Revisions only rise, so a phone that missed a change has another sum. */
export async function sumRevisions(backend: Backend, owner: string, span: Span): Promise<number> {
  const changed = within(liveLeads(backend, owner), 'updatedAt', span);
  const sums = await withDeadline(getAggregateFromServer(changed, { total: sum('revision') }));
  return sums.data().total;
}

export async function readLeadPage(
  backend: Backend,
  page: Omit<z.input<typeof readLeads.input>, 'workspaceId'>,
) {
  const { workspaceId } = backend;
  const { json, next } = await callServer(backend, readLeads, { ...page, workspaceId });
  const leads: Lead[] = JSON.parse(json);
  return { leads, next };
}

/** The most recently changed leads, newest first. */
export function watchLatestLeads(backend: Backend, owner: string, from: number, most: number) {
  return watchAll(query(changedSince(ownedBy<Lead>(backend, 'leads', owner), from), limit(most)));
}

interface NewDepartures {
  departures: Departure[];
  /** Whether the server has now said everything it has. */
  isCurrent: boolean;
}

export function watchDepartures(
  backend: Backend,
  owner: string,
  from: number,
): Watch<NewDepartures> {
  return ({ next, error }) =>
    onSnapshot(
      changedSince(ownedBy<Departure>(backend, 'departures', owner), from),
      { includeMetadataChanges: true },
      snapshot =>
        next({
          departures: snapshot
            .docChanges()
            .filter(change => change.type !== 'removed')
            .map(change => change.doc.data()),
          isCurrent: !snapshot.metadata.fromCache,
        }),
      error,
    );
}
