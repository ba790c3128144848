import type { RouteProp } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useSession } from '../../context/session';
import { selectLeadTasks, selectOpenTasks } from '../../store/selectors/timeline';
import type { TasksRoutes } from './routes';
import { TaskForm } from './TaskForm';

export function TaskFormScreen({ route }: { route: RouteProp<TasksRoutes, 'TaskForm'> }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { taskId, leadId } = route.params ?? {};
  // Read once: an edit carries the values that the member started from.
  const [task] = useState(() => {
    const state = store.getState();
    const tasks = leadId ? selectLeadTasks(state, leadId) : selectOpenTasks(state);
    return tasks.find(each => each.id === taskId);
  });

  if (taskId && !task) {
    return (
      <Screen title={t('tasks.form.editTitle')}>
        <EmptyState icon={ListChecks} tone="muted" title={t('common.refusals.taskGone')} />
      </Screen>
    );
  }
  return <TaskForm task={task} leadId={leadId} />;
}
