import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsaved.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
