import { chunksOf } from '../../../domain/lists';
import { findDeletedLeadsOfTasks, MOST_TASKS_PER_CHECK } from '../../../domain/tasks/calls';
import { callServer } from '../../api/callServer';
import type { Backend } from '../../api/records';
import { deletedLeadsFound } from '../../store/notifications';
import type { AppStore } from '../../store/rootReducer';
import { selectTasksOfAbsentLeads } from '../../store/selectors/timeline';
import type { Scope } from '../Scope';
import { afterChanges } from '../afterChanges';

/** Learns which tasks are of deleted leads: at each sync, and whenever a task's lead leaves the phone. */
export function followDeletedLeads(parent: Scope, store: AppStore, backend: Backend): void {
  function follow(scope: Scope) {
    let askedAbout: string | undefined;
    afterChanges(scope, store, async () => {
      const taskIds = tasksInDoubt(store).join();
      if (taskIds === askedAbout) return;
      askedAbout = taskIds;
      await findDeletedLeads(scope, store, backend);
    });
  }

  parent.track(
    store,
    ({ connection }) => connection.isOnline && connection.leads === 'current',
    (scope, isCurrent) => {
      if (isCurrent) scope.keepTrying(follow, scope.fail);
    },
  );
}

export async function findDeletedLeads(
  scope: Scope,
  store: AppStore,
  backend: Backend,
): Promise<void> {
  const answers = await Promise.all(
    chunksOf(tasksInDoubt(store), MOST_TASKS_PER_CHECK).map(taskIds =>
      callServer(backend, findDeletedLeadsOfTasks, { taskIds }),
    ),
  );
  if (scope.isOpen()) store.dispatch(deletedLeadsFound(answers.flat()));
}

function tasksInDoubt(store: AppStore): string[] {
  return selectTasksOfAbsentLeads(store.getState())
    .map(task => task.id)
    .sort();
}
