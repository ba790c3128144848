import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/session';
import { useStoreSelector } from '../hooks/useStore';
import { selectQueue } from '../store/selectors/pending';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** Signing out wipes the phone's copy, so it warns of any change that the server lacks. */
export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const count = useStoreSelector(state => selectQueue(state).length);
  return (
    <ConfirmSheet
      isDestructive={count > 0}
      title={t('sync.signOut.title')}
      message={count > 0 ? t('sync.signOut.unsent', { count }) : t('sync.signOut.message')}
      confirmLabel={t(count > 0 ? 'sync.signOut.anyway' : 'sync.signOut.action')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="quiet" label={t('sync.signOut.action')} onPress={() => setIsAsking(true)} />
      {isAsking && <SignOutSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}
