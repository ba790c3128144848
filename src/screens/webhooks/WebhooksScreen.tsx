import { useNavigation } from '@react-navigation/native';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useTranslation } from 'react-i18next';
import { hasUnsent, hostOf, type Webhook } from '../../../domain/webhooks/webhook';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { useWebhooks } from './useWebhooks';

export function WebhooksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function badgeOf(webhook: Webhook) {
    if (!webhook.enabled) return <Badge label={t('webhooks.off')} />;
    return (
      hasUnsent(webhook, Date.now()) && <Badge tone="danger" label={t('webhooks.unsent.mark')} />
    );
  }

  return (
    <RemoteListScreen
      title={t('webhooks.title')}
      subtitle={t('webhooks.subtitle')}
      remote={useWebhooks()}
      empty={{ icon: WebhookIcon, ...t('webhooks.empty', { returnObjects: true }) }}
      addLabel={t('webhooks.add')}
      onAdd={() => navigation.navigate('WebhookForm', {})}
    >
      {webhooks => (
        <Card>
          {webhooks.map(webhook => (
            <ListRow
              key={webhook.id}
              icon={WebhookIcon}
              title={webhook.name}
              detail={hostOf(webhook.url)}
              badge={badgeOf(webhook)}
              onPress={() => navigation.navigate('Webhook', { webhookId: webhook.id })}
            />
          ))}
        </Card>
      )}
    </RemoteListScreen>
  );
}
