import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { askPermission } from '../../sync/alerts/keepReminders';
import { useOpenSubject } from './useOpenSubject';

/** Shows nothing while the phone lets reminders come, and on time. */
export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { store } = useSession();
  const isOff = useStoreSelector(state => state.notifications.access?.isAllowed === false);
  const hasAsked = useStoreSelector(state => state.notifications.hasAskedPermission);
  // After a refusal, a phone may not show its question again.
  const turnOn = useToastedAction(() =>
    hasAsked ? reminders.openSettings('notifications') : askPermission(store, reminders),
  );

  if (!isOff) return <LateRemindersBanner />;
  return (
    <Banner tone="warning" icon={BellOff} text={t('notifications.off.message')}>
      <Row wrap>
        <Button variant="secondary" label={t('notifications.off.turnOn')} onPress={turnOn.run} />
        <DueTasksButton />
      </Row>
    </Banner>
  );
}

function LateRemindersBanner() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const isLate = useStoreSelector(state => state.notifications.access?.hasExactAlarms === false);
  const allow = useToastedAction(() => reminders.openSettings('exactAlarms'));

  if (!isLate) return null;
  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      text={t('pocket.exactAlarms.banner')}
      onPress={allow.run}
    />
  );
}

/** Home lists follow-ups. With no notifications, this is what tells of a task that has fallen due. */
function DueTasksButton() {
  const { t } = useTranslation();
  const { me } = useTeam();
  const openSubject = useOpenSubject();
  const now = useNow();
  const count = useScreenSelector(
    state =>
      selectOpenTasks(state).filter(task => task.assigneeId === me.id && task.dueAt <= now).length,
  );

  if (count === 0) return null;
  return (
    <Button
      variant="secondary"
      label={t('notifications.off.tasksDue', { count })}
      onPress={() => openSubject({ kind: 'taskDue', leadId: null })}
    />
  );
}
