import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { QuickMessage } from '../../../domain/model/workspace';
import { QUICK_MESSAGE_LIMITS } from '../../../domain/quickMessages/calls';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { TemplateField, useTemplateSchema } from '../../components/TemplateField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';

interface Props {
  onDone(message: QuickMessage): void;
  onClose(): void;
}

/** A message for one round, which does not join the workspace's quick messages. */
export function OwnMessageSheet({ onDone, onClose }: Props) {
  const { t } = useTranslation();
  const schema = z.object({ body: useTemplateSchema(QUICK_MESSAGE_LIMITS.body) });
  const { control, handleSubmit, formState } = useSchemaForm(schema, { body: '' });
  const name = t('workThrough.messages.own');
  const submit = handleSubmit(({ body }) =>
    onDone({ id: newId(), name, channel: 'whatsapp', subject: null, body }),
  );

  return (
    <DraftSheet title={name} hasChanges={formState.isDirty} onClose={onClose}>
      <TemplateField multiline control={control} name="body" label={t('quickMessages.body')} />
      <Button label={t('workThrough.messages.begin')} onPress={submit} />
    </DraftSheet>
  );
}
