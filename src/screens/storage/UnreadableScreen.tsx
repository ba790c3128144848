import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PlainPage } from '../../components/PlainPage';
import { EmptyState } from '../../components/States';
import { useToastedAction } from '../../hooks/useAction';

export function UnreadableScreen({
  onRetry,
  onDownloadAgain,
}: {
  onRetry(): void;
  onDownloadAgain(): Promise<void>;
}) {
  const { t } = useTranslation();
  const downloadAgain = useToastedAction(onDownloadAgain);
  return (
    <PlainPage>
      <EmptyState
        icon={HardDrive}
        tone="danger"
        title={t('sync.unreadable.title')}
        message={t('sync.unreadable.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="secondary"
          label={t('sync.unreadable.downloadAgain')}
          isBusy={downloadAgain.isBusy}
          onPress={downloadAgain.run}
        />
      </EmptyState>
    </PlainPage>
  );
}
