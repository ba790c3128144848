import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { assignableMembers } from '../../../domain/access';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { CountAgainButton, CountedAt } from './CountedAt';
import { MemberDayRow } from './MemberDayRow';
import { useTeamDay } from './useTeamDay';

const SHOWN = 4;

/** For Home. It shows nothing to a member who oversees nobody else. */
export const TeamTodayCard = memo(() => {
  const { me, members } = useTeam();
  return assignableMembers(me, members).length > 1 ? <TeamToday /> : null;
});

function TeamToday() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const teamDay = useTeamDay(now);
  const rows = teamDay.data?.rows ?? [];

  return (
    <Card
      icon={Users}
      title={t('team.today.title')}
      action={<CountAgainButton bare teamDay={teamDay} />}
    >
      {rows.slice(0, SHOWN).map(row => (
        <MemberDayRow key={row.member.id} row={row} now={now} />
      ))}
      <CountedAt teamDay={teamDay} now={now} />
      {rows.length > SHOWN && (
        <Button
          variant="quiet"
          label={t('team.today.viewAll', { count: rows.length })}
          onPress={() => navigation.navigate('Team')}
        />
      )}
    </Card>
  );
}
