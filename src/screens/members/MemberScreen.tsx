import { useNavigation, type RouteProp } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changePosition, type Position } from '../../../domain/members/calls';
import { formerPositionOf, isLastAdmin } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { formatPhone } from '../../../domain/wording/format';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { MemberGoneScreen } from './MemberGoneScreen';
import { PositionFields } from './PositionFields';
import type { MembersRoutes } from './routes';
import { usePositionText } from './usePositionText';

export function MemberScreen({ route }: { route: RouteProp<MembersRoutes, 'Member'> }) {
  const member = useTeam().membersById.get(route.params.memberId);
  if (!member) return <MemberGoneScreen />;
  return member.active ? <ActiveMember member={member} /> : <FormerMember member={member} />;
}

function ActiveMember({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const positionText = usePositionText();
  const { me, members } = useTeam();
  const { id: memberId, role, managerId, teamIds } = member;
  // Until the Admin changes something, the form follows what colleagues do.
  const [edit, setEdit] = useState<{ opened: Position; position: Position }>();
  const { opened, position } = edit ?? {
    opened: { role, managerId },
    position: { role, managerId },
  };
  const setPosition = (next: Position) => setEdit({ opened, position: next });
  const hasChanges = position.role !== role || position.managerId !== managerId;
  const isFixed = isLastAdmin(member, members);

  const save = useAction(async () => {
    await callServer(backend, changePosition, { memberId, opened, ...position });
    showToast(t('common.saved'));
    // A change of one's own role starts the navigator afresh.
    if (memberId !== me.id || !hasChanges) navigation.goBack();
  });

  return (
    <ScrollScreen
      title={member.displayName}
      subtitle={positionText(member)}
      footer={!isFixed && <FormFooter save={save} hasChanges={hasChanges} />}
    >
      <FactsCard member={member} />
      <Card>
        <ListRow
          icon={Target}
          title={t('team.member.link')}
          onPress={() => navigation.navigate('TeamMember', { memberId })}
        />
      </Card>
      {isFixed ? (
        <Banner text={t('members.refusals.lastAdmin')} />
      ) : (
        <Card>
          <PositionFields value={position} onChange={setPosition} memberId={memberId} />
          {position.role !== 'manager' && teamIds.length > 0 && (
            <Banner tone="warning" text={t('members.losesTeam', { count: teamIds.length })} />
          )}
        </Card>
      )}
      {memberId !== me.id && (
        <Card>
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('members.handover.deactivate')}
            detail={t('members.handover.summary')}
            onPress={() => navigation.navigate('Handover', { memberId })}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}

function FormerMember({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { members } = useTeam();
  return (
    <ScrollScreen title={member.displayName} subtitle={t('common.formerMember')}>
      <FactsCard member={member} />
      <Card>
        <ListRow
          icon={UserPlus}
          title={t('members.inviteAgain')}
          onPress={() =>
            navigation.navigate('Invite', {
              email: member.email,
              position: formerPositionOf(member, members),
            })
          }
        />
        <ListRow
          icon={ArrowRightLeft}
          title={t('members.handover.remaining')}
          onPress={() => navigation.navigate('Handover', { memberId: member.id })}
        />
      </Card>
    </ScrollScreen>
  );
}

function FactsCard({ member: { email, phone, joinedAt } }: { member: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <ListRow icon={Mail} title={email} />
      {phone !== null && <ListRow icon={Phone} title={formatPhone(phone)} />}
      <ListRow icon={CalendarDays} title={t('members.joined', { day: format.day(joinedAt) })} />
    </Card>
  );
}
