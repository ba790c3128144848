import { useNavigation, type RouteProp } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useTranslation } from 'react-i18next';
import { hasUnsent } from '../../../domain/webhooks/webhook';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { DeliveryLog } from './DeliveryLog';
import type { WebhooksRoutes } from './routes';
import { UnsentBanner } from './UnsentBanner';
import { useWebhooks } from './useWebhooks';
import { WebhookCard } from './WebhookCard';

export function WebhookScreen({ route }: { route: RouteProp<WebhooksRoutes, 'Webhook'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const webhooks = useWebhooks();
  const webhook = webhooks.data?.find(({ id }) => id === route.params.webhookId);

  if (!webhook) {
    return (
      <ScrollScreen title={t('webhooks.title')}>
        <RemoteView remote={webhooks}>
          {() => <EmptyState icon={WebhookIcon} title={t('webhooks.refusals.webhookGone')} />}
        </RemoteView>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={webhook.name}
      subtitle={t(webhook.onNewLead ? 'webhooks.getsNewLeads' : 'webhooks.getsTriggersOnly')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('webhooks.edit')}
          onPress={() => navigation.navigate('WebhookForm', { webhook })}
        />
      }
    >
      {!webhook.enabled && <Banner tone="warning" text={t('webhooks.offNote')} />}
      {hasUnsent(webhook, Date.now()) && <UnsentBanner webhookId={webhook.id} />}
      <WebhookCard webhook={webhook} />
      <DeliveryLog webhookId={webhook.id} />
    </ScrollScreen>
  );
}
