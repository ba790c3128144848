import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LEAD_LIMITS, leadFieldsSchema } from '../../../domain/leadFields/schema';
import { readTags } from '../../../domain/readers/tags';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { FormTextField } from '../../components/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { readBy } from '../../utils/readBy';

interface Props {
  count: number;
  onDone(tags: string[]): void;
  onClose(): void;
}

export function TagSheet({ count, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const tooMany = t('leadForm.errors.tags', { most: LEAD_LIMITS.tags, longest: LEAD_LIMITS.tag });
  const schema = z.object({
    tags: readBy(readTags, tooMany).pipe(leadFieldsSchema.shape.tags.min(1)),
  });
  const { control, handleSubmit, formState } = useSchemaForm(schema, { tags: '' });
  const submit = handleSubmit(({ tags }) => onDone(tags));
  return (
    <DraftSheet
      title={t('bulk.tagTitle', { count })}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="tags"
        label={t('common.fields.tags')}
        hint={t('leadForm.tagsHint')}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.add')} onPress={submit} />
    </DraftSheet>
  );
}
