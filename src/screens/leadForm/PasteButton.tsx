import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { readPastedMessage } from '../../../domain/people/pastedMessage';
import { readPhone } from '../../../domain/readers/phone';
import { formatPhone } from '../../../domain/wording/format';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useToastedAction } from '../../hooks/useAction';
import { LONGEST_NOTE, type LeadFormState } from './useLeadForm';

/** Fills the form's blanks from a copied message, and keeps the whole of it as the note. */
export function PasteButton({ form: { getValues, setValue, setFocus } }: { form: LeadFormState }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function fill(name: 'name' | 'phone' | 'secondPhone' | 'email', text: string | null) {
    if (text && getValues(name).trim() === '')
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  const paste = useToastedAction(async () => {
    const message = (await clipboard.read()).trim();
    if (message === '') return showToast(t('leadForm.paste.empty'), 'warning');
    if (message.length > LONGEST_NOTE)
      return showToast(t('leadForm.paste.tooLong', { max: LONGEST_NOTE }), 'danger');

    const { name, phones, email } = readPastedMessage(message);
    fill('name', name);
    fill('email', email);
    for (const field of ['phone', 'secondPhone'] as const) {
      const typed = getValues(['phone', 'secondPhone']).map(text => readPhone(text));
      fill(field, formatPhone(phones.find(phone => !typed.includes(phone)) ?? ''));
    }
    const note = getValues('note');
    if (!note.includes(message))
      setValue('note', `${note}\n\n${message}`.trim(), { shouldDirty: true });
    if (getValues('name') === '') setFocus('name');
  });

  return (
    <Button
      variant="secondary"
      icon={ClipboardPaste}
      label={t('leadForm.paste.action')}
      onPress={paste.run}
    />
  );
}
