import { randomBytes } from 'node:crypto';
import { refuseWebhook } from '../../../domain/webhooks/calls';
import {
  isPublicHttpsUrl,
  WEBHOOK_LIMITS,
  type WebhookSettings,
} from '../../../domain/webhooks/webhook';
import type { Caller } from '../core/handlers';
import { hasRoomFor } from '../core/hasRoomFor';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import type { Services } from '../services';
import { signingKeyOf, webhooksIn } from './collections';

const KEY_BYTES = 32;

export async function writeWebhook(_: Services, { data }: Caller, webhook: WebhookSettings) {
  if (!isPublicHttpsUrl(webhook.url)) throw refuseWebhook('notPublicHttps');
  const max = WEBHOOK_LIMITS.webhooks;
  if (!(await hasRoomFor(webhooksIn(data), webhook.id, max))) {
    throw refuseWebhook('tooMany', { max });
  }

  const secret = signingKeyOf(data, webhook.id);
  await inTransaction(data, async transaction => {
    const reference = webhooksIn(data).doc(webhook.id);
    const unsentExpiresAt = (await transaction.get(reference)).data()?.unsentExpiresAt ?? null;
    if (!(await transaction.get(secret)).exists) {
      const key = `whsec_${randomBytes(KEY_BYTES).toString('base64')}`;
      transaction.create(secret, { id: secret.id, key });
    }
    transaction.set(reference, { ...webhook, unsentExpiresAt });
  });
}

export async function removeWebhook(
  { db }: Services,
  { data }: Caller,
  { webhookId }: { webhookId: string },
) {
  await db
    .batch()
    .delete(webhooksIn(data).doc(webhookId))
    .delete(signingKeyOf(data, webhookId))
    .commit();
}

export async function showSigningKey(
  _: Services,
  { data }: Caller,
  { webhookId }: { webhookId: string },
) {
  const secret = await readOne(signingKeyOf(data, webhookId));
  if (!secret) throw refuseWebhook('webhookGone');
  return { key: secret.key };
}
