import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A form checked by a schema, such as a call's input. A rule with no message of its own gets a translated one. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const { t } = useTranslation();

  function error(issue: z.core.$ZodRawIssue) {
    if (issue.code === 'too_big' && issue.origin === 'string')
      return t('common.tooLong', { max: Number(issue.maximum) });
    const isBlank = String(issue.input ?? '').trim() === '';
    return t(isBlank ? 'common.required' : 'common.notValid');
  }
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error }),
    defaultValues,
  });
}
