import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { EmptyState, LoadingState } from '../../components/States';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useScreenSelector } from '../../hooks/useStore';
import { selectLeadTasks, selectTimeline } from '../../store/selectors/timeline';
import { TaskRow } from './TaskRow';

interface Props {
  lead: Lead;
  /** The screen says why, above this. */
  hasFailed: boolean;
}

/** A lead's tasks, open and done. It does not scroll, since it sits in the lead's own scroll view. */
export function LeadTasks({ lead, hasFailed }: Props) {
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
        <TaskRow key={task.id} task={task} now={now} />
      ))}
      {!isKnown && !hasFailed && <NotYetRead />}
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

function NotYetRead() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return <LoadingState />;
  return <Banner tone="muted" icon={WifiOff} text={t('tasks.restWhenOnline')} />;
}
