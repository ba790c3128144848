import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf } from '../refusal';
import { idSchema } from '../schemas';
import { webhookSchema } from './webhook';

export type WebhookRefusal = 'notPublicHttps' | 'tooMany' | 'webhookGone' | 'webhookOff';

export const refuseWebhook = refusalsOf<WebhookRefusal>('webhooks');

const call = callsOf('webhooks');
const oneWebhook = z.object({ webhookId: idSchema });

/** Creates the webhook with a signing key, or replaces the one with that id and keeps its key. */
export const saveWebhook = call('saveWebhook', webhookSchema).returning();

export const deleteWebhook = call('deleteWebhook', oneWebhook).returning();

export const readSigningKey = call('readSigningKey', oneWebhook).returning<{ key: string }>();

/** Gives each of the webhook's failed deliveries its tries afresh, under the same id. */
export const resendDeliveries = call('resendDeliveries', oneWebhook).returning();

/** Posts an example lead, once. */
export const testWebhook = call('testWebhook', oneWebhook).returning<{ isDelivered: boolean }>();
