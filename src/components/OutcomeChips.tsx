import { useTranslation } from 'react-i18next';
import { OUTCOMES, type Outcome } from '../../domain/leads/outcomes';
import type { ContactType } from '../../domain/model/timeline';
import { Chip, ChipGroup } from './Chip';
import { Field } from './Field';

interface Props {
  type: ContactType;
  value: Outcome | null;
  onPick(outcome: Outcome): void;
}

export function OutcomeChips({ type, value, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={t('leadDetail.howDidItGo')}>
      <ChipGroup>
        {OUTCOMES[type].map(outcome => (
          <Chip
            key={outcome}
            label={t(`leadDetail.outcomes.${outcome}`)}
            isSelected={outcome === value}
            onPress={() => onPick(outcome)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
