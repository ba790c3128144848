import { orderBy, query, where } from 'firebase/firestore';
import type { Enrolment } from '../../domain/sequences/enrolment';
import type { Sequence } from '../../domain/sequences/sequence';
import { recordsIn, watchAll, type Backend } from './records';

export function watchSequences(backend: Backend) {
  return watchAll(query(recordsIn<Sequence>(backend, 'sequences'), orderBy('name')));
}

/** A lead's enrolments, newest first. */
export function watchEnrolments(backend: Backend, leadId: string) {
  const enrolments = recordsIn<Enrolment>(backend, 'enrolments');
  return watchAll(query(enrolments, where('leadId', '==', leadId), orderBy('enrolledAt', 'desc')));
}
