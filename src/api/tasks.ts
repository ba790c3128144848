import { and, doc, limit, or, orderBy, query, where } from 'firebase/firestore';
import type { Task } from '../../domain/model/task';
import { codeOf } from './failure';
import { recordsIn, watchAll, watchOne, type Backend, type Watch } from './records';

/** The tasks that the member has to do, or gave to someone. */
function ownTasks(backend: Backend, { done }: Pick<Task, 'done'>) {
  const isMine = or(
    where('assigneeId', '==', backend.uid),
    where('createdById', '==', backend.uid),
  );
  return query(recordsIn<Task>(backend, 'tasks'), and(where('done', '==', done), isMine));
}

export function watchOpenTasks(backend: Backend) {
  return watchAll(ownTasks(backend, { done: false }));
}

export function watchDoneTasks(backend: Backend, count: number) {
  return watchAll(
    query(ownTasks(backend, { done: true }), orderBy('doneAt', 'desc'), limit(count)),
  );
}

/** Gives null for a task that was deleted, or that the member may no longer see. */
export function watchTask(backend: Backend, taskId: string): Watch<Task | null> {
  const watch = watchOne(doc(recordsIn<Task>(backend, 'tasks'), taskId));
  return ({ next, error }) =>
    watch({
      next,
      error: failure => (codeOf(failure) === 'permission-denied' ? next(null) : error(failure)),
    });
}
