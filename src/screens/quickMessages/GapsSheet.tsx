import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Draft } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import type { QuickMessage } from '../../../domain/model/workspace';
import { textSchema } from '../../../domain/schemas';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFillMessage } from './useFillMessage';

const gapsSchema = z.object({ values: z.array(textSchema(200)) });

interface Props {
  lead: Lead;
  message: QuickMessage;
  onDone(draft: Draft): void;
  onClose(): void;
}

/** Asks for the values that a message needs and the lead lacks. They go into this message only. */
export function GapsSheet({ lead, message, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const fillMessage = useFillMessage();
  const { draft, gaps } = fillMessage(message, lead);
  const { control, handleSubmit, formState } = useSchemaForm(gapsSchema, {
    values: gaps.map(() => ''),
  });

  const send = handleSubmit(({ values }) => {
    const typed = Object.fromEntries(gaps.map(({ name }, index) => [name, values[index]]));
    onDone(fillMessage(message, lead, typed).draft);
  });

  return (
    <DraftSheet
      title={t('quickMessages.gaps.title')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      {draft.subject !== null && <Text variant="body">{draft.subject}</Text>}
      <Text color="muted">{draft.body}</Text>
      {gaps.map(({ name, label }, index) => (
        <FormTextField key={name} control={control} name={`values.${index}`} label={label} />
      ))}
      <Button label={t(`quickMessages.gaps.open.${message.channel}`)} onPress={send} />
    </DraftSheet>
  );
}
