import dayjs from 'dayjs';
import { DateField } from './DateField';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  value: string | null;
  onChange(day: string | null): void;
}

/** An optional calendar day, `YYYY-MM-DD`. */
export function DayField({ value, onChange, ...field }: Props) {
  return (
    <DateField
      {...field}
      mode="date"
      value={value === null ? null : dayjs(value).valueOf()}
      onChange={at => onChange(dayjs(at).format('YYYY-MM-DD'))}
      onClear={() => onChange(null)}
    />
  );
}
