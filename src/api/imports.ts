import { doc, orderBy, query, where } from 'firebase/firestore';
import type { ImportRecord } from '../../domain/importing/calls';
import type { Role } from '../../domain/model/member';
import { recordsIn, watchAll, watchOne, type Backend } from './records';

const importsIn = (backend: Backend) => recordsIn<ImportRecord>(backend, 'imports');

export function watchImport(backend: Backend, importId: string) {
  return watchOne(doc(importsIn(backend), importId));
}

/** The imports that can still be undone, newest first: everyone's for an Admin, or else the member's own. */
export function watchRecentImports(backend: Backend, role: Role, now: number) {
  const recent = query(
    importsIn(backend),
    where('expiresAt', '>', new Date(now)),
    orderBy('expiresAt', 'desc'),
  );
  return watchAll(
    role === 'admin' ? recent : query(recent, where('byMemberId', '==', backend.uid)),
  );
}
