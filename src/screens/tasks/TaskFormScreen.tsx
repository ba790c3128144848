import type { RouteProp } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oversees } from '../../../domain/access';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import type { TasksRoutes } from './routes';
import { TaskForm } from './TaskForm';
import { TaskRow } from './TaskRow';
import { useTask } from './useTask';

export function TaskFormScreen({ route }: { route: RouteProp<TasksRoutes, 'TaskForm'> }) {
  const { taskId, leadId } = route.params ?? {};
  if (!taskId) return <TaskForm leadId={leadId} />;
  return <SavedTask key={taskId} taskId={taskId} leadId={leadId} />;
}

/** An alert can open a task before it has reached the phone, so this waits for it. */
function SavedTask({ taskId, leadId }: { taskId: string; leadId?: string | null }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const now = useNow();
  const remote = useTask(taskId, leadId);
  // An edit carries the values that the member started from.
  const [opened, setOpened] = useState(remote.data);
  if (!opened && remote.data) setOpened(remote.data);

  if (opened && oversees(me, opened.assigneeId))
    return <TaskForm task={opened} latest={remote.data ?? opened} />;
  return (
    <ScrollScreen title={t('tasks.form.title')}>
      <RemoteView remote={remote}>
        {task =>
          task ? (
            <TaskRow task={task} now={now} />
          ) : (
            <EmptyState icon={ListChecks} tone="muted" title={t('tasks.gone')} />
          )
        }
      </RemoteView>
    </ScrollScreen>
  );
}
