import { useNavigation } from '@react-navigation/native';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useTranslation } from 'react-i18next';
import { hostOf } from '../../../domain/webhooks/webhook';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { useWebhooks } from './useWebhooks';

export function WebhooksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          {webhooks.map(({ id, name, url, enabled }) => (
            <ListRow
              key={id}
              icon={WebhookIcon}
              title={name}
              detail={hostOf(url)}
              badge={!enabled && <Badge label={t('webhooks.off')} />}
              onPress={() => navigation.navigate('Webhook', { webhookId: id })}
            />
          ))}
        </Card>
      )}
    </RemoteListScreen>
  );
}
