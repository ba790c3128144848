import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resendInvite, revokeInvite } from '../../../domain/members/calls';
import { hasExpired, type Invite } from '../../../domain/members/invite';
import { callServer } from '../../api/callServer';
import { watchInvites } from '../../api/members';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { RemoteView } from '../../components/RemoteView';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useWatched } from '../../hooks/useRemote';
import { usePositionText } from './usePositionText';

export function InvitesCard() {
  const { t } = useTranslation();
  const backend = useBackend();
  const now = useNow();
  const remote = useWatched(useMemo(() => watchInvites(backend), [backend]));

  return (
    <Card title={t('members.invites.title')}>
      <RemoteView remote={remote}>
        {invites =>
          invites.length === 0 ? (
            <Text color="muted">{t('members.invites.none')}</Text>
          ) : (
            invites.map(invite => <InviteRow key={invite.id} invite={invite} now={now} />)
          )
        }
      </RemoteView>
    </Card>
  );
}

function InviteRow({ invite, now }: { invite: Invite; now: number }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const format = useFormat();
  const positionText = usePositionText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const resend = useToastedAction(async () => {
    await callServer(backend, resendInvite, { inviteId: invite.id });
    showToast(t('members.invite.sent', { count: 1 }));
  });
  const revoke = useToastedAction(async () => {
    await callServer(backend, revokeInvite, { inviteId: invite.id });
    showToast(t('members.invites.revoked'));
  });

  const validity = hasExpired(invite, now) ? (
    <Badge tone="danger" label={t('members.invites.expired')} />
  ) : (
    <Badge label={t('members.invites.until', { day: format.nearDay(invite.endsAt, now) })} />
  );

  return (
    <>
      <ListRow
        icon={Mail}
        title={invite.email}
        detail={positionText(invite)}
        badge={validity}
        end={<Icon icon={Ellipsis} color="muted" />}
        disabled={resend.isBusy || revoke.isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={invite.email}
          items={[
            { icon: Send, title: t('members.invites.resend'), onPress: resend.run },
            {
              icon: MailX,
              tone: 'danger',
              title: t('members.invites.revoke'),
              onPress: revoke.run,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
