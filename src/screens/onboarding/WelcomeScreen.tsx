import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readAccount, type Account } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOut';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useAccount } from '../../hooks/useAccount';
import { useToastedAction } from '../../hooks/useAction';
import { ProveAddressCard } from '../account/ProveAddressCard';
import { CreateWorkspaceCard } from './CreateWorkspaceCard';
import { InvitationCard } from './InvitationCard';

/** For a user who is active in no workspace: they join one, or create one. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const remote = useAccount();
  const { reload } = remote;
  useEffect(() => links.onReturn(reload), [links, reload]);

  // A reload that fails keeps the last account, or its form would go with all that was typed.
  const [account, setAccount] = useState<Account>();
  if (remote.data && remote.data !== account) setAccount(remote.data);

  return (
    <ScrollScreen title={t('onboarding.title')} subtitle={account?.email}>
      {account && <ErrorBanner error={remote.error} onRetry={reload} />}
      {account?.farewell && (
        <Banner
          tone="warning"
          text={t(`onboarding.farewell.${account.farewell.cause}`, {
            name: account.farewell.workspaceName,
          })}
        />
      )}
      <RemoteView remote={{ ...remote, data: account }}>
        {loaded => <NextStep account={loaded} onChanged={reload} />}
      </RemoteView>
      {account && !account.isProved && (
        <Button
          variant="quiet"
          label={t('account.correct.offer')}
          onPress={() => navigation.navigate('CorrectAddress', { email: account.email })}
        />
      )}
      <Row wrap spread>
        <SignOutButton />
        {account && (
          <Button
            variant="quiet"
            label={t('account.deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount', account)}
          />
        )}
      </Row>
    </ScrollScreen>
  );
}

function NextStep({ account, onChanged }: { account: Account; onChanged(): void }) {
  const { t } = useTranslation();
  const [wantsOwn, setWantsOwn] = useState(false);
  const { email, isInvited, isProved, invitations } = account;

  if (!isInvited)
    return (
      <>
        <CreateWorkspaceCard />
        <AwaitInviteCard email={email} onInvited={onChanged} />
      </>
    );

  if (!isProved)
    return (
      <ProveAddressCard
        email={email}
        title={t('onboarding.invited.title')}
        reason={t('onboarding.invited.proveFirst', { email })}
        onProved={onChanged}
      />
    );

  return (
    <>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.workspaceId} invitation={invitation} />
      ))}
      {wantsOwn ? (
        <CreateWorkspaceCard />
      ) : (
        <Button
          variant="secondary"
          label={t('onboarding.invited.createInstead')}
          onPress={() => setWantsOwn(true)}
        />
      )}
    </>
  );
}

function AwaitInviteCard({ email, onInvited }: { email: string; onInvited(): void }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const look = useToastedAction(async () => {
    const { isInvited } = await callServer(firebase, readAccount, {});
    if (isInvited) onInvited();
    else showToast(t('onboarding.waiting.none'), 'info');
  });
  return (
    <Card title={t('onboarding.waiting.title')}>
      <Text color="muted">{t('onboarding.waiting.advice', { email })}</Text>
      <Button
        variant="secondary"
        label={t('onboarding.waiting.check')}
        isBusy={look.isBusy}
        onPress={look.run}
      />
    </Card>
  );
}
