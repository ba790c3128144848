import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Task } from '../../../domain/model/task';
import { groupTasks, TASK_GROUPS, type TaskGroup } from '../../../domain/tasks/groups';
import { ListGap } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { TaskRow } from './TaskRow';

interface Heading {
  id: TaskGroup;
  count: number;
}

/** Tasks under the headings Overdue, Today, Upcoming and Done. */
export function TaskList({ tasks }: { tasks: readonly Task[] }) {
  const now = useNow();
  const rows = useMemo(() => {
    const groups = groupTasks(tasks, now);
    return TASK_GROUPS.filter(id => groups[id].length > 0).flatMap<Heading | Task>(id => [
      { id, count: groups[id].length },
      ...groups[id],
    ]);
  }, [tasks, now]);

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => ('count' in row ? 'heading' : 'task')}
      renderItem={({ item }) =>
        'count' in item ? <GroupHeading {...item} /> : <TaskRow task={item} now={now} />
      }
      ItemSeparatorComponent={ListGap}
      // Otherwise a task that arrives at the top would be put above the edge of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

function GroupHeading({ id, count }: Heading) {
  const { t } = useTranslation();
  return (
    <Text
      variant="cardTitle"
      role="heading"
      color={id === 'overdue' ? 'danger' : 'text'}
      style={styles.heading}
    >
      {t(`tasks.groups.${id}`, { count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { paddingTop: space.sm },
});
