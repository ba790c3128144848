import type { CustomFilter } from '../../../domain/leads/filter';
import type { CustomField } from '../../../domain/model/workspace';
import { DateFilterSheet } from './DateFilterSheet';
import { NumberRangeSheet } from './NumberRangeSheet';
import { ValuesSheet } from './ValuesSheet';

interface Props {
  title: string;
  field: CustomField;
  value: CustomFilter | undefined;
  onChange(value: CustomFilter | null): void;
  onClose(): void;
}

export function CustomFilterSheet({ field, value, onChange, ...sheet }: Props) {
  switch (field.type) {
    case 'number':
      return (
        <NumberRangeSheet
          {...sheet}
          range={value?.kind === 'numbers' ? value : undefined}
          onChange={range => onChange(range && { kind: 'numbers', ...range })}
        />
      );
    case 'date':
      return <DateFilterSheet {...sheet} value={value} onChange={onChange} />;
    case 'text':
    case 'choice':
      return (
        <ValuesSheet
          {...sheet}
          valuesOf={lead => lead.custom[field.id]}
          alwaysOffered={field.choices}
          values={value?.kind === 'values' ? value.values : undefined}
          onChange={values => onChange(values.length > 0 ? { kind: 'values', values } : null)}
        />
      );
  }
}
