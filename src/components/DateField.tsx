import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useServices } from '../context/services';
import { useFormat } from '../hooks/useFormat';
import type { DatePickerProps } from '../services/Services';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface PromptProps extends Pick<DatePickerProps, 'title' | 'mode'> {
  value: number | null;
  /** Gets a whole minute. */
  onPick(at: number): void;
  onClose(): void;
}

/** The system's picker, open for as long as it is mounted. With no value, it starts at the next hour. */
export function DatePrompt({ value, onPick, onClose, ...picker }: PromptProps) {
  const { DatePicker } = useServices();
  const [initial] = useState(() =>
    (value === null ? dayjs().add(1, 'hour').startOf('hour') : dayjs(value)).toDate(),
  );
  function pick(date: Date) {
    onClose();
    onPick(dayjs(date).startOf('minute').valueOf());
  }
  return <DatePicker {...picker} initial={initial} onPick={pick} onCancel={onClose} />;
}

interface Props extends FieldProps, Pick<PromptProps, 'mode' | 'value'> {
  onChange(at: number): void;
  onClear?(): void;
}

export function DateField({ mode, value, onChange, ...field }: Props) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const inWords = { date: format.day, time: format.time, datetime: format.dayAndTime }[mode];
  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'time' ? Clock : Calendar}
        text={value === null ? null : inWords(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePrompt
          title={field.label}
          mode={mode}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
