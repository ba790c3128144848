import type { RouteProp } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomFieldType } from '../../../../domain/model/workspace';
import { fieldFormSchema, saveCustomField } from '../../../../domain/setup/calls';
import { CUSTOM_FIELD_TYPES } from '../../../../domain/setup/customFields';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { Field } from '../../../components/Field';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useBackend } from '../../../hooks/useBackend';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newId } from '../../../utils/newId';
import type { SetupRoutes } from '../routes';
import { useSaveForm } from '../useSaveForm';
import { BLANK_CHOICE, ChoicesEditor } from './ChoicesEditor';
import { ReminderCard } from './ReminderCard';

interface Props {
  route: RouteProp<SetupRoutes, 'CustomFieldForm'>;
}

export function CustomFieldFormScreen({ route }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const saved = route.params?.field;
  const form = useSchemaForm(
    fieldFormSchema,
    saved
      ? { ...saved, choices: saved.choices.map(text => ({ text, savedText: text })) }
      : { id: newId(), label: '', type: 'text', choices: [], reminder: null },
  );
  const type = useController({ control: form.control, name: 'type' }).field;
  const reminder = useController({ control: form.control, name: 'reminder' }).field;
  const save = useSaveForm(form, 'label', values =>
    callServer(backend, saveCustomField, { ...values, opened: saved }),
  );

  const nameOf = (each: CustomFieldType) => t(`setup.fields.types.${each}`);

  function changeType(chosen: CustomFieldType) {
    if (chosen === type.value) return;
    // A blank choice would fail the form's check while it is out of sight.
    const typed = form.getValues('choices').filter(choice => choice.text.trim() !== '');
    form.setValue('choices', chosen === 'choice' && typed.length === 0 ? [BLANK_CHOICE] : typed);
    type.onChange(chosen);
  }

  return (
    <EditorScreen
      title={t(saved ? 'setup.fields.edit' : 'setup.fields.add')}
      save={save}
      hasChanges={form.formState.isDirty}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="label"
          label={t('setup.fields.name')}
          placeholder={t('setup.fields.example')}
          autoFocus={!saved}
        />
        <Field label={t('setup.fields.type')} hint={t('setup.refusals.typeIsFixed')}>
          {saved ? (
            <Text variant="input">{nameOf(saved.type)}</Text>
          ) : (
            <Segmented
              options={CUSTOM_FIELD_TYPES.map(value => ({ value, label: nameOf(value) }))}
              value={type.value}
              onChange={changeType}
            />
          )}
        </Field>
      </Card>
      {type.value === 'choice' && <ChoicesEditor control={form.control} />}
      {type.value === 'date' && (
        <ReminderCard value={reminder.value ?? null} onChange={reminder.onChange} />
      )}
    </EditorScreen>
  );
}
