import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAD_LIMITS } from '../../domain/leadFields/schema';
import { tidyText } from '../../domain/readers/text';
import { useTeam } from '../context/team';
import { useLostReasonText } from '../hooks/useLostReasonText';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { DraftSheet } from './DraftSheet';
import { FormTextField } from './TextField';

interface Props {
  /** Gets one of the workspace's reasons, typed text, or null for no reason. The caller closes the sheet. */
  onDone(reason: string | null): void;
  /** The member thought better of the move. */
  onClose(): void;
}

export function LostReasonSheet({ onDone, onClose }: Props) {
  const { t } = useTranslation();
  const { lostReasons } = useTeam().workspace;
  const lostReasonText = useLostReasonText();
  const { control, getValues, formState } = useForm({ defaultValues: { reason: '' } });
  const hasTyped = formState.isDirty;

  return (
    <DraftSheet title={t('pipeline.lost.title')} hasChanges={hasTyped} onClose={onClose}>
      <ChipGroup>
        {lostReasons.map(reason => (
          <Chip key={reason} label={lostReasonText(reason)} onPress={() => onDone(reason)} />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('pipeline.lost.other')}
        maxLength={LEAD_LIMITS.lostReason}
      />
      <Button
        variant={hasTyped ? 'primary' : 'secondary'}
        label={t(hasTyped ? 'pipeline.lost.save' : 'pipeline.lost.skip')}
        onPress={() => onDone(tidyText(getValues('reason')) || null)}
      />
    </DraftSheet>
  );
}
