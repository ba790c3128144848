import { useNavigation } from '@react-navigation/native';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SetupRefusal } from '../../../domain/setup/refusal';
import { failureOf } from '../../api/failure';
import { showToast } from '../../components/Toasts';
import { useAction, type Action } from '../../hooks/useAction';
import { useErrorText } from '../../hooks/useErrorText';

const ABOUT_THE_NAME: readonly string[] = [
  'nameTaken',
  'labelHasBraces',
  'labelIsStandard',
  'labelOfRemovedField',
] satisfies SetupRefusal[];

/** Sends a set-up form and leaves it. A refusal of the item's name shows beside `nameField`. */
export function useSaveForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  nameField: FieldPath<Input>,
  send: (values: Output) => Promise<unknown>,
): Action<[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();

  async function save(values: Output) {
    try {
      await send(values);
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind !== 'refused' || !ABOUT_THE_NAME.includes(failure.reason.code)) throw error;
      form.setError(nameField, { message: errorText(error) }, { shouldFocus: true });
      return;
    }
    showToast(t('common.saved'));
    navigation.goBack();
  }
  return useAction(() => form.handleSubmit(save)());
}
