import { StackActions, useNavigation, type RouteProp } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Target from 'lucide-react-native/icons/target';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignableMembers } from '../../../domain/access';
import type { Member } from '../../../domain/model/member';
import { maySetTargetOf, progressOf } from '../../../domain/team/targets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useIsSolo } from '../../hooks/useIsSolo';
import { useNow } from '../../hooks/useNow';
import { AwayCard } from './AwayCard';
import type { TeamRoutes } from './routes';
import { TargetProgress } from './TargetProgress';
import { TargetSheet } from './TargetSheet';
import { useMonth } from './useMonth';

export function TeamMemberScreen({ route }: { route: RouteProp<TeamRoutes, 'TeamMember'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, members } = useTeam();
  const isSolo = useIsSolo();
  const now = useNow();
  const memberId = route.params?.memberId ?? me.id;
  const member = assignableMembers(me, members).find(each => each.id === memberId);

  return (
    <ScrollScreen title={t('team.member.link')} subtitle={member?.displayName}>
      {member ? (
        <>
          <ScopeNote />
          <MonthlyTarget member={member} now={now} />
          {!isSolo && <AwayCard member={member} now={now} />}
          <Card>
            <ListRow
              icon={ChartPie}
              title={t('home.reports')}
              detail={t('team.member.reports')}
              onPress={() => navigation.dispatch(StackActions.push('Reports', { memberId }))}
            />
          </Card>
        </>
      ) : (
        <EmptyState icon={UserX} title={t('team.member.gone')} />
      )}
    </ScrollScreen>
  );
}

function MonthlyTarget({ member, now }: { member: Member; now: number }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const month = useMonth(now);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card icon={Target} title={t('team.target.title')}>
      <TargetProgress
        title={t('reports.ranges.thisMonth')}
        progress={progressOf([member], month)}
      />
      {maySetTargetOf(me, member.id) ? (
        <Button
          variant={member.target ? 'secondary' : 'primary'}
          label={t(member.target ? 'team.target.change' : 'team.target.set')}
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <Text color="muted">
          {t(me.managerId ? 'team.target.setByManager' : 'team.target.setByAdmin')}
        </Text>
      )}
      {isEditing && <TargetSheet member={member} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
