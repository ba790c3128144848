import { useState } from 'react';
import type { FieldProps } from './Field';
import { MultiOptionSheet, OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

interface Props<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange(value: T): void;
  onClear?(): void;
}

export function SelectField<T>({ options, value, onChange, ...field }: Props<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <PickerField {...field} text={chosen?.label ?? null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={chosen?.value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface MultiProps<T> extends FieldProps {
  options: readonly Option<T>[];
  values: readonly T[];
  onChange(values: T[]): void;
}

export function MultiSelectField<T>({ options, values, onChange, ...field }: MultiProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  return (
    <>
      <PickerField {...field} text={labels.join(', ') || null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MultiOptionSheet
          title={field.label}
          options={options}
          values={values}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
