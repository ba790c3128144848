import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows why if it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <ErrorBanner error={confirm.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          grow
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={confirm.isBusy}
          onPress={confirm.run}
        />
      </Row>
    </Sheet>
  );
}
