import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { exactAlarmQuestion } from '../../sync/alerts/keepReminders';
import { useLeadInContact } from '../contacting/useContact';

/** Asks for exact alarms, which Android 14 denies to a new install. It waits for a call's sheet to close. */
export function ExactAlarmSheet() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { store } = useSession();
  const leadInContact = useLeadInContact();
  const isOpen = useStoreSelector(
    state =>
      exactAlarmQuestion.select(state) === 'open' && !state.notifications.access?.hasExactAlarms,
  );

  if (!isOpen || leadInContact !== null) return null;
  return (
    <ConfirmSheet
      title={t('pocket.exactAlarms.title')}
      message={t('pocket.exactAlarms.message')}
      confirmLabel={t('pocket.exactAlarms.allow')}
      cancelLabel={t('pocket.exactAlarms.notNow')}
      onConfirm={() => reminders.openSettings('exactAlarms')}
      onClose={() => store.dispatch(exactAlarmQuestion.set('answered'))}
    />
  );
}
