import { and, or, query, where } from 'firebase/firestore';
import type { Task } from '../../domain/model/task';
import { recordsIn, watchAll, type Backend } from './records';

/** The open tasks that the member has to do, or gave to someone. */
export function watchOpenTasks(backend: Backend) {
  const isMine = or(
    where('assigneeId', '==', backend.uid),
    where('createdById', '==', backend.uid),
  );
  return watchAll(
    query(recordsIn<Task>(backend, 'tasks'), and(where('done', '==', false), isMine)),
  );
}
