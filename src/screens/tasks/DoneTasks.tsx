import ListChecks from 'lucide-react-native/icons/list-checks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { watchDoneTasks } from '../../api/tasks';
import { Banner, ErrorBanner } from '../../components/Banner';
import { RemoteView } from '../../components/RemoteView';
import { EmptyState } from '../../components/States';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { useIsOnline, useScreenSelector } from '../../hooks/useStore';
import { selectDoneTasks } from '../../store/selectors/timeline';
import { DONE_TASKS_KEPT, doneTasksReceived } from '../../store/tasks';
import { space } from '../../theme/tokens';
import { TaskList } from './TaskList';

/** The tasks that were done last. They are read while this shows, and stay on the phone after. */
export function DoneTasks() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const tasks = useScreenSelector(selectDoneTasks);
  const remote = useWatched(useMemo(() => watchDoneTasks(backend, DONE_TASKS_KEPT), [backend]));

  useLayoutEffect(() => {
    if (remote.data) dispatch(doneTasksReceived(remote.data));
  }, [dispatch, remote.data]);

  if (tasks.length === 0) {
    return (
      <RemoteView remote={remote}>
        {() => <EmptyState icon={ListChecks} {...t('tasks.empty.done', { returnObjects: true })} />}
      </RemoteView>
    );
  }
  return (
    <>
      <View style={styles.note}>
        {isOnline ? (
          <ErrorBanner error={remote.error} onRetry={remote.reload} />
        ) : (
          <Banner tone="muted" icon={WifiOff} text={t('tasks.restWhenOnline')} />
        )}
      </View>
      <TaskList tasks={tasks} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg },
});
