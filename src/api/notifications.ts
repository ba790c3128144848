import { limit, orderBy, query } from 'firebase/firestore';
import type { Notification } from '../../domain/alerts/alert';
import { recordsIn, watchAll, type Backend } from './records';

const INBOX_SIZE = 40;

export function watchNotifications(backend: Backend) {
  const inbox = recordsIn<Notification>(backend, `members/${backend.uid}/notifications`);
  return watchAll(query(inbox, orderBy('createdAt', 'desc'), limit(INBOX_SIZE)));
}
