import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOST_REASONS } from '../../../domain/leads/lostReasons';
import { LEAD_LIMITS } from '../../../domain/model/lead';
import { tidyText } from '../../../domain/readers/text';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';

interface Props {
  /** Gets a code from LOST_REASONS, typed text, or null for no reason. The caller closes the sheet. */
  onDone(reason: string | null): void;
  /** The member thought better of the move. */
  onClose(): void;
}

export function LostReasonSheet({ onDone, onClose }: Props) {
  const { t } = useTranslation();
  const [holdsInput, setHoldsInput] = useState(false);
  return (
    <Sheet title={t('pipeline.lost.title')} holdsInput={holdsInput} onClose={onClose}>
      <ChipGroup>
        {LOST_REASONS.map(code => (
          <Chip
            key={code}
            label={t(`pipeline.lost.reasons.${code}`)}
            onPress={() => onDone(code)}
          />
        ))}
      </ChipGroup>
      <TypedReason onDone={onDone} onTyping={setHoldsInput} />
    </Sheet>
  );
}

function TypedReason({
  onDone,
  onTyping,
}: Pick<Props, 'onDone'> & { onTyping(hasText: boolean): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const reason = tidyText(typed) || null;
  return (
    <>
      <TextField
        label={t('pipeline.lost.other')}
        maxLength={LEAD_LIMITS.lostReason}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          onTyping(text !== '');
        }}
      />
      <Button
        variant={reason ? 'primary' : 'secondary'}
        label={t(reason ? 'pipeline.lost.save' : 'pipeline.lost.skip')}
        onPress={() => onDone(reason)}
      />
    </>
  );
}
