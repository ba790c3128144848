import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { TEST_REMINDER_ID } from '../../../domain/reminders/reminder';
import { SECOND } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useStoreSelector } from '../../hooks/useStore';
import type { SystemSetting } from '../../services/Reminders';
import { askPermission } from '../../sync/alerts/keepReminders';

/** A test goes by alarm like any reminder, and leaves time to lock the phone. */
const TEST_DELAY_SECONDS = 5;

/** The phone's own settings that reminders depend on, and a way to try them. */
export function PhoneSettingsCard() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { store } = useSession();
  const access = useStoreSelector(state => state.notifications.access);

  const sendTest = useToastedAction(async () => {
    await askPermission(store, reminders);
    if (!store.getState().notifications.access?.isAllowed) {
      showToast(t('notifications.test.notAllowed'), 'danger');
      return;
    }
    await reminders.schedule({
      id: TEST_REMINDER_ID,
      kind: 'test',
      leadId: null,
      at: Date.now() + TEST_DELAY_SECONDS * SECOND,
      title: t('notifications.test.title'),
      body: t('notifications.test.body'),
    });
    showToast(t('notifications.test.onItsWay', { seconds: TEST_DELAY_SECONDS }));
  });

  if (!access) return null;
  const { isAllowed, hasExactAlarms, isBatteryLimited } = access;
  return (
    <Card icon={Smartphone} title={t('notifications.phone.title')}>
      <SettingRow setting="notifications" isFine={isAllowed} />
      {hasExactAlarms !== null && <SettingRow setting="exactAlarms" isFine={hasExactAlarms} />}
      {isBatteryLimited !== null && <SettingRow setting="battery" isFine={!isBatteryLimited} />}
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('notifications.test.send')}
        isBusy={sendTest.isBusy}
        onPress={sendTest.run}
      />
    </Card>
  );
}

function SettingRow({ setting, isFine }: { setting: SystemSetting; isFine: boolean }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const open = useToastedAction(() => reminders.openSettings(setting));
  return (
    <ListRow
      start={
        <Icon icon={isFine ? CircleCheck : CircleAlert} color={isFine ? 'success' : 'danger'} />
      }
      title={t(`notifications.phone.${setting}.title`)}
      detail={t(`notifications.phone.${setting}.${isFine ? 'fine' : 'toFix'}`)}
      onPress={open.run}
    />
  );
}
