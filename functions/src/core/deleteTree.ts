import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

const MOST_TRIES = 5;

/** Deletes a document or a collection with all below it. A delete is safe to repeat, so any failure is retried. */
export function deleteTree<T>(root: DocumentReference<T> | CollectionReference<T>): Promise<void> {
  const writer = root.firestore.bulkWriter();
  writer.onWriteError(error => error.failedAttempts < MOST_TRIES);
  return root.firestore.recursiveDelete(root, writer).finally(() => writer.close());
}
