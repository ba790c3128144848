import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { useShowLeads } from '../../hooks/useShowLeads';
import { useScreenSelector } from '../../hooks/useStore';
import { selectOverview } from '../../store/selectors/views';
import { NotificationsOffBanner } from '../notifications/NotificationsOffBanner';
import { AwaitingContact, TodaysFollowUps } from './AgendaCards';
import { Figures } from './Figures';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const { language } = usePreferences();
  const { me } = useTeam();
  const now = useNow();
  const overview = useScreenSelector(state => selectOverview(state, now));
  const { today, overdue, awaitingContact } = overview;

  return (
    <ScrollScreen
      title={t('home.greeting', { name: me.displayName.split(' ')[0] })}
      subtitle={dayjs(now).locale(language).format('dddd, D MMMM')}
      actions={
        <IconButton
          icon={ChartPie}
          label={t('home.reports')}
          onPress={() => navigation.navigate('Reports')}
        />
      }
    >
      <ScopeNote />
      <AwaitLeads>
        <Figures overview={overview} />
        {overdue.length > 0 && (
          <Banner
            tone="danger"
            icon={AlarmClock}
            text={t('home.overdue', { count: overdue.length })}
            onPress={() => showLeads({ followUp: 'overdue' })}
          />
        )}
        {overdue.length + today.length > 0 && (
          <Button
            icon={Play}
            label={t('home.workThrough')}
            onPress={() => navigation.navigate('WorkThrough')}
          />
        )}
        <NotificationsOffBanner />
        {awaitingContact.length > 0 && <AwaitingContact leads={awaitingContact} now={now} />}
        <TodaysFollowUps leads={today} now={now} />
      </AwaitLeads>
    </ScrollScreen>
  );
}
