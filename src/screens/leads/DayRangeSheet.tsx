import { useTranslation } from 'react-i18next';
import type { Range } from '../../../domain/leads/filter';
import { Button } from '../../components/Button';
import { DayField } from '../../components/DayField';
import { Sheet } from '../../components/Sheet';

interface Props {
  title: string;
  range?: Range<string>;
  /** Null when both ends are left open. */
  onChange(range: Range<string> | null): void;
  onClose(): void;
}

export function DayRangeSheet({
  title,
  range = { min: null, max: null },
  onChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const isBackwards = range.min !== null && range.max !== null && range.min > range.max;
  const set = ({ min, max }: Range<string>) =>
    onChange(min === null && max === null ? null : { min, max });

  return (
    <Sheet title={title} onClose={onClose}>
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
