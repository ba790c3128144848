import type { RouteProp } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RULE_FIELDS } from '../../../../domain/model/workspace';
import { saveRule } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { EditorScreen } from '../../../components/EditorScreen';
import { Field } from '../../../components/Field';
import { Segmented } from '../../../components/Segmented';
import { MultiSelectField } from '../../../components/SelectField';
import { FormTextField } from '../../../components/TextField';
import { useTeam } from '../../../context/team';
import { useAssigneeOptions } from '../../../hooks/useAssigneeOptions';
import { useBackend } from '../../../hooks/useBackend';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newId } from '../../../utils/newId';
import type { SetupRoutes } from '../routes';
import { useSaveForm } from '../useSaveForm';

export function RuleFormScreen({ route }: { route: RouteProp<SetupRoutes, 'RuleForm'> }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { membersById, workspace } = useTeam();
  const assigneeOptions = useAssigneeOptions();
  const rule = route.params?.rule;
  const form = useSchemaForm(
    saveRule.input,
    rule
      ? { ...rule, assigneeIds: rule.assigneeIds.filter(id => membersById.get(id)?.active) }
      : { id: newId(), field: 'city', value: '', assigneeIds: [] },
  );
  const matchBy = useController({ control: form.control, name: 'field' }).field;
  const assignees = useController({ control: form.control, name: 'assigneeIds' });
  const matched = useWatch({ control: form.control, name: 'value' });
  const save = useSaveForm(form, 'value', values => callServer(backend, saveRule, values));

  const pickSource = (source: string) =>
    form.setValue('value', source, { shouldDirty: true, shouldValidate: true });

  return (
    <EditorScreen
      title={t(rule ? 'setup.rules.edit' : 'setup.rules.add')}
      save={save}
      hasChanges={form.formState.isDirty}
    >
      <Card>
        <Field label={t('setup.rules.matchBy')}>
          <Segmented
            options={RULE_FIELDS.map(value => ({ value, label: t(`common.fields.${value}`) }))}
            value={matchBy.value}
            onChange={matchBy.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="value"
          label={t(`common.fields.${matchBy.value}`)}
          hint={t('setup.rules.valueHint')}
          autoCapitalize="words"
        />
        {matchBy.value === 'source' && (
          <ChipGroup>
            {workspace.sources.map(source => (
              <Chip
                key={source}
                label={source}
                isSelected={source === matched}
                onPress={() => pickSource(source)}
              />
            ))}
          </ChipGroup>
        )}
        <MultiSelectField
          label={t('setup.rules.assignees')}
          hint={t('setup.rules.assigneesHint')}
          error={assignees.fieldState.error?.message}
          options={assigneeOptions}
          values={assignees.field.value}
          onChange={assignees.field.onChange}
        />
      </Card>
    </EditorScreen>
  );
}
