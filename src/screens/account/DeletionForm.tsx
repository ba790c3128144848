import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { CheckRow } from '../../components/Toggles';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useStoreSelector } from '../../hooks/useStore';
import { IdentityFields } from './IdentityFields';
import { useIdentityCheck, type Identity } from './useIdentityCheck';

interface Props {
  identity: Identity;
  /** What will happen, a paragraph each. */
  outcomes: string[];
  onDelete(): Promise<void>;
}

/** Deletes something for good, once the user has read what goes and shown who they are. */
export function DeletionForm({ identity, outcomes, onDelete }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const workspaceId = useStoreSelector(state => state.account.workspaceId);
  const check = useIdentityCheck(identity);
  const [isUnderstood, setIsUnderstood] = useState(false);

  // This form closes as soon as access ends, which is before the server has finished.
  function toastIfClosed(error: string) {
    if (store.getState().account.workspaceId !== workspaceId) showToast(error, 'danger');
  }
  const erase = useAction(async () => {
    if (await check.confirm()) await onDelete();
  }, toastIfClosed);

  return (
    <>
      <Card>
        <Banner tone="danger" icon={TriangleAlert} text={t('account.deletion.warning')} />
        {outcomes.map(outcome => (
          <Text key={outcome}>{outcome}</Text>
        ))}
      </Card>
      <Card title={t('account.confirmIdentity')}>
        <IdentityFields check={check} />
        <CheckRow
          title={t('account.deletion.understood')}
          value={isUnderstood}
          onChange={setIsUnderstood}
        />
        <ErrorBanner error={erase.error} />
        <Button
          variant="danger"
          icon={Trash}
          label={t('account.deletion.confirm')}
          disabled={!isUnderstood}
          isBusy={erase.isBusy}
          onPress={erase.run}
        />
      </Card>
    </>
  );
}
