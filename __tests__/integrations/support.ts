import { uniqueEmail } from '../../dev/sample/people';
import { happen, readAccount } from '../../dev/standIns/outside/client';
import {
  beginConsent,
  connectWhatsApp,
  readIntegrations,
  syncNow,
} from '../../domain/integrations/calls';
import { readAll } from '../../functions/src/core/records';
import { secretsIn } from '../../functions/src/integrations/connections';
import { callAs } from '../support/server';

export const postForm = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

export const overviewOf = (member, overrides) => callAs(member, readIntegrations, {}, overrides);

export async function connectionOf(member, service) {
  return (await overviewOf(member)).connections.find(each => each.service === service);
}

export const secretsOf = ({ data }) => readAll(secretsIn(data));
export const leadsOf = ({ data }) => readAll(data.leads);

export async function messagesOf({ activitiesOf }, lead) {
  return (await activitiesOf(lead.id)).filter(({ event }) => event.startsWith('message'));
}

/** Answers a service's consent page, and gives the page of ours that the browser lands on. */
export async function consentAt(url, account, answers = {}) {
  const scope = new URL(url).searchParams.get('scope');
  const landing = await postForm(url, { account, scope, answer: 'allow', ...answers });
  const text = await landing.text();
  const accountIds = [...text.matchAll(/name="accountId" value="(.+?)"/g)].map(match => match[1]);
  const confirm = (accountId = accountIds[0]) => postForm(landing.url, { accountId });
  return { url: landing.url, text, accountIds, confirm };
}

export async function consent(member, service, account = uniqueEmail(), answers = {}) {
  const { url } = await callAs(member, beginConsent, { service });
  return consentAt(url, account, answers);
}

/** The means to act on an account at the service, and on its connection. */
function handleOn(member, service, account) {
  const status = () => connectionOf(member, service);
  return {
    account,
    status,
    happen: (what, input) => happen(account, what, input),
    read: () => readAccount(account),
    sync: async overrides =>
      callAs(member, syncNow, { connectionId: (await status()).id }, overrides),
  };
}

export async function connect(member, service, account = uniqueEmail()) {
  await (await consent(member, service, account)).confirm();
  return handleOn(member, service, account);
}

export async function whatsAppCredentials(account = uniqueEmail()) {
  const { meta, accessToken } = await readAccount(account);
  return { ...meta, accessToken };
}

export async function connectNumber(admin, account = uniqueEmail()) {
  await callAs(admin, connectWhatsApp, await whatsAppCredentials(account));
  await happen(account, 'whatsAppHook', (await overviewOf(admin)).whatsAppHook);
  return handleOn(admin, 'whatsapp', account);
}

export function templateStep(values = ['{firstName}', '{city|your city}'], name = 'welcome') {
  const variables = values.map((value, index) => ({ part: 'body', name: `${index + 1}`, value }));
  const template = { name, language: 'en', header: '', body: 'Hi {{1}} of {{2}}.', variables };
  return { id: 'first', channel: 'whatsapp', delayDays: 0, body: '', template };
}
