import { useTranslation } from 'react-i18next';
import type { CustomFilter, Range } from '../../../domain/leads/filter';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { DayField } from '../../components/DayField';
import { Sheet } from '../../components/Sheet';
import { useComingText } from './useFilterParts';

const DAYS_AHEAD = [0, 7, 30, 90];

interface Props {
  title: string;
  value: CustomFilter | undefined;
  onChange(value: CustomFilter | null): void;
  onClose(): void;
}

/** Filters a date field by when it next comes round, or by the date as it is written. */
export function DateFilterSheet({ title, value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const comingText = useComingText();
  const range = value?.kind === 'days' ? value : { min: null, max: null };
  const isBackwards = range.min !== null && range.max !== null && range.min > range.max;
  const set = ({ min, max }: Range<string>) =>
    onChange(min === null && max === null ? null : { kind: 'days', min, max });

  function pickComing(withinDays: number) {
    onClose();
    onChange({ kind: 'next', withinDays });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {DAYS_AHEAD.map(days => (
          <Chip
            key={days}
            label={comingText(days)}
            isSelected={value?.kind === 'next' && value.withinDays === days}
            onPress={() => pickComing(days)}
          />
        ))}
      </ChipGroup>
      <DayField
        label={t('leads.range.firstDay')}
        value={range.min}
        onChange={min => set({ ...range, min })}
      />
      <DayField
        label={t('leads.range.lastDay')}
        value={range.max}
        error={isBackwards ? t('leads.range.backwards') : undefined}
        onChange={max => set({ ...range, max })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
