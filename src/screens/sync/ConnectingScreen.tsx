import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PlainPage } from '../../components/PlainPage';
import { SignOutButton } from '../../components/SignOut';
import { LoadingState, OfflineState } from '../../components/States';
import { useSession } from '../../context/session';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';

/** Shown once, after the first sign-in on a phone, until the server has said which workspace to open. */
export function ConnectingScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const isLate = useStoreSelector(state => state.connection.lateReplies > 0);
  const message = t(isLate ? 'sync.connectingLate' : 'sync.connecting');
  return (
    <PlainPage>
      {useIsOnline() ? <LoadingState message={message} /> : <OfflineState />}
      <Row wrap>
        <Button variant="quiet" label={t('common.retry')} onPress={syncNow} />
        <SignOutButton />
      </Row>
    </PlainPage>
  );
}
