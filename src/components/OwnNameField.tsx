import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from './TextField';

export function OwnNameField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('account.yourName')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
