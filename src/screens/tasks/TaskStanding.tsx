import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { Task } from '../../../domain/model/task';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CheckRow } from '../../components/Toggles';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { TASK_ICONS } from './taskIcons';
import { useTickTask } from './useTickTask';

/** Above a saved task's form: whether it is done, who gave it, and the way to its lead. */
export function TaskStanding({ task, lead }: { task: Task; lead: Lead | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const names = useNames();
  const tick = useTickTask();
  const { createdById, assigneeId, doneAt } = task;
  const isGiven = createdById !== null && createdById !== assigneeId;

  return (
    <Card>
      <CheckRow
        icon={TASK_ICONS[task.kind]}
        title={
          doneAt === null
            ? t('tasks.markDone')
            : t('tasks.doneOn', { day: format.dayAndTime(doneAt) })
        }
        detail={isGiven ? t('tasks.givenBy', { name: names.member(createdById) }) : undefined}
        value={task.done}
        onChange={() => tick(task)}
      />
      {lead && (
        <ListRow
          start={<Avatar name={lead.name} />}
          title={lead.name}
          detail={t('tasks.openLead')}
          onPress={() => navigation.dispatch(StackActions.push('Lead', { leadId: lead.id }))}
        />
      )}
    </Card>
  );
}
