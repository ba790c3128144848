import { refuseWebhook } from '../../../domain/webhooks/calls';
import type { Delivery } from '../../../domain/webhooks/webhook';
import type { Caller } from '../core/handlers';
import { pagesOf, readOne } from '../core/records';
import type { Services } from '../services';
import { deliveriesIn, webhooksIn } from './collections';

const DELIVERIES_PER_COMMIT = 250;

/** Makes the failed deliveries due, so that the next run of `retryDeliveries` posts them. */
export async function resendFailed(
  { db, clock }: Services,
  { data }: Caller,
  { webhookId }: { webhookId: string },
): Promise<void> {
  const reference = webhooksIn(data).doc(webhookId);
  const webhook = await readOne(reference);
  if (!webhook) throw refuseWebhook('webhookGone');
  if (!webhook.enabled) throw refuseWebhook('webhookOff');

  const afresh: Partial<Delivery> = { status: 'pending', tries: 0, nextTryAt: clock() };
  const failed = deliveriesIn(data)
    .where('webhookId', '==', webhookId)
    .where('status', '==', 'failed');
  for await (const page of pagesOf(failed, DELIVERIES_PER_COMMIT)) {
    const batch = db.batch();
    for (const each of page) {
      if (each.data().body !== null) batch.set(each.ref, { ...each.data(), ...afresh });
    }
    await batch.commit();
  }
  await reference.update({ unsentExpiresAt: null });
}
