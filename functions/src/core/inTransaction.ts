import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { retryIfContended } from './retry';

/** A transaction that outlasts more contention than Firestore's own few tries. */
export function inTransaction<T>(
  { db }: { db: Firestore },
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return retryIfContended(() => db.runTransaction(work));
}
