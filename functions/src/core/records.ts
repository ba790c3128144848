import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type FirestoreDataConverter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { fromDocument, toDocument } from '../../../domain/stored';

/** A record's fields as Firestore stores them. Needed for `update`, which skips converters. */
export function stored<T extends object>(fields: Partial<T>) {
  return toDocument(fields, FieldValue.serverTimestamp());
}

/** Reads and writes records. A query compares a time field with a Date, not a number. */
export function asRecords<T extends { id: string }>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (record: object) => stored(record),
    fromFirestore: snapshot =>
      fromDocument<T>(snapshot.ref.parent.id, snapshot.id, snapshot.data()),
  };
}

export function recordsIn<T extends { id: string }>(
  parent: { collection(path: string): CollectionReference },
  path: string,
) {
  return parent.collection(path).withConverter(asRecords<T>());
}

export async function readOne<T>(reference: DocumentReference<T>): Promise<T | undefined> {
  return (await reference.get()).data();
}

export async function readAll<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** The snapshots of those documents that exist, in one round trip. */
export async function readExisting<T>(collection: CollectionReference<T>, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const references = [...new Set(ids)].map(id => collection.doc(id) as DocumentReference);
  const snapshots = await collection.firestore.getAll(...references);
  return snapshots.filter(snapshot => snapshot.exists) as QueryDocumentSnapshot<T>[];
}

export async function* pagesOf<T>(query: Query<T>, pageSize: number) {
  let page = (await query.limit(pageSize).get()).docs;
  while (page.length > 0) {
    yield page;
    if (page.length < pageSize) return;
    page = (await query.startAfter(page.at(-1)).limit(pageSize).get()).docs;
  }
}

const DELETES_PER_COMMIT = 500;

export async function deleteAll(query: Query): Promise<void> {
  for await (const page of pagesOf(query.select(), DELETES_PER_COMMIT)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
