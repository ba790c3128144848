import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/account/calls';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { useAccount } from '../../hooks/useAccount';
import { InvitedBanner } from './InvitedBanner';
import { LeaveSheet } from './LeaveSheet';
import { RenameWorkspaceSheet } from './RenameWorkspaceSheet';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, workspace } = useTeam();
  const account = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  const isAdmin = me.role === 'admin';

  return (
    <ScrollScreen title={t('settings.profile')} subtitle={me.email}>
      <Card>
        <ListRow
          start={<Avatar name={me.displayName} />}
          title={me.displayName}
          detail={t('account.profile.summary')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={Building}
          title={workspace.name}
          detail={isAdmin ? t('account.rename') : t(`common.roles.${me.role}`)}
          onPress={isAdmin ? () => setIsRenaming(true) : undefined}
        />
      </Card>
      <RemoteView remote={account}>
        {loaded => (
          <>
            {loaded.isInvited && <InvitedBanner />}
            <SignInCard {...loaded} />
            <LeavingCard {...loaded} />
          </>
        )}
      </RemoteView>
      {isRenaming && <RenameWorkspaceSheet onClose={() => setIsRenaming(false)} />}
    </ScrollScreen>
  );
}

function SignInCard({ email, hasPassword, isProved }: Account) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('account.signingIn')}>
      {isProved ? (
        <ListRow icon={MailCheck} tone="success" title={t('account.prove.done')} detail={email} />
      ) : (
        <ListRow
          icon={MailWarning}
          tone="warning"
          title={t('account.prove.title')}
          detail={t('account.prove.summary')}
          onPress={() => navigation.navigate('ProveAddress')}
        />
      )}
      <ListRow
        icon={KeyRound}
        title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
        onPress={() => navigation.navigate('Password', { email, hasPassword })}
      />
    </Card>
  );
}

function LeavingCard({ email, hasPassword }: Account) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useTeam();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <Card title={t('account.leaving')}>
      <ListRow
        icon={DoorOpen}
        title={t('account.leave.action')}
        onPress={() => setIsLeaving(true)}
      />
      {me.role === 'admin' && (
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('account.deleteWorkspace.title')}
          onPress={() => navigation.navigate('DeleteWorkspace', { email, hasPassword })}
        />
      )}
      <ListRow
        icon={UserX}
        tone="danger"
        title={t('account.deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount', { email, hasPassword })}
      />
      {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
    </Card>
  );
}
