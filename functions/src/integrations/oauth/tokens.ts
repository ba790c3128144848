import { z } from 'zod';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import type { Vendor, VendorApp } from '../outside';
import { requestJson } from '../requestJson';
import { problemOfStatus, ServiceFailure } from '../ServiceFailure';
import { changeSecret } from '../status';

/** These two have the same token endpoint. Meta's differs. */
export type RefreshingVendor = Exclude<Vendor, 'meta'>;

/** What the browser brought back from a consent page, and what it takes to redeem it. */
export interface Grant {
  code: string;
  redirectUri: string;
  verifier: string;
}

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const errorSchema = z.object({ error: z.string() });

export function appOf({ outside }: Services, vendor: Vendor): VendorApp {
  const app = outside.apps[vendor];
  if (!app) throw new ServiceFailure('noKeys');
  return app;
}

export async function redeem(
  services: Services,
  vendor: RefreshingVendor,
  grant: Grant,
  neededScope: string,
) {
  const tokens = await requestTokens(services, vendor, {
    grant_type: 'authorization_code',
    code: grant.code,
    redirect_uri: grant.redirectUri,
    code_verifier: grant.verifier,
  });
  // A consent page lets people untick a scope. A reply that names none has granted all.
  const isGranted = (tokens.scope ?? neededScope).toLowerCase().includes(neededScope.toLowerCase());
  if (!tokens.refresh_token || !isGranted) throw new ServiceFailure('refused');
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

/** Microsoft replaces the refresh token each time, so a new one is saved. */
export async function freshAccessToken(
  services: Services,
  vendor: RefreshingVendor,
  connected: Connected,
): Promise<string> {
  const tokens = await requestTokens(services, vendor, {
    grant_type: 'refresh_token',
    refresh_token: connected.secret.token,
  });
  if (tokens.refresh_token) await changeSecret(connected, { token: tokens.refresh_token });
  return tokens.access_token;
}

function requestTokens(
  services: Services,
  vendor: RefreshingVendor,
  fields: Record<string, string>,
) {
  const { clientId, clientSecret } = appOf(services, vendor);
  const body = new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret });
  const { urls, timeout } = services.outside;
  return requestJson(
    urls[`${vendor}Token`],
    { method: 'POST', body, timeout },
    tokensSchema,
    failureOf,
  );
}

function failureOf(status: number, body: unknown): ServiceFailure {
  const code = errorSchema.safeParse(body).data?.error;
  if (code === 'invalid_grant' || code === 'interaction_required') {
    return new ServiceFailure('revoked', { status, code });
  }
  // These fault the deployment's keys, as when a client secret has expired.
  const isClient = status === 401 || code === 'invalid_client' || code === 'unauthorized_client';
  return new ServiceFailure(isClient ? 'badKeys' : problemOfStatus(status), { status, code });
}
