import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Sunrise from 'lucide-react-native/icons/sunrise';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { NotificationTimes } from '../../../domain/model/member';
import { updateProfile } from '../../api/workspace';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormFooter } from '../../components/FormFooter';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { SwitchRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useIsOnline } from '../../hooks/useStore';
import { PhoneSettingsCard } from './PhoneSettingsCard';
import { TimeOfDayField } from './TimeOfDayField';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useTeam();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const [edits, setEdits] = useState<Partial<NotificationTimes>>({});

  const choices = { ...me.notify, ...edits };
  const hasChanges = !shallowEqual(choices, me.notify);
  const edit = (changes: Partial<NotificationTimes>) => setEdits({ ...edits, ...changes });

  const save = useAction(async () => {
    await updateProfile(backend, { notify: choices });
    showToast(t('common.saved'));
  });

  const footer = isOnline ? (
    <FormFooter save={save} hasChanges={hasChanges} />
  ) : (
    <>
      <Banner tone="warning" icon={WifiOff} text={t('notifications.settings.saveWhenOnline')} />
      <DiscardGuard hasChanges={hasChanges} isSaving={save.isRunning} />
    </>
  );

  return (
    <ScrollScreen
      title={t('notifications.settings.title')}
      footer={(hasChanges || save.isBusy) && footer}
    >
      <PhoneSettingsCard />
      <Card icon={Sunrise} title={t('notifications.summary.title')}>
        <Text color="muted">{t('notifications.summary.about')}</Text>
        <TimeOfDayField
          label={t('notifications.summary.time')}
          value={choices.summaryTime}
          onChange={summaryTime => edit({ summaryTime })}
        />
      </Card>
      <Card icon={Hourglass} title={t('notifications.nudges.title')}>
        <Text color="muted">{t('notifications.nudges.about')}</Text>
        <TimeOfDayField
          label={t('notifications.nudges.from')}
          value={choices.dayStart}
          onChange={dayStart => edit({ dayStart })}
        />
        <TimeOfDayField
          label={t('notifications.nudges.until')}
          hint={choices.dayStart === choices.dayEnd ? t('notifications.nudges.allDay') : undefined}
          value={choices.dayEnd}
          onChange={dayEnd => edit({ dayEnd })}
        />
      </Card>
      <Card>
        <SwitchRow
          icon={Mail}
          title={t('notifications.email.title')}
          detail={t('notifications.email.detail', { email: me.email })}
          value={choices.byEmail}
          onChange={byEmail => edit({ byEmail })}
        />
        <ListRow
          icon={Globe}
          title={t('account.profile.timeZone')}
          detail={me.timeZone}
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
    </ScrollScreen>
  );
}
