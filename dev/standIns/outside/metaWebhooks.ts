import { createHmac } from 'node:crypto';
import { urls } from '../../ports';
import type { Account } from './accounts';
import { DEV_APP } from './settings';

// Each of these gives the status that DealDori answered with.

export async function checkWhatsAppHook(account: Account, url: string, verifyToken: string) {
  if (!url.startsWith(`${urls.functions}/`)) throw new Error('That is not the address in the app.');
  const query = { 'hub.mode': 'subscribe', 'hub.verify_token': verifyToken, 'hub.challenge': '42' };
  const response = await fetch(`${url}?${new URLSearchParams(query)}`);
  if ((await response.text()) === query['hub.challenge']) account.whatsAppHook = url;
  return response.status;
}

export function tellOfWhatsApp(account: Account, news: object, field = 'messages') {
  const { whatsAppHook, meta } = account;
  if (!whatsAppHook) throw new Error('Set the WhatsApp webhook first.');
  const value = { metadata: { phone_number_id: meta.phoneNumberId }, ...news };
  return deliver(account, whatsAppHook, meta.appSecret, {
    object: 'whatsapp_business_account',
    entry: [{ id: meta.businessAccountId, changes: [{ field, value }] }],
  });
}

export function tellOfAdLeads(account: Account, leadIds: string[]) {
  const { pageId, formId } = account.meta;
  const changes = leadIds.map(id => ({
    field: 'leadgen',
    value: { leadgen_id: id, page_id: pageId, form_id: formId },
  }));
  const delivery = { object: 'page', entry: [{ id: pageId, changes }] };
  return deliver(account, `${urls.functions}/leadAdsHook`, DEV_APP.clientSecret, delivery);
}

function deliver(account: Account, url: string, appSecret: string, delivery: object) {
  const body = JSON.stringify(delivery);
  const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
  const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
  account.lastDelivery = { url, headers, body };
  return sendLastDelivery(account);
}

export async function sendLastDelivery({ lastDelivery }: Account) {
  if (!lastDelivery) throw new Error('No webhook has been sent yet.');
  const { url, ...request } = lastDelivery;
  return (await fetch(url, { ...request, method: 'POST' })).status;
}
