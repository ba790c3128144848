import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { LEAD_LIMITS } from '../../../../domain/leadFields/schema';
import { RULE_LIMITS } from '../../../../domain/routing/rules';
import { Button } from '../../../components/Button';
import { Field, type FieldProps } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { TextBox } from '../../../components/TextField';

interface Props extends FieldProps {
  values: string[];
  onChange(values: string[]): void;
}

/** A box for each spelling that a condition accepts. */
export function SpellingFields({ values, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const labelOf = (index: number) =>
    index === 0
      ? field.label
      : t('routing.form.spelling', { field: field.label, number: index + 1 });

  return (
    <>
      <Field {...field}>
        <Column gap="sm">
          {values.map((value, index) => (
            <TextBox
              key={index}
              label={labelOf(index)}
              error={field.error}
              value={value}
              maxLength={LEAD_LIMITS.customValue}
              autoCapitalize="words"
              autoFocus={index > 0 && value === ''}
              onChangeText={text => onChange(values.map((old, at) => (at === index ? text : old)))}
              end={
                values.length > 1 && (
                  <IconButton
                    bare
                    icon={X}
                    color="muted"
                    label={t('routing.form.removeSpelling', { name: value || labelOf(index) })}
                    onPress={() => onChange(values.filter((_, at) => at !== index))}
                  />
                )
              }
            />
          ))}
        </Column>
      </Field>
      {values.length < RULE_LIMITS.spellings && (
        <Button
          variant="quiet"
          icon={Plus}
          label={t('routing.form.addSpelling')}
          onPress={() => onChange([...values, ''])}
        />
      )}
    </>
  );
}
