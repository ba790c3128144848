import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  /** How many won deals are about to move. */
  count: number;
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

/** Asks before a move takes a win out of the figures. */
export function LeaveWonSheet({ count, ...answers }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...answers}
      isDestructive
      title={t('leadDetail.leaveWon.title', { count })}
      message={t('leadDetail.leaveWon.message', { count })}
      confirmLabel={t('leadDetail.leaveWon.confirm')}
      cancelLabel={t('leadDetail.leaveWon.cancel')}
    />
  );
}
