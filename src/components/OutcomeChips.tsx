import { useTranslation } from 'react-i18next';
import { OUTCOMES, type Outcome } from '../../domain/leads/outcomes';
import type { ContactType } from '../../domain/model/timeline';
import { Chip, ChipGroup } from './Chip';
import { Field } from './Field';

interface Props {
  type: ContactType;
  leadName?: string;
  value: string | null;
  onPick(outcome: Outcome): void;
}

export function OutcomeChips({ type, leadName: name, value, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={name ? t('contacting.howDidItGoWith', { name }) : t('contacting.howDidItGo')}>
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
