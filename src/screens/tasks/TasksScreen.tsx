import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { assignableMembers } from '../../../domain/access';
import type { Task } from '../../../domain/model/task';
import { PlusButton } from '../../components/PlusButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { EmptyState, LoadingState, OfflineState } from '../../components/States';
import { useTeam } from '../../context/team';
import { useIsOnline, useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { space } from '../../theme/tokens';
import { TeamTasks } from '../team/TeamTasks';
import { DoneTasks } from './DoneTasks';
import { TaskList } from './TaskList';

const LISTS = ['mine', 'given', 'team', 'done'] as const;
type List = (typeof LISTS)[number];

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, members } = useTeam();
  const [chosen, setChosen] = useState<List>('mine');

  const open = useScreenSelector(selectOpenTasks);
  const tasks = useMemo(
    () => ({
      mine: open.filter(task => task.assigneeId === me.id),
      given: open.filter(task => task.assigneeId !== me.id && task.createdById === me.id),
    }),
    [open, me.id],
  );
  const hasTeam = assignableMembers(me, members).length > 1;
  const isOffered = {
    mine: true,
    given: hasTeam || tasks.given.length > 0,
    team: hasTeam,
    done: true,
  };
  const list = isOffered[chosen] ? chosen : 'mine';

  return (
    <Screen
      title={t('common.tabs.Tasks')}
      actions={
        <PlusButton label={t('tasks.add')} onPress={() => navigation.navigate('TaskForm')} />
      }
    >
      <View style={styles.lists}>
        <Segmented<List>
          options={LISTS.filter(value => isOffered[value]).map(value => ({
            value,
            label: t(`tasks.lists.${value}`),
          }))}
          value={list}
          onChange={setChosen}
        />
      </View>
      {(list === 'mine' || list === 'given') && (
        <OpenTasks key={list} list={list} tasks={tasks[list]} />
      )}
      {list === 'team' && <TeamTasks />}
      {list === 'done' && <DoneTasks />}
    </Screen>
  );
}

function OpenTasks({ list, tasks }: { list: 'mine' | 'given'; tasks: Task[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasLoaded = useStoreSelector(state => state.tasks.length > 0);
  if (tasks.length > 0) return <TaskList tasks={tasks} />;
  if (!hasLoaded) return isOnline ? <LoadingState /> : <OfflineState />;
  return <EmptyState icon={ListChecks} {...t(`tasks.empty.${list}`, { returnObjects: true })} />;
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
