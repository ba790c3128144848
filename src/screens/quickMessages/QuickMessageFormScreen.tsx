import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toTypedTemplate } from '../../../domain/leads/placeholders';
import {
  deleteQuickMessage,
  MESSAGE_CHANNELS,
  QUICK_MESSAGE_LIMITS,
  quickMessageSchema,
  saveQuickMessage,
} from '../../../domain/quickMessages/calls';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { Segmented } from '../../components/Segmented';
import { TemplateField, useTemplateSchema } from '../../components/TemplateField';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';
import type { QuickMessagesRoutes } from './routes';

interface Props {
  route: RouteProp<QuickMessagesRoutes, 'QuickMessageForm'>;
}

export function QuickMessageFormScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { workspace } = useTeam();
  // A new message has its id from the start, so a retry after a lost reply makes no second one.
  const [id] = useState(() => route.params?.messageId ?? newId());
  const saved = workspace.quickMessages.find(message => message.id === id);

  const { control, handleSubmit, formState } = useSchemaForm(useMessageSchema(), {
    name: saved?.name ?? '',
    channel: saved?.channel ?? 'whatsapp',
    subject: toTypedTemplate(saved?.subject ?? '', workspace),
    body: toTypedTemplate(saved?.body ?? '', workspace),
  });
  const { field: channel } = useController({ control, name: 'channel' });
  const save = useAction(
    handleSubmit(async message => {
      await callServer(backend, saveQuickMessage, { ...message, id });
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );
  const removal = {
    ...t('quickMessages.delete', { returnObjects: true }),
    async run() {
      await callServer(backend, deleteQuickMessage, { id });
      navigation.goBack();
    },
  };

  return (
    <EditorScreen
      title={t(route.params ? 'quickMessages.edit' : 'quickMessages.add')}
      save={save}
      hasChanges={formState.isDirty}
      removal={route.params && removal}
    >
      <Segmented
        options={MESSAGE_CHANNELS.map(value => ({ value, label: t(`leadDetail.types.${value}`) }))}
        value={channel.value}
        onChange={channel.onChange}
      />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('quickMessages.name')}
          hint={t('quickMessages.nameHint')}
        />
        {channel.value === 'email' && (
          <TemplateField control={control} name="subject" label={t('quickMessages.subject')} />
        )}
        <TemplateField multiline control={control} name="body" label={t('quickMessages.body')} />
      </Card>
    </EditorScreen>
  );
}

/** Only an email has a subject. */
function useMessageSchema() {
  const subject = useTemplateSchema(QUICK_MESSAGE_LIMITS.subject);
  const body = useTemplateSchema(QUICK_MESSAGE_LIMITS.body);
  const { name } = quickMessageSchema.shape;
  return z.discriminatedUnion('channel', [
    z.object({ channel: z.literal('email'), name, body, subject }),
    z.object({
      channel: z.literal('whatsapp'),
      name,
      body,
      subject: z.string().transform(() => null),
    }),
  ]);
}
