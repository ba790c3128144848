import { useEffect, useEffectEvent, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestField } from '../../../domain/importing/suggestField';
import type { Table } from '../../../domain/importing/table';
import { saveCustomField } from '../../../domain/setup/calls';
import { CUSTOM_FIELD_TYPES } from '../../../domain/setup/customFields';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Field } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';

const schema = saveCustomField.input.pick({ label: true, type: true });

interface Props {
  table: Table;
  column: number;
  /** Called once the field has reached this phone, so that the preview can read into it. */
  onMade(id: string): void;
  onClose(): void;
}

/** Makes a custom field for a column. */
export function NewFieldSheet({ table, column, onMade, onClose }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const [id] = useState(newId);
  const [{ choices, ...suggested }] = useState(() => suggestField(table, column));
  const { control, formState, handleSubmit } = useSchemaForm(schema, suggested);
  const types = CUSTOM_FIELD_TYPES.filter(type => type !== 'choice' || choices);

  const save = useAction(() =>
    handleSubmit(({ label, type }) =>
      callServer(backend, saveCustomField, {
        id,
        label,
        type,
        choices: (choices ?? []).map(text => ({ text, savedText: null })),
      }),
    )(),
  );

  const hasArrived = useTeam().workspace.customFields.some(field => field.id === id);
  const finish = useEffectEvent(() => {
    onClose();
    onMade(id);
  });
  useEffect(() => {
    if (hasArrived) finish();
  }, [hasArrived]);

  return (
    <DraftSheet
      title={t('importing.spare.newField.label')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('setup.fields.name')} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field
            label={t('setup.fields.type')}
            hint={t(`importing.spare.typeHints.${field.value}`)}
          >
            <Segmented
              options={types.map(value => ({ value, label: t(`setup.fields.types.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <ErrorBanner error={save.error} />
      <Button label={t('setup.fields.add')} isBusy={save.isBusy} onPress={save.run} />
    </DraftSheet>
  );
}
