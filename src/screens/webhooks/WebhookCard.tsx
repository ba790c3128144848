import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readSigningKey, testWebhook } from '../../../domain/webhooks/calls';
import type { Webhook } from '../../../domain/webhooks/webhook';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useAction, useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';

export function WebhookCard({ webhook }: { webhook: Webhook }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const [showsKey, setShowsKey] = useState(false);
  const test = useAction(async () => {
    const { isDelivered } = await callServer(backend, testWebhook, { webhookId: webhook.id });
    if (isDelivered) showToast(t('webhooks.test.delivered'));
    else showToast(t('webhooks.test.failed'), 'danger');
  });

  return (
    <Card>
      <Field label={t('webhooks.url')}>
        <Text selectable>{webhook.url}</Text>
      </Field>
      <ErrorBanner error={test.error} />
      <Row wrap>
        <Button
          grow
          icon={Send}
          label={t('webhooks.test.send')}
          isBusy={test.isBusy}
          onPress={test.run}
        />
        <Button
          grow
          variant="secondary"
          icon={KeyRound}
          label={t('webhooks.key.title')}
          onPress={() => setShowsKey(true)}
        />
      </Row>
      {showsKey && <SigningKeySheet webhookId={webhook.id} onClose={() => setShowsKey(false)} />}
    </Card>
  );
}

function SigningKeySheet({ webhookId, onClose }: { webhookId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const backend = useBackend();
  const share = useToastedAction((key: string) => sharing.shareText(key));
  const secret = useLoaded(
    useCallback(() => callServer(backend, readSigningKey, { webhookId }), [backend, webhookId]),
  );

  return (
    <Sheet title={t('webhooks.key.title')} onClose={onClose}>
      <Text color="muted">{t('webhooks.key.explanation')}</Text>
      <RemoteView remote={secret}>
        {({ key }) => (
          <>
            <Text selectable variant="body">
              {key}
            </Text>
            <Button icon={Share2} label={t('webhooks.key.share')} onPress={() => share.run(key)} />
          </>
        )}
      </RemoteView>
    </Sheet>
  );
}
