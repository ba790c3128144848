import {
  collection,
  getDocsFromServer,
  onSnapshot,
  serverTimestamp,
  type DocumentReference,
  type FirestoreDataConverter,
  type Query,
} from 'firebase/firestore';
import { fromDocument, toDocument } from '../../domain/stored';
import { withDeadline } from './deadline';
import type { Firebase } from './firebase';

/** A member's way into their workspace on the server. */
export interface Backend extends Firebase {
  uid: string;
  workspaceId: string;
}

export interface Observer<T> {
  next(value: T): void;
  error(error: unknown): void;
}

/** Starts listening, and returns a function that stops it. */
export type Watch<T> = (observer: Observer<T>) => () => void;

export function stored(fields: object) {
  return toDocument(fields, serverTimestamp());
}

/** Reads and writes records. A query compares a time field with a Date, not a number. */
export function asRecords<T extends { id: string }>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (record: object) => stored(record),
    fromFirestore: snapshot =>
      fromDocument<T>(snapshot.ref.parent.id, snapshot.id, snapshot.data()),
  };
}

/** A collection, by its path inside the workspace. */
export function recordsIn<T extends { id: string }>({ db, workspaceId }: Backend, path: string) {
  return collection(db, 'workspaces', workspaceId, path).withConverter(asRecords<T>());
}

export async function readAll<T>(query: Query<T>): Promise<T[]> {
  return (await withDeadline(getDocsFromServer(query))).docs.map(snapshot => snapshot.data());
}

// Offline, Firestore answers from its empty cache. These two report only what the server said.

export function watchAll<T>(query: Query<T>): Watch<T[]> {
  return ({ next, error }) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      snapshot => {
        if (!snapshot.metadata.fromCache) next(snapshot.docs.map(each => each.data()));
      },
      error,
    );
}

export function watchOne<T>(reference: DocumentReference<T>): Watch<T | null> {
  return ({ next, error }) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      snapshot => {
        if (!snapshot.metadata.fromCache) next(snapshot.data() ?? null);
      },
      error,
    );
}
