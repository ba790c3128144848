import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { firstNameOf } from '../../../domain/leads/firstName';
import { dealsWonIn } from '../../../domain/team/targets';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { useShowLeads } from '../../hooks/useShowLeads';
import { useScreenSelector } from '../../hooks/useStore';
import { selectOverview } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import { AddLeadButton } from '../leads/AddLeadButton';
import { ClockContext } from '../leads/Clock';
import { NotificationsOffBanner } from '../notifications/NotificationsOffBanner';
import { ComingUpCard } from '../occasions/ComingUpCard';
import { FirstSteps } from '../onboarding/FirstSteps';
import { TargetCard } from '../team/TargetCard';
import { useMonth } from '../team/useMonth';
import { UnfinishedRounds } from '../workThrough/UnfinishedRounds';
import { Agenda } from './Agenda';
import { Figures } from './Figures';
import { NothingToday } from './NothingToday';

export function HomeScreen() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me } = useTeam();
  const now = useNow();
  const hasFollowUps = useScreenSelector(state => selectOverview(state, now).today.length > 0);

  return (
    <ScrollScreen
      title={t('home.greeting', { name: firstNameOf(me.displayName) ?? me.displayName })}
      subtitle={dayjs(now).locale(language).format('dddd, D MMMM')}
      actions={hasFollowUps && <AddLeadButton />}
    >
      <ScopeNote />
      <AwaitLeads>
        <Day now={now} />
        <FirstSteps />
      </AwaitLeads>
    </ScrollScreen>
  );
}

function Day({ now }: { now: number }) {
  const { t } = useTranslation();
  const showLeads = useShowLeads();
  const { me, members } = useTeam();
  const month = useMonth(now);
  const overview = useScreenSelector(state => selectOverview(state, now));
  const { today, overdue, awaitingContact, ...figures } = overview;

  return (
    <ClockContext value={now}>
      <Figures {...figures} wonThisMonth={dealsWonIn(month, me, members)} />
      {overdue.length > 0 && (
        <Banner
          tone="danger"
          icon={AlarmClock}
          text={t('home.overdue', { count: overdue.length })}
          onPress={() => showLeads({ followUp: 'overdue' })}
        />
      )}
      <Starters hasCalls={awaitingContact.length + overdue.length + today.length > 0} />
      <Agenda overview={overview} />
      <ComingUpCard now={now} />
      {today.length === 0 && <NothingToday hasLeads={figures.totalLeads > 0} />}
      <TargetCard month={month} />
    </ClockContext>
  );
}

const Starters = memo(({ hasCalls }: { hasCalls: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row wrap>
        {hasCalls && (
          <Button
            grow
            icon={Play}
            label={t('home.workThrough')}
            onPress={() => navigation.navigate('WorkThrough')}
            style={styles.button}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon={ChartPie}
          label={t('home.reports')}
          onPress={() => navigation.navigate('Reports')}
          style={styles.button}
        />
      </Row>
      <UnfinishedRounds />
      <NotificationsOffBanner />
    </>
  );
});

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
});
