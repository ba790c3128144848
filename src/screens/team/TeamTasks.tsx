import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { assignableMembers } from '../../../domain/access';
import type { Task } from '../../../domain/model/task';
import type { Change } from '../../../domain/ops/op';
import { listTeamTasks, MOST_TEAM_TASKS } from '../../../domain/team/calls';
import { callServer } from '../../api/callServer';
import { Column } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { EmptyState } from '../../components/States';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { useStoreSelector } from '../../hooks/useStore';
import { selectWaitingOps } from '../../store/selectors/pending';
import { space } from '../../theme/tokens';
import { TaskList } from '../tasks/TaskList';
import { MemberPicker } from './MemberPicker';
import { useLoadedAfresh } from './useLoadedAfresh';

/** For the Tasks tab: the open tasks of those whom the member oversees, whoever gave them. */
export function TeamTasks() {
  const { t } = useTranslation();
  const backend = useBackend();
  const { me, members } = useTeam();
  const [memberId, setMemberId] = useState<string | null>(null);
  const others = useMemo(
    () => assignableMembers(me, members).filter(member => member.id !== me.id),
    [me, members],
  );
  const remote = useLoadedAfresh(
    useCallback(() => {
      const memberIds = others.map(({ id }) => id).filter(id => id === (memberId ?? id));
      return callServer(backend, listTeamTasks, { memberIds });
    }, [backend, others, memberId]),
  );

  return (
    <>
      <Column style={styles.picker}>
        <MemberPicker
          members={others}
          value={memberId}
          hint={
            remote.data?.hasMore
              ? t('team.tasks.onlySoonest', { count: MOST_TEAM_TASKS })
              : undefined
          }
          onChange={setMemberId}
        />
      </Column>
      <RemoteView remote={remote}>{({ tasks }) => <OpenTasks loaded={tasks} />}</RemoteView>
    </>
  );
}

function OpenTasks({ loaded }: { loaded: Task[] }) {
  const { t } = useTranslation();
  const waiting = useStoreSelector(selectWaitingOps);
  // A change stays applied after it has left the queue, until the list has been loaded again.
  const [tasks, setTasks] = useState(loaded);
  useEffect(() => setTasks(loaded), [loaded]);
  useEffect(() => setTasks(shown => waiting.reduce(withChange, shown)), [loaded, waiting]);

  const open = useMemo(() => tasks.filter(task => !task.done), [tasks]);
  if (open.length > 0) return <TaskList tasks={open} />;
  return (
    <EmptyState icon={ListChecks} title={t('team.tasks.none')} message={t('team.tasks.noneHint')} />
  );
}

function withChange(tasks: Task[], { op, payload }: Change): Task[] {
  if (op === 'deleteTask') return tasks.filter(task => task.id !== payload.taskId);
  if (op !== 'editTask') return tasks;
  return tasks.map(task => (task.id === payload.taskId ? { ...task, ...payload.after } : task));
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
