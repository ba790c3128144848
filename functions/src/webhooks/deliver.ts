import * as logger from 'firebase-functions/logger';
import { Webhook as Signer } from 'standardwebhooks';
import { MINUTE, SECOND } from '../../../domain/time';
import { hostOf, type Delivery, type Webhook } from '../../../domain/webhooks/webhook';
import { forEachDue } from '../core/forEachDue';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { OutboundReply } from '../outbound/sender';
import type { Services } from '../services';
import { deliveriesIn, signingKeyOf, webhooksIn } from './collections';
import { afterTry, ended } from './delivery';
import { giveUp } from './giveUp';

/** Longer than a run can live. After a crash the delivery goes again, under the same id. */
const CLAIM_LASTS = 10 * MINUTE;

export function retryDeliveries(services: Services, now: number): Promise<void> {
  const due = services.db
    .collectionGroup('deliveries')
    .where('nextTryAt', '<=', new Date(now))
    .orderBy('nextTryAt')
    .select('nextTryAt');
  return forEachDue(due, ({ id }, data) => tryDelivery(services, data, id, now));
}

/** Makes a delivery's next try, unless it is not due or another run has taken it. */
export async function tryDelivery(
  services: Services,
  data: WorkspaceData,
  deliveryId: string,
  now: number,
): Promise<void> {
  const reference = deliveriesIn(data).doc(deliveryId);
  const delivery = await inTransaction(data, async transaction => {
    const latest = (await transaction.get(reference)).data();
    if (!latest || latest.nextTryAt === null || latest.nextTryAt > now) return undefined;
    transaction.set(reference, { ...latest, nextTryAt: now + CLAIM_LASTS });
    return latest;
  });
  if (!delivery?.leadId) return;

  const [webhook, lead] = await Promise.all([
    readOne(webhooksIn(data).doc(delivery.webhookId)),
    readOne(data.leads.doc(delivery.leadId)),
  ]);
  if (!webhook?.enabled || lead?.deletedAt !== null) {
    await reference.set(ended(delivery, 'cancelled'));
    return;
  }

  const reply = await postSigned(services, data, webhook, delivery);
  const tried = afterTry(delivery, reply, Math.max(now, services.clock()));
  if (tried.status === 'failed') return giveUp(services, data, webhook, tried);
  await inTransaction(data, async transaction => {
    const isCancelled = (await transaction.get(reference)).data()?.status === 'cancelled';
    if (!isCancelled || tried.status === 'delivered') transaction.set(reference, tried);
  });
}

/** Posts as the Standard Webhooks specification says. Null if no reply comes. */
export async function postSigned(
  { outbound, clock }: Services,
  data: WorkspaceData,
  webhook: Webhook,
  { id, body }: Delivery,
): Promise<OutboundReply | null> {
  const secret = await readOne(signingKeyOf(data, webhook.id));
  if (!secret || body === null) throw new Error(`The delivery ${id} has no key or no body`);
  const sentAt = clock();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'DealDori',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt / SECOND)),
    'webhook-signature': new Signer(secret.key).sign(id, new Date(sentAt), body),
  };
  try {
    return await outbound.post(webhook.url, headers, body);
  } catch (error) {
    logger.warn(`The delivery ${id} got no reply from ${hostOf(webhook.url)}`, error);
    return null;
  }
}
