import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NEXT_DATES, timeOfNextDate } from '../../domain/leads/nextDates';
import type { Lead } from '../../domain/model/lead';
import { Chip, ChipGroup } from './Chip';
import { DatePrompt } from './DateField';
import { Field } from './Field';

interface Props {
  lead: Pick<Lead, 'nextFollowUpAt'>;
  /** Gets a time to come, or null for no follow-up. */
  onPick(at: number | null): void;
}

export function NextDateChips({ lead: { nextFollowUpAt }, onPick }: Props) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [wasPast, setWasPast] = useState(false);
  const isToCome = (at: number | null) => at !== null && at > Date.now();

  function pickExactly(at: number) {
    setWasPast(!isToCome(at));
    if (isToCome(at)) onPick(at);
  }

  return (
    <Field
      label={t('leadDetail.followUp.when')}
      error={wasPast ? t('leadDetail.followUp.past') : undefined}
    >
      <QuickDateChips onPick={onPick}>
        <Chip
          icon={Calendar}
          label={t('leadDetail.followUp.pick')}
          onPress={() => setIsPicking(true)}
        />
        <Chip label={t('leadDetail.followUp.none')} onPress={() => onPick(null)} />
      </QuickDateChips>
      {isPicking && (
        <DatePrompt
          title={t('common.fields.nextFollowUpAt')}
          mode="datetime"
          value={isToCome(nextFollowUpAt) ? nextFollowUpAt : null}
          onPick={pickExactly}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

interface QuickProps {
  onPick(at: number): void;
  /** Further chips. */
  children?: ReactNode;
}

/** The times that take one tap, from two hours to a month. */
export function QuickDateChips({ onPick, children }: QuickProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {NEXT_DATES.map(choice => (
        <Chip
          key={choice}
          label={t(`leadDetail.nextDates.${choice}`)}
          onPress={() => onPick(timeOfNextDate(choice, Date.now()))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
