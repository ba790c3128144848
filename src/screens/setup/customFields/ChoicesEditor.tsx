import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ChoiceDraft, FieldDraft } from '../../../../domain/setup/customFields';
import { SETUP_LIMITS } from '../../../../domain/setup/limits';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';

export const BLANK_CHOICE: ChoiceDraft = { text: '', savedText: null };

export function ChoicesEditor({ control }: { control: Control<FieldDraft, unknown, FieldDraft> }) {
  const { t } = useTranslation();
  const { fields: choices, append, remove } = useFieldArray({ control, name: 'choices' });

  return (
    <Card title={t('setup.fields.choices')}>
      {choices.map((choice, index) => {
        const label = t('setup.fields.choice', { number: index + 1 });
        return (
          <FormTextField
            key={choice.id}
            control={control}
            name={`choices.${index}.text`}
            label={label}
            end={
              <IconButton
                bare
                icon={Trash}
                color="muted"
                label={t('setup.removeItem', { name: label })}
                disabled={choices.length === 1}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {choices.length < SETUP_LIMITS.choices && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('setup.fields.addChoice')}
          onPress={() => append(BLANK_CHOICE)}
        />
      )}
      <Text variant="caption" color="muted">
        {t('setup.fields.choicesHint', { max: SETUP_LIMITS.choices })}
      </Text>
    </Card>
  );
}
