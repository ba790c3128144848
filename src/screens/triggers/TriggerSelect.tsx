import { useController, type Control, type FieldPath } from 'react-hook-form';
import type { Trigger } from '../../../domain/triggers/trigger';
import type { FieldProps } from '../../components/Field';
import type { Option } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';

interface Props extends FieldProps {
  control: Control<Trigger>;
  name: FieldPath<Trigger>;
  options: Option<unknown>[];
}

/** A SelectField bound to one field of the trigger form. */
export function TriggerSelect({ control, name, ...select }: Props) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function optionsOf(records: { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
