import { json, Router } from 'express';
import type { OutboundReply } from '../../functions/src/outbound/sender';

export interface ReceivedHook {
  url: string;
  headers: Record<string, string>;
  body: string;
}

/** Answers for every webhook address: with 200, or as its `status` and `retryAfter` query parameters say. */
export function createWebhookStandIn(log: (line: string) => void) {
  const received: ReceivedHook[] = [];
  const router = Router()
    .post('/', json(), (request, response) => {
      const hook: ReceivedHook = request.body;
      received.push(hook);
      log(`Webhook to ${hook.url}`);
      const { searchParams } = new URL(hook.url);
      const reply: OutboundReply = {
        status: Number(searchParams.get('status') ?? 200),
        retryAfter: searchParams.get('retryAfter') ?? undefined,
      };
      response.json(reply);
    })
    .get('/', (request, response) => {
      response.json(received.filter(hook => hook.url === request.query.url));
    });
  return { router, received };
}
