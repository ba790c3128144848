import { doc, limit, orderBy, query, writeBatch } from 'firebase/firestore';
import type { Notification } from '../../domain/alerts/alert';
import { recordsIn, stored, watchAll, type Backend } from './records';

export const INBOX_SIZE = 30;

export function watchNotifications(backend: Backend) {
  return watchAll(query(inboxOf(backend), orderBy('createdAt', 'desc'), limit(INBOX_SIZE)));
}

/** Takes the time at which each was read, by id. */
export function markNotificationsRead(backend: Backend, reads: Record<string, number>) {
  const batch = writeBatch(backend.db);
  for (const [id, readAt] of Object.entries(reads))
    batch.update(doc(inboxOf(backend), id), stored({ readAt }));
  return batch.commit();
}

function inboxOf(backend: Backend) {
  return recordsIn<Notification>(backend, `members/${backend.uid}/notifications`);
}
