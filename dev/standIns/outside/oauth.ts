import { createHash, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { html } from '../../../functions/src/core/page';
import { urls } from '../../ports';
import { accountNamed, holderOf } from './accounts';
import { plainPage } from './plainPage';
import { DEMO_ACCOUNT, DEV_APP } from './settings';

const REDIRECT_URI = `${urls.functions}/oauth`;

const requestSchema = z.object({
  client_id: z.literal(DEV_APP.clientId),
  redirect_uri: z.literal(REDIRECT_URI),
  response_type: z.literal('code'),
  state: z.string(),
  scope: z.string(),
  code_challenge: z.string().optional(),
});

const grants = new Map<string, { account: string; scope: string; challenge?: string }>();

/** A code works once, for the right client, and with the verifier that its challenge was made from. */
export function redeemCode(fields: Record<string, unknown>) {
  const grant = grants.get(String(fields.code));
  grants.delete(String(fields.code));
  const challenge = createHash('sha256').update(String(fields.code_verifier)).digest('base64url');
  const isProved =
    fields.client_secret === DEV_APP.clientSecret &&
    fields.redirect_uri === REDIRECT_URI &&
    (grant?.challenge ?? challenge) === challenge;
  return grant && isProved ? { ...grant, account: accountNamed(grant.account) } : undefined;
}

/** The consent page of all three vendors, and the token endpoint of Google and Microsoft. */
export const oauthRouter = Router()
  .use(urlencoded())
  .get('/:vendor/consent', (request, response) => {
    const { scope } = requestSchema.parse(request.query);
    const form = html`<form method="post">
      <label>Account <input name="account" value="${DEMO_ACCOUNT}" /></label>
      <label><input type="checkbox" name="scope" value="${scope}" checked /> ${scope}</label>
      <button name="answer" value="allow">Allow</button>
      <button name="answer" value="deny">Deny</button>
    </form>`;
    response.send(plainPage(`Stand-in for ${request.params.vendor}`, form));
  })
  .post('/:vendor/consent', (request, response) => {
    const { state, code_challenge: challenge } = requestSchema.parse(request.query);
    const { account, scope = '', answer } = request.body;
    const reply = new URLSearchParams({ state });
    if (answer === 'allow') {
      const code = randomUUID();
      grants.set(code, { account, scope, challenge });
      accountNamed(account).scope = scope;
      reply.set('code', code);
    } else {
      reply.set('error', 'access_denied');
    }
    response.redirect(303, `${REDIRECT_URI}?${reply}`);
  })
  .post('/:vendor/token', ({ body, params }, response) => {
    if (body.client_secret !== DEV_APP.clientSecret)
      return response.status(401).json({ error: 'invalid_client' });
    const isRefresh = body.grant_type === 'refresh_token';
    const grant = isRefresh ? undefined : redeemCode(body);
    const account = isRefresh ? holderOf(body.refresh_token) : grant?.account;
    if (!account) return response.status(400).json({ error: 'invalid_grant' });
    const getsRefreshToken = !isRefresh || params.vendor === 'Microsoft';
    return response.json({
      access_token: account.newToken(),
      expires_in: 3599,
      scope: grant?.scope,
      refresh_token: getsRefreshToken ? account.newToken() : undefined,
    });
  });
