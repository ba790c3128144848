import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Delivery } from '../../../domain/webhooks/webhook';
import { DELIVERIES_SHOWN, watchDeliveries } from '../../api/webhooks';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RemoteView } from '../../components/RemoteView';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useWatched } from '../../hooks/useRemote';

const TONES = {
  pending: 'warning',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'muted',
} as const;

const EVENT_WORDS = {
  'lead.created': 'webhooks.events.created',
  'lead.stage_changed': 'webhooks.events.stageChanged',
  'webhook.test': 'webhooks.events.test',
} as const;

export function DeliveryLog({ webhookId }: { webhookId: string }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const log = useWatched(useMemo(() => watchDeliveries(backend, webhookId), [backend, webhookId]));
  return (
    <Card title={t('webhooks.log.title')}>
      <RemoteView remote={log}>
        {deliveries =>
          deliveries.map(delivery => <DeliveryRow key={delivery.id} delivery={delivery} />)
        }
      </RemoteView>
      {log.data?.length === 0 && <Text color="muted">{t('webhooks.log.empty')}</Text>}
      {log.data?.length === DELIVERIES_SHOWN && (
        <Text color="muted">{t('webhooks.log.latest', { count: DELIVERIES_SHOWN })}</Text>
      )}
    </Card>
  );
}

function DeliveryRow({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, leadName, status, tries, replyStatus, nextTryAt, createdAt } = delivery;
  const trouble = [
    replyStatus === null ? t('webhooks.log.noReply') : t('webhooks.log.reply', { replyStatus }),
    t('webhooks.log.tries', { count: tries }),
    nextTryAt !== null && t('webhooks.log.nextTry', { when: format.dayAndTime(nextTryAt) }),
  ];

  return (
    <Column>
      <ListRow
        title={leadName}
        detail={`${t(EVENT_WORDS[type])} · ${format.dayAndTime(createdAt)}`}
        badge={<Badge tone={TONES[status]} label={t(`webhooks.statuses.${status}`)} />}
      />
      {status !== 'delivered' && tries > 0 && (
        <Text variant="caption" color={TONES[status]}>
          {trouble.filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}
