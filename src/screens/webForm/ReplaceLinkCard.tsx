import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceFormToken } from '../../../domain/webForm/calls';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toasts';
import { useBackend } from '../../hooks/useBackend';

export function ReplaceLinkCard() {
  const { t } = useTranslation();
  const backend = useBackend();
  const [isAsking, setIsAsking] = useState(false);

  async function replace() {
    await callServer(backend, replaceFormToken, null);
    showToast(t('webForm.replace.done'));
  }

  return (
    <Card>
      <ListRow
        icon={RefreshCw}
        tone="danger"
        title={t('webForm.replace.action')}
        detail={t('webForm.replace.hint')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('webForm.replace.title')}
          message={t('webForm.replace.message')}
          confirmLabel={t('webForm.replace.confirm')}
          onConfirm={replace}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
