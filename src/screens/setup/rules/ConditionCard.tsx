import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MultiSelectField, SelectField } from '../../../components/SelectField';
import { FormTextField } from '../../../components/TextField';
import { SpellingFields } from './SpellingFields';
import { useRuleFields } from './useRuleFields';
import type { RuleForm } from './useRuleForm';

interface Props {
  control: RuleForm['control'];
  index: number;
  fieldKey: string;
  onPickField(key: string): void;
  /** Left out for a rule's only condition. */
  onRemove?(): void;
}

export function ConditionCard({ control, index, fieldKey, onPickField, onRemove }: Props) {
  const { t } = useTranslation();
  const fields = useRuleFields().filter(each => !each.isRemoved || each.key === fieldKey);
  const field = fields.find(each => each.key === fieldKey);
  const values = useController({ control, name: `conditions.${index}.values` });
  const list = { error: values.fieldState.error?.message, onChange: values.field.onChange };
  const chosen = values.field.value.filter(value => value !== '');
  const isPlace = fieldKey === 'city' || fieldKey === 'area';

  return (
    <Card>
      <SelectField<string>
        label={t(index === 0 ? 'routing.form.matchBy' : 'routing.form.andBy')}
        options={fields.map(({ key, label }) => ({ value: key, label }))}
        value={fieldKey}
        onChange={key => key !== fieldKey && onPickField(key)}
      />
      {field?.kind === 'text' && (
        <SpellingFields
          {...list}
          label={field.label}
          hint={t(isPlace ? 'routing.form.placeHint' : 'routing.form.textHint')}
          values={values.field.value}
        />
      )}
      {field?.kind === 'choice' && (
        <MultiSelectField
          {...list}
          label={field.label}
          options={[...new Set([...field.choices, ...chosen])].map(value => ({
            value,
            label: field.format(value),
          }))}
          values={chosen}
        />
      )}
      {field?.kind === 'range' && (
        <>
          <FormTextField
            control={control}
            name={`conditions.${index}.min`}
            label={t('routing.form.min')}
          />
          <FormTextField
            control={control}
            name={`conditions.${index}.max`}
            label={t('routing.form.max')}
            hint={t('routing.form.rangeHint')}
          />
        </>
      )}
      {onRemove && (
        <Button
          variant="quiet"
          icon={Trash}
          label={t('routing.form.removeCondition')}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
