import { documentId, limit, orderBy, query, startAfter } from 'firebase/firestore';
import type { AuditEntry } from '../../domain/team/audit';
import { withDeadline } from './deadline';
import { readAll, recordsIn, type Backend } from './records';

export const AUDIT_PAGE_SIZE = 50;

/** The newest lines of the Admins' log, or those that follow `last`. */
export function readAuditLog(backend: Backend, last?: AuditEntry): Promise<AuditEntry[]> {
  const newest = query(
    recordsIn<AuditEntry>(backend, 'auditLog'),
    orderBy('at', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(AUDIT_PAGE_SIZE),
  );
  return withDeadline(
    readAll(last ? query(newest, startAfter(new Date(last.at), last.id)) : newest),
  );
}
