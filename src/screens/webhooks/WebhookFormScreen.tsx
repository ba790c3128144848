import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteWebhook, saveWebhook } from '../../../domain/webhooks/calls';
import { isPublicHttpsUrl, webhookSchema } from '../../../domain/webhooks/webhook';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { SwitchRow } from '../../components/Toggles';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';
import { useTriggerWarning } from '../triggers/useTriggers';
import type { WebhooksRoutes } from './routes';

const SWITCHES = ['onNewLead', 'enabled'] as const;

const blankWebhook = () => ({ id: newId(), name: '', url: '', onNewLead: true, enabled: true });

export function WebhookFormScreen({ route }: { route: RouteProp<WebhooksRoutes, 'WebhookForm'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { webhook } = route.params;
  const [blank] = useState(blankWebhook);
  const url = webhookSchema.shape.url.refine(
    isPublicHttpsUrl,
    t('webhooks.refusals.notPublicHttps'),
  );
  const { control, handleSubmit, formState } = useSchemaForm(
    webhookSchema.extend({ url }),
    webhook ?? blank,
  );

  const save = useAction(
    handleSubmit(async edited => {
      await callServer(backend, saveWebhook, edited);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );
  const isOn = useWatch({ control, name: 'enabled' });
  const triggerWarning = useTriggerWarning(webhook?.id);
  const removal = webhook && {
    ...t('webhooks.remove', { returnObjects: true }),
    message: `${t('webhooks.remove.message')} ${triggerWarning}`.trim(),
    async run() {
      await callServer(backend, deleteWebhook, { webhookId: webhook.id });
      navigation.navigate('Webhooks', undefined, { pop: true });
    },
  };

  return (
    <EditorScreen
      title={t(webhook ? 'webhooks.edit' : 'webhooks.add')}
      save={save}
      hasChanges={formState.isDirty}
      removal={removal}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('webhooks.name')} />
        <FormTextField
          control={control}
          name="url"
          label={t('webhooks.url')}
          hint={t('webhooks.urlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        {SWITCHES.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                title={t(`webhooks.${name}.title`)}
                detail={t(`webhooks.${name}.detail`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
        {!isOn && triggerWarning !== '' && <Banner tone="warning" text={triggerWarning} />}
      </Card>
    </EditorScreen>
  );
}
