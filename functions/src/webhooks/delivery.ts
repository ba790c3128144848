import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';
import { webhookPayload, type StageEntry } from '../../../domain/webhooks/payload';
import type { Delivery, WebhookEvent } from '../../../domain/webhooks/webhook';
import type { OutboundReply } from '../outbound/sender';

const KEPT_FOR = 30 * DAY;

/** The wait after each failed try: ten tries in about three days. */
const BACKOFF = [
  ...[1, 5, 30].map(minutes => minutes * MINUTE),
  ...[2, 5, 10, 14, 20, 24].map(hours => hours * HOUR),
];
const LONGEST_RETRY_AFTER = 3 * DAY;

/** The receiver's way of saying that it wants no more. */
export const GONE = 410;

export function newDelivery(
  { id, webhookId, type }: { id: string; webhookId: string; type: WebhookEvent },
  entry: StageEntry,
  now: number,
): Delivery {
  return {
    id,
    webhookId,
    type,
    leadId: type === 'webhook.test' ? null : entry.lead.id,
    leadName: entry.lead.name,
    body: JSON.stringify(webhookPayload(type, entry)),
    status: 'pending',
    tries: 0,
    replyStatus: null,
    nextTryAt: now,
    createdAt: now,
    expiresAt: now + KEPT_FOR,
  };
}

/** The delivery after one more try. `reply` is null if none came. */
export function afterTry(before: Delivery, reply: OutboundReply | null, now: number): Delivery {
  const tried = { ...before, tries: before.tries + 1, replyStatus: reply?.status ?? null };
  if (reply && reply.status >= 200 && reply.status < 300) return ended(tried, 'delivered');

  const backoff = BACKOFF[before.tries];
  if (!backoff || reply?.status === GONE || before.type === 'webhook.test') {
    return ended(tried, 'failed');
  }
  const asked = Math.min(askedWait(reply?.retryAfter ?? '', now), LONGEST_RETRY_AFTER);
  return { ...tried, nextTryAt: now + Math.max(backoff, asked) };
}

/** Only one that can be resent goes on holding the lead's details. */
export function ended(delivery: Delivery, status: Delivery['status']): Delivery {
  const canBeResent = status === 'failed' && delivery.type !== 'webhook.test';
  return { ...delivery, status, body: canBeResent ? delivery.body : null, nextTryAt: null };
}

/** Retry-After is a number of seconds, or a date. */
function askedWait(retryAfter: string, now: number): number {
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND;
  const until = Date.parse(retryAfter);
  return Number.isNaN(until) ? 0 : until - now;
}
