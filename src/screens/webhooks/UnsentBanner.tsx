import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { resendDeliveries } from '../../../domain/webhooks/calls';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';

export function UnsentBanner({ webhookId }: { webhookId: string }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const words = t('webhooks.unsent', { returnObjects: true });
  const resend = useToastedAction(async () => {
    await callServer(backend, resendDeliveries, { webhookId });
    showToast(words.resent);
  });
  return (
    <Banner tone="danger" icon={CircleAlert} text={words.title}>
      <Text variant="caption">{words.detail}</Text>
      <Button
        variant="secondary"
        label={words.resend}
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
    </Banner>
  );
}
