import dayjs from 'dayjs';
import { DateField } from '../../components/DateField';
import type { FieldProps } from '../../components/Field';

interface Props extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

export function TimeOfDayField({ value, onChange, ...field }: Props) {
  return (
    <DateField
      {...field}
      mode="time"
      value={dayjs(`${dayjs().format('YYYY-MM-DD')}T${value}`).valueOf()}
      onChange={at => onChange(dayjs(at).format('HH:mm'))}
    />
  );
}
