import ListPlus from 'lucide-react-native/icons/list-plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LeadFields } from '../../../domain/leadFields/schema';
import type { CustomField } from '../../../domain/model/workspace';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DayField';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { choicesWith } from './choicesWith';
import type { LeadControl } from './useLeadForm';

interface Props {
  control: LeadControl;
  stored: LeadFields['custom'];
}

export function CustomFieldsCard({
  control,
  stored,
  fields,
}: Props & { fields: readonly CustomField[] }) {
  const { t } = useTranslation();
  return (
    <Card icon={ListPlus} title={t('leadForm.cards.custom')}>
      {fields.map(field =>
        field.type === 'date' || field.type === 'choice' ? (
          <PickedField key={field.id} control={control} stored={stored} field={field} />
        ) : (
          <FormTextField
            key={field.id}
            control={control}
            name={`custom.${field.id}`}
            label={field.label}
            inputMode={field.type === 'number' ? 'decimal' : 'text'}
          />
        ),
      )}
    </Card>
  );
}

function PickedField({
  control,
  stored,
  field: { id, label, type, choices },
}: Props & { field: CustomField }) {
  const { value, onChange } = useController({ control, name: `custom.${id}` }).field;
  return type === 'date' ? (
    <DayField label={label} value={value || null} onChange={day => onChange(day ?? '')} />
  ) : (
    <SelectField
      label={label}
      options={choicesWith(choices, stored[id])}
      value={value}
      onChange={onChange}
      onClear={() => onChange('')}
    />
  );
}
