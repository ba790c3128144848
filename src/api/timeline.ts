import { limit, onSnapshot, orderBy, query, where, type Query } from 'firebase/firestore';
import type { Task } from '../../domain/model/task';
import type { Activity, StageChange } from '../../domain/model/timeline';
import { readAll, recordsIn, watchAll, type Backend, type Watch } from './records';

/** Each part of a lead's timeline, newest first, at most `count` entries of each. */
function queriesOf(backend: Backend, leadId: string, count: number) {
  const newest = <T extends { id: string }>(path: string, time: string) =>
    query(
      recordsIn<T>(backend, path),
      where('leadId', '==', leadId),
      orderBy(time, 'desc'),
      limit(count),
    );
  return {
    activities: newest<Activity>('activities', 'at'),
    stageChanges: newest<StageChange>('stageChanges', 'at'),
    tasks: newest<Task>('tasks', 'dueAt'),
  };
}

export function watchTimeline(backend: Backend, leadId: string, count: number) {
  const { activities, stageChanges, tasks } = queriesOf(backend, leadId, count);
  return {
    activities: watchAll(activities),
    stageChanges: watchAll(stageChanges),
    tasks: watchAll(tasks),
    isReachable: watchReach(activities),
  };
}

/** Whether the server is answering a query. Its listeners share one stream, so this costs no reads. */
function watchReach<T>(source: Query<T>): Watch<boolean> {
  return ({ next, error }) =>
    onSnapshot(
      source,
      { includeMetadataChanges: true },
      ({ metadata }) => next(!metadata.fromCache),
      error,
    );
}

export async function readTimeline(backend: Backend, leadId: string, count: number) {
  const queries = queriesOf(backend, leadId, count);
  const [activities, stageChanges, tasks] = await Promise.all([
    readAll(queries.activities),
    readAll(queries.stageChanges),
    readAll(queries.tasks),
  ]);
  return { activities, stageChanges, tasks };
}
