import type { CollectionReference } from 'firebase-admin/firestore';
import { chunksOf } from '../../domain/lists';
import { toDocument } from '../../domain/stored';

/** Writes records as they are given. Unlike the app's own writes, these keep their `updatedAt` and `deletedAt`. */
export async function writeRecords<
  T extends { id: string; updatedAt?: number; deletedAt?: number | null },
>(collection: CollectionReference<T>, records: readonly T[]): Promise<void> {
  for (const chunk of chunksOf(records, 500)) {
    const batch = collection.firestore.batch();
    for (const record of chunk) {
      const document = toDocument(record, new Date(record.updatedAt ?? 0));
      if (record.deletedAt) document.deletedAt = new Date(record.deletedAt);
      batch.set(collection.withConverter(null).doc(record.id), document);
    }
    await batch.commit();
  }
}
