import type { CollectionReference } from 'firebase-admin/firestore';

/** Whether a record can be saved without taking a small collection past its limit. */
export async function hasRoomFor<T>(
  collection: CollectionReference<T>,
  id: string,
  limit: number,
): Promise<boolean> {
  const { docs } = await collection.select().get();
  return docs.filter(each => each.id !== id).length < limit;
}
