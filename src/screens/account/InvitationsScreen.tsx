import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/account/calls';
import { colleaguesOf } from '../../../domain/members/roster';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useAccount } from '../../hooks/useAccount';
import { ALL_LEADS } from '../../store/selectors/views';
import { LeaveSheet } from './LeaveSheet';
import { ProveAddressCard } from './ProveAddressCard';

/** For a user who is invited while they are in another workspace. */
export function InvitationsScreen() {
  const { t } = useTranslation();
  const { me } = useTeam();
  const account = useAccount();
  return (
    <ScrollScreen title={t('account.invitations.title')} subtitle={me.email}>
      <RemoteView remote={account}>
        {loaded => <Invitations account={loaded} onProved={account.reload} />}
      </RemoteView>
    </ScrollScreen>
  );
}

function Invitations({ account, onProved }: { account: Account; onProved(): void }) {
  const { t } = useTranslation();
  const { email, isInvited, isProved, invitations } = account;

  if (!isInvited) return <EmptyState icon={Users} title={t('account.invitations.none')} />;
  if (!isProved) {
    return (
      <ProveAddressCard
        email={email}
        title={t('onboarding.invited.title')}
        reason={t('onboarding.invited.proveFirst', { email })}
        onProved={onProved}
      />
    );
  }
  return (
    <>
      {invitations.map(({ workspaceId, workspaceName, inviterName, role }) => (
        <Card key={workspaceId} icon={Users} title={workspaceName}>
          <Text color="muted">
            {t('onboarding.invited.by', { inviterName, role: t(`common.roles.${role}`) })}
          </Text>
        </Card>
      ))}
      <WayOutCard {...account} />
    </>
  );
}

function WayOutCard({ email, hasPassword }: Account) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, members, workspace } = useTeam();
  const [isLeaving, setIsLeaving] = useState(false);
  const { name } = workspace;

  if (colleaguesOf(me, members).length > 0) {
    return (
      <Card title={t('account.invitations.howToJoin')}>
        <Text color="muted">{t('account.invitations.byLeaving', { name })}</Text>
        <Button label={t('account.leave.action')} onPress={() => setIsLeaving(true)} />
        {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
      </Card>
    );
  }
  return (
    <Card title={t('account.invitations.howToJoin')}>
      <Text color="muted">{t('account.invitations.byDeleting', { name })}</Text>
      <Button
        variant="secondary"
        label={t('account.invitations.export')}
        onPress={() => navigation.navigate('Export', { query: ALL_LEADS })}
      />
      <Button
        variant="danger"
        label={t('account.deleteWorkspace.title')}
        onPress={() => navigation.navigate('DeleteWorkspace', { email, hasPassword })}
      />
    </Card>
  );
}
