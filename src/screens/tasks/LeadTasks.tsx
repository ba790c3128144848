import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeadTasks, selectTimeline } from '../../store/selectors/timeline';
import { TaskRow } from './TaskRow';

/** A lead's tasks, open and done. It does not scroll, since it sits in the lead's own scroll view. */
export function LeadTasks({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const tasks = useScreenSelector(state => selectLeadTasks(state, lead.id));
  const isKnown = useScreenSelector(state => selectTimeline(state, lead.id).isKnown);

  return (
    <Column gap="md">
      <Button
        variant="secondary"
        icon={Plus}
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm', { leadId: lead.id })}
      />
      {tasks.map(task => (
        <TaskRow isOnItsLead key={task.id} task={task} now={now} />
      ))}
      {isKnown && tasks.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title={t('tasks.empty.lead.title')}
          message={t('tasks.empty.lead.message')}
        />
      )}
    </Column>
  );
}
