import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { assignableMembers } from '../../../domain/access';
import { progressOf, type MonthFigures } from '../../../domain/team/targets';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useCarriedScope } from '../../hooks/useCarriedScope';
import { useShowLeads } from '../../hooks/useShowLeads';
import { TargetProgress } from './TargetProgress';

/** For Home: the member's month and their team's. It shows nothing while there is nothing to say. */
export function TargetCard({ month }: { month: ReadonlyMap<string, MonthFigures> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const { me, members } = useTeam();
  const carriesAll = useCarriedScope() === null;
  const team = assignableMembers(me, members);

  const own = progressOf([me], month);
  const showsOwn = own.target !== null || own.expected > 0;
  const showsTeam = carriesAll && team.some(each => each.id !== me.id && each.target !== null);
  if (!showsOwn && !showsTeam) return null;

  return (
    <Card>
      {showsOwn && (
        <Touchable
          onPress={() =>
            showLeads({ expectedClose: 'thisMonth', ...(team.length > 1 && { ownerIds: [me.id] }) })
          }
        >
          <TargetProgress title={t('team.target.yourMonth')} progress={own} />
        </Touchable>
      )}
      {showsTeam && (
        <Touchable onPress={() => navigation.navigate('Team')}>
          <TargetProgress title={t('team.target.teamsMonth')} progress={progressOf(team, month)} />
        </Touchable>
      )}
    </Card>
  );
}
