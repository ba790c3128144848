import { useTranslation } from 'react-i18next';
import type { BulkEdit } from '../../../domain/bulk/calls';
import { LEAD_STATUSES } from '../../../domain/leadFields/schema';
import { NextDateChips } from '../../components/NextDateChips';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';

interface Props {
  kind: BulkEdit['kind'];
  count: number;
  onPick(edit: BulkEdit): void;
  onClose(): void;
}

/** Asks which status, or which follow-up, the leads get. */
export function EditSheet({ kind, count, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const title = `${t(`bulk.actions.${kind}`)}: ${t('common.leadCount', { count })}`;

  if (kind === 'status') {
    return (
      <OptionSheet
        title={title}
        options={LEAD_STATUSES.map(value => ({ value, label: t(`common.statuses.${value}`) }))}
        onPick={status => onPick({ kind, status })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <NextDateChips lead={{ nextFollowUpAt: null }} onPick={at => onPick({ kind, at })} />
    </Sheet>
  );
}
