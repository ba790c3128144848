import type { Push, PushGateway } from '../../domain/alerts/PushGateway';
import type { OutboundSender } from '../../functions/src/outbound/sender';
import { urls } from '../ports';
import type { ReceivedMail } from './mail';
import type { ReceivedHook } from './webhooks';

// Function workers are separate processes, so they reach the one set of stand-ins over HTTP.

export async function askStandIns<T>(path: string, body?: unknown): Promise<T> {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${urls.standIns}${path}`, body === undefined ? undefined : post);
  if (!response.ok) throw new Error(`The stand-in at ${path} answered ${response.status}`);
  return (await response.json()) as T;
}

export const forwardedPush: Pick<PushGateway, 'send'> = {
  send: (memberId, title, body, data) => askStandIns('/pushes', { memberId, title, body, data }),
};

/** No webhook leaves this computer: a stand-in answers for every address. */
export const forwardedOutbound: OutboundSender = {
  post: (url, headers, body) => askStandIns('/webhooks', { url, headers, body }),
};

export function pushesTo(memberId: string): Promise<Push[]> {
  return askStandIns(`/pushes?${new URLSearchParams({ memberId })}`);
}

export function mailTo(to: string): Promise<ReceivedMail[]> {
  return askStandIns(`/mail?${new URLSearchParams({ to })}`);
}

export function webhooksTo(url: string): Promise<ReceivedHook[]> {
  return askStandIns(`/webhooks?${new URLSearchParams({ url })}`);
}
