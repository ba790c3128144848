import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { assignableMembers } from '../../../domain/access';
import type { Task } from '../../../domain/model/task';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { EmptyState, LoadingState, OfflineState } from '../../components/States';
import { useTeam } from '../../context/team';
import { useIsOnline, useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { space } from '../../theme/tokens';
import { TaskList } from './TaskList';
import { UndoBar } from './UndoBar';

const LISTS = ['mine', 'given'] as const;
type List = (typeof LISTS)[number];

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, members } = useTeam();
  const [chosen, setChosen] = useState<List>('mine');
  // The latest first. A double tap also ticks the row that moves up, so each tick can be undone in turn.
  const [justDone, setJustDone] = useState<Task[]>([]);
  useFocusEffect(useCallback(() => () => setJustDone([]), []));

  const open = useScreenSelector(selectOpenTasks);
  const tasks = useMemo(
    () => ({
      mine: open.filter(task => task.assigneeId === me.id),
      given: open.filter(task => task.assigneeId !== me.id && task.createdById === me.id),
    }),
    [open, me.id],
  );
  const givesTasks = tasks.given.length > 0 || assignableMembers(me, members).length > 1;
  const list = givesTasks ? chosen : 'mine';

  return (
    <Screen
      title={t('common.tabs.Tasks')}
      footer={
        justDone[0] && (
          <UndoBar
            task={justDone[0]}
            onUndone={() => setJustDone(done => done.slice(1))}
            onClose={() => setJustDone([])}
          />
        )
      }
    >
      {givesTasks && (
        <View style={styles.lists}>
          <Segmented<List>
            options={LISTS.map(value => ({ value, label: t(`tasks.lists.${value}`) }))}
            value={list}
            onChange={setChosen}
          />
        </View>
      )}
      {tasks[list].length > 0 ? (
        <TaskList
          key={list}
          tasks={tasks[list]}
          onDone={task => setJustDone(done => [task, ...done])}
        />
      ) : (
        <NoTasks list={list} />
      )}
      <FloatingButton
        icon={Plus}
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm')}
      />
    </Screen>
  );
}

function NoTasks({ list }: { list: List }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasLoaded = useStoreSelector(state => state.tasks.length > 0);
  if (!hasLoaded) return isOnline ? <LoadingState /> : <OfflineState />;
  return (
    <EmptyState
      icon={ListChecks}
      title={t(`tasks.empty.${list}.title`)}
      message={t(`tasks.empty.${list}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
