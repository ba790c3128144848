import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Delivery, Webhook } from '../../domain/webhooks/webhook';
import { recordsIn, watchAll, type Backend } from './records';

export const DELIVERIES_SHOWN = 50;

export function watchWebhooks(backend: Backend) {
  return watchAll(query(recordsIn<Webhook>(backend, 'webhooks'), orderBy('name')));
}

/** A webhook's latest deliveries, newest first. */
export function watchDeliveries(backend: Backend, webhookId: string) {
  return watchAll(
    query(
      recordsIn<Delivery>(backend, 'deliveries'),
      where('webhookId', '==', webhookId),
      orderBy('createdAt', 'desc'),
      limit(DELIVERIES_SHOWN),
    ),
  );
}
