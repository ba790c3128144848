import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Range } from '../../../domain/leads/filter';
import { readAmount } from '../../../domain/readers/amount';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { readBy } from '../../utils/readBy';

interface Props {
  title: string;
  range?: Range<number>;
  highest?: number;
  /** Null when both ends are left open. */
  onChange(range: Range<number> | null): void;
  onClose(): void;
}

export function NumberRangeSheet({ title, ...form }: Props) {
  return (
    <Sheet title={title} onClose={form.onClose}>
      <RangeForm {...form} />
    </Sheet>
  );
}

function RangeForm({ range, highest = Infinity, onChange, onClose }: Omit<Props, 'title'>) {
  const { t } = useTranslation();
  const end = readBy(readAmount, t('leads.range.notNumber')).refine(
    value => value === null || value <= highest,
    t('leads.range.tooHigh', { highest }),
  );
  const schema = z
    .object({ min: end, max: end })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      message: t('leads.range.backwards'),
    });
  const { control, handleSubmit } = useSchemaForm(schema, {
    min: String(range?.min ?? ''),
    max: String(range?.max ?? ''),
  });

  const apply = handleSubmit(({ min, max }) => {
    onClose();
    onChange(min === null && max === null ? null : { min, max });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="min"
        label={t('leads.range.min')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="max"
        label={t('leads.range.max')}
        inputMode="decimal"
      />
      <Button label={t('common.done')} onPress={apply} />
    </>
  );
}
