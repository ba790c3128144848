import { useNavigation, type RouteProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveRule } from '../../../../domain/routing/calls';
import { RULE_LIMITS, takesEverythingElse } from '../../../../domain/routing/rules';
import { callServer } from '../../../api/callServer';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { MultiSelectField } from '../../../components/SelectField';
import { showToast } from '../../../components/Toasts';
import { useAction } from '../../../hooks/useAction';
import { useAssigneeOptions } from '../../../hooks/useAssigneeOptions';
import { useBackend } from '../../../hooks/useBackend';
import type { SetupRoutes } from '../routes';
import { ConditionCard } from './ConditionCard';
import { useRuleFields } from './useRuleFields';
import { blankCondition, useRuleForm } from './useRuleForm';

export function RuleFormScreen({ route }: { route: RouteProp<SetupRoutes, 'RuleForm'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const assigneeOptions = useAssigneeOptions();
  const rule = route.params?.rule;
  const { control, handleSubmit, formState } = useRuleForm(rule);
  const {
    fields: conditions,
    append,
    update,
    remove,
  } = useFieldArray({ control, name: 'conditions' });
  const assignees = useController({ control, name: 'assigneeIds' });

  const isLastResort = rule !== undefined && takesEverythingElse(rule);
  const unusedField = useRuleFields().find(
    ({ key, isRemoved }) => !isRemoved && !conditions.some(({ field }) => field === key),
  );
  const hasRoom = !isLastResort && conditions.length < RULE_LIMITS.conditions;

  const save = useAction(() =>
    handleSubmit(async values => {
      await callServer(backend, saveRule, values);
      showToast(t('common.saved'));
      navigation.goBack();
    })(),
  );

  return (
    <EditorScreen
      title={isLastResort ? t('routing.everythingElse') : t(rule ? 'routing.edit' : 'routing.add')}
      subtitle={isLastResort ? t('routing.form.everythingElse') : undefined}
      save={save}
      hasChanges={formState.isDirty}
    >
      {conditions.map(({ id, field }, index) => (
        <ConditionCard
          key={id}
          control={control}
          index={index}
          fieldKey={field}
          onPickField={key => update(index, blankCondition(key))}
          onRemove={conditions.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {hasRoom && unusedField && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('routing.form.addCondition')}
          onPress={() => append(blankCondition(unusedField.key), { shouldFocus: false })}
        />
      )}
      <Card>
        <MultiSelectField
          label={t('routing.form.assignees')}
          hint={t('routing.form.assigneesHint')}
          error={assignees.fieldState.error?.message}
          options={assigneeOptions}
          values={assignees.field.value}
          onChange={assignees.field.onChange}
        />
      </Card>
    </EditorScreen>
  );
}
