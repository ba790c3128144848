import { useTranslation } from 'react-i18next';
import {
  RANGE_PRESETS,
  rangeOfDays,
  type DateRange,
  type RangePreset,
} from '../../../domain/reports/range';
import { DateField } from '../../components/DateField';
import { Column, Row } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { useRangeText } from './useRangeText';

/** A preset, which moves on with the calendar, or dates of the member's own. */
export type RangeChoice = RangePreset | DateRange;

const OPTIONS = [...RANGE_PRESETS, 'custom'] as const;

interface Props {
  choice: RangeChoice;
  /** The dates that `choice` stands for now. */
  range: DateRange;
  onChange(choice: RangeChoice): void;
}

export function RangePicker({ choice, range, onChange }: Props) {
  const { t } = useTranslation();
  const dates = useRangeText(range);
  const isCustom = typeof choice !== 'string';
  const [first, last] = [range.from, range.until - 1];

  // An end that is moved past the other takes it along, so the range is never back to front.
  const startOn = (day: number) => onChange(rangeOfDays(day, Math.max(day, last)));
  const endOn = (day: number) => onChange(rangeOfDays(Math.min(day, first), day));

  return (
    <>
      <SelectField<RangePreset | 'custom'>
        label={t('reports.range')}
        hint={isCustom ? undefined : dates}
        options={OPTIONS.map(value => ({ value, label: t(`reports.ranges.${value}`) }))}
        value={isCustom ? 'custom' : choice}
        onChange={option => onChange(option === 'custom' ? range : option)}
      />
      {isCustom && (
        <Row gap="md">
          <Column grow>
            <DateField mode="date" label={t('reports.from')} value={first} onChange={startOn} />
          </Column>
          <Column grow>
            <DateField mode="date" label={t('reports.to')} value={last} onChange={endOn} />
          </Column>
        </Row>
      )}
    </>
  );
}
