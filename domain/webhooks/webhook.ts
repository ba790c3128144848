import { z } from 'zod';
import { idSchema, textSchema } from '../schemas';

export const WEBHOOK_LIMITS = { webhooks: 20, name: 60, url: 2000 } as const;

/** HTTPS to a dotted name. That leaves out IP addresses, and addresses that hold a password. */
const NAMED_HTTPS_URL = /^https:\/\/((?:[\w-]+\.)+[a-z][a-z\d-]+)(?::(\d+))?(?:[/?]\S*)?$/i;
const PRIVATE_SUFFIX = /\.(localhost|local|internal|lan|home\.arpa)$/;
const HIGHEST_PORT = 65_535;

export function hostOf(url: string): string {
  return NAMED_HTTPS_URL.exec(url)?.[1]?.toLowerCase() ?? '';
}

/** Judges only the text. Where a name leads is checked by the sender, on every delivery. */
export function isPublicHttpsUrl(url: string): boolean {
  const [, host, port = '443'] = NAMED_HTTPS_URL.exec(url.toLowerCase()) ?? [];
  return host !== undefined && !PRIVATE_SUFFIX.test(host) && Number(port) <= HIGHEST_PORT;
}

export const webhookSchema = z.object({
  id: idSchema,
  name: textSchema(WEBHOOK_LIMITS.name),
  url: textSchema(WEBHOOK_LIMITS.url),
  /** Whether it hears of every new lead, as well as from the stage triggers that name it. */
  onNewLead: z.boolean(),
  enabled: z.boolean(),
});
export type WebhookSettings = z.infer<typeof webhookSchema>;

export interface Webhook extends WebhookSettings {
  /** When the newest delivery that failed, and has not been resent, will be erased. */
  unsentExpiresAt: number | null;
}

export function hasUnsent({ unsentExpiresAt }: Webhook, now: number): boolean {
  return unsentExpiresAt !== null && unsentExpiresAt > now;
}

export type WebhookEvent = 'lead.created' | 'lead.stage_changed' | 'webhook.test';

/** One event on its way to one webhook. Its id is the `webhook-id` of every try. */
export interface Delivery {
  id: string;
  webhookId: string;
  type: WebhookEvent;
  /** Null for a test. */
  leadId: string | null;
  leadName: string;
  /** The JSON to post. Null once it cannot be sent again. */
  body: string | null;
  status: 'pending' | 'delivered' | 'failed' | 'cancelled';
  tries: number;
  /** The last try's HTTP status, or null if no reply came. */
  replyStatus: number | null;
  nextTryAt: number | null;
  createdAt: number;
  expiresAt: number;
}
