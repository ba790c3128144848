import { createHmac } from 'node:crypto';
import { json, Router, type Request, type RequestHandler } from 'express';
import { handlersFailingWith, holderOf, pageOf, stamp, type Account, type Reply } from './accounts';
import { FORM_QUESTIONS, TEMPLATES } from './metaSamples';
import { redeemCode } from './oauth';
import { DEV_APP } from './settings';

/** Meta may give fewer items than were asked for. Short lists do so here, so that they have a second page. */
const SHORT_PAGE = 2;

const failure = (code: number, status = 400): Reply => [
  status,
  { error: { code, type: 'OAuthException', message: `(#${code})` } },
];
const UNKNOWN_OBJECT = failure(100);

const handleAnyProof = handlersFailingWith({
  revoked: failure(190),
  rateLimited: failure(4, 429),
  down: failure(2, 500),
});

/** As an app with "Require app secret" on. Lead Ads use the deployment's app, and WhatsApp the account's own. */
function handle(answer: (account: Account, request: Request) => Reply) {
  return handleAnyProof((account, request) => {
    const token = String(request.get('authorization')).replace('Bearer ', '');
    const isProved = [DEV_APP.clientSecret, account.meta.appSecret].some(
      secret =>
        createHmac('sha256', secret).update(token).digest('hex') === request.query.appsecret_proof,
    );
    return isProved ? answer(account, request) : failure(100);
  });
}

function listOf(all: unknown[], { query }: Request, size = Number(query.limit ?? 25)): Reply {
  const { items: data, next } = pageOf(all, query.after, size);
  if (data.length === 0) return [200, { data }];
  const cursors = { before: '0', after: next ?? String(all.length) };
  return [200, { data, paging: { cursors, next: next && `?after=${next}` } }];
}

const exchangeToken: RequestHandler = ({ query }, response) => {
  const account = query.code ? redeemCode(query)?.account : holderOf(query.fb_exchange_token);
  const [status, body] = account ? [200, { access_token: account.newToken() }] : failure(100);
  response.status(status).json(body);
};

const listPages = handle((account, request) => {
  const pages = [
    { id: account.meta.pageId, name: 'Sahyadri Homes' },
    { id: account.meta.quietPageId, name: 'Sahyadri Plots' },
  ];
  // The second Page belongs to a Business Portfolio.
  if (!account.scope.includes('business_management')) pages.pop();
  const withTokens = pages.map(page => ({ ...page, access_token: account.newToken() }));
  return listOf(withTokens, request, 1);
});

const listForms = handle(({ meta }, request) => {
  const forms = [{ id: meta.formId, questions: FORM_QUESTIONS }];
  return listOf(request.params.id === meta.pageId ? forms : [], request);
});

const listLeads = handle(({ meta, adLeads, metaErrorCode }, request) => {
  if (metaErrorCode) return failure(metaErrorCode);
  if (request.params.id !== meta.formId) return UNKNOWN_OBJECT;
  const [{ value: seconds }] = JSON.parse(String(request.query.filtering));
  const later = adLeads.filter(lead => Date.parse(lead.created_time) > seconds * 1000);
  return listOf(later.reverse(), request);
});

const getFormOrLead = handle(({ meta, adLeads, metaErrorCode }, { params }) => {
  if (params.id === meta.formId) return [200, { id: meta.formId, questions: FORM_QUESTIONS }];
  if (metaErrorCode) return failure(metaErrorCode);
  const lead = adLeads.find(({ id }) => id === params.id);
  return lead ? [200, lead] : UNKNOWN_OBJECT;
});

const listNumbers = handle(({ meta, awaitedPin }, request) => {
  if (request.params.id !== meta.businessAccountId) return UNKNOWN_OBJECT;
  const number = {
    id: meta.phoneNumberId,
    display_phone_number: '+91 55555 00000',
    platform_type: awaitedPin ? 'NOT_APPLICABLE' : 'CLOUD_API',
  };
  return listOf([number], request);
});

const register = handle((account, { body }) => {
  if (body.messaging_product !== 'whatsapp') return failure(100);
  if (account.awaitedPin && body.pin !== account.awaitedPin) return failure(133005);
  account.awaitedPin = undefined;
  return [200, { success: true }];
});

const listTemplates = handle((_, request) => listOf(TEMPLATES, request, SHORT_PAGE));

const subscribe = handle(() => [200, { success: true }]);

const sendTemplate = handle((account, { params, body }) => {
  if (params.id !== account.meta.phoneNumberId) return UNKNOWN_OBJECT;
  if (account.awaitedPin) return failure(133010);
  if (account.metaErrorCode) return failure(account.metaErrorCode);
  const template = TEMPLATES.find(({ name }) => name === body.template.name);
  if (template?.status !== 'APPROVED') return failure(132001, 404);

  const components: { parameters: { text: string }[] }[] = body.template.components;
  const values = components.flatMap(({ parameters }) => parameters.map(({ text }) => text));
  const variables = JSON.stringify(template).match(/\{\{\w+\}\}/g) ?? [];
  if (values.length !== variables.length) return failure(132000);
  if (values.some(value => /^$|[\n\t]| {5}/.test(value))) return failure(131008);

  const id = `wamid.${stamp()}`;
  account.whatsAppSent.push({ ...body, id });
  // WhatsApp knows a Mexican mobile by a 1 that is no longer dialled.
  const contacts = [
    { input: body.to ?? body.recipient, wa_id: body.to?.slice(1).replace(/^52/, '521') },
  ];
  return [200, { messaging_product: 'whatsapp', contacts, messages: [{ id }] }];
});

/** The parts of the Graph API that Lead Ads and WhatsApp use. */
export const metaRouter = Router()
  .use(json())
  .get('/oauth/access_token', exchangeToken)
  .get('/me/accounts', listPages)
  .get('/:id/leadgen_forms', listForms)
  .get('/:id/leads', listLeads)
  .get('/:id/phone_numbers', listNumbers)
  .get('/:id/message_templates', listTemplates)
  .get('/:id', getFormOrLead)
  .post('/:id/subscribed_apps', subscribe)
  .post('/:id/register', register)
  .post('/:id/messages', sendTemplate);
