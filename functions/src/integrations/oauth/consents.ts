import { createHash, randomBytes } from 'node:crypto';
import type { OAuthService } from '../../../../domain/integrations/connection';
import { idSchema } from '../../../../domain/schemas';
import { MINUTE } from '../../../../domain/time';
import type { Caller } from '../../core/handlers';
import { derivedId } from '../../core/ids';
import { inTransaction } from '../../core/inTransaction';
import { readOne, recordsIn } from '../../core/records';
import { workspaceData, type WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { readConnector } from '../access';
import { newConnection, storeConnection, type Account } from '../connections';
import { PROVIDERS } from './providers';
import { appOf } from './tokens';

const CONSENT_LASTS = 15 * MINUTE;

/** A connection that a member has begun in the app, and that is yet to be confirmed in the browser. */
export interface Consent {
  id: string;
  memberId: string;
  service: OAuthService;
  verifier: string;
  /** Set once a browser has come back. Only that browser knows the code, so only it can confirm. */
  redeemed: { codeHash: string; accounts: Account[] } | null;
  /** A TTL policy clears away one that was abandoned. */
  expiresAt: number;
}

const consentsIn = (data: WorkspaceData) => recordsIn<Consent>(data.workspace, 'secrets');
const idOf = (state: string) => `consent-${derivedId(state)}`;
const redirectUriOf = ({ settings }: Services) => `${settings.publicUrl}/oauth`;
const randomText = () => randomBytes(32).toString('base64url');

export async function startConsent(
  services: Services,
  { data, member }: Caller,
  { service }: { service: OAuthService },
): Promise<{ url: string }> {
  const { vendor, params } = PROVIDERS[service];
  const state = `${data.id}.${randomText()}`;
  const verifier = randomText();
  const query = new URLSearchParams({
    ...params,
    client_id: appOf(services, vendor).clientId,
    redirect_uri: redirectUriOf(services),
    response_type: 'code',
    state,
  });
  // Meta has PKCE only in testing.
  if (vendor !== 'meta') {
    query.set('code_challenge', createHash('sha256').update(verifier).digest('base64url'));
    query.set('code_challenge_method', 'S256');
  }

  const consent: Consent = {
    id: idOf(state),
    memberId: member.id,
    service,
    verifier,
    redeemed: null,
    expiresAt: services.clock() + CONSENT_LASTS,
  };
  await inTransaction(data, async transaction => {
    await readConnector(transaction, data, member.id, service);
    transaction.set(consentsIn(data).doc(consent.id), consent);
  });
  return { url: `${services.outside.urls[`${vendor}Consent`]}?${query}` };
}

/** Undefined if the state is unknown, used or too old. */
export async function findConsent({ db, clock }: Services, state: string) {
  const workspaceId = idSchema.safeParse(state.split('.')[0]).data;
  if (!workspaceId) return undefined;
  const data = workspaceData(db, workspaceId);
  const consent = await readOne(consentsIn(data).doc(idOf(state)));
  return consent && consent.expiresAt > clock() ? { data, consent } : undefined;
}

/** Holds the accounts' tokens aside. Nothing uses them until the person confirms. */
export async function redeemConsent(
  services: Services,
  data: WorkspaceData,
  consent: Consent,
  code: string,
): Promise<Consent> {
  const grant = { code, verifier: consent.verifier, redirectUri: redirectUriOf(services) };
  const accounts = await PROVIDERS[consent.service].accountsOf(services, grant);
  const redeemed = { codeHash: derivedId(code), accounts };
  await consentsIn(data).doc(consent.id).update({ redeemed });
  return { ...consent, redeemed };
}

/** Undefined for any browser but the one that redeemed the consent. */
export function accountsOffered({ redeemed }: Consent, code: string): Account[] | undefined {
  return redeemed?.codeHash === derivedId(code) ? redeemed.accounts : undefined;
}

export async function confirmConsent(
  services: Services,
  data: WorkspaceData,
  { id, memberId, service }: Consent,
  account: Account,
): Promise<void> {
  await PROVIDERS[service].prepare?.(services, account);
  await inTransaction(data, async transaction => {
    const member = await readConnector(transaction, data, memberId, service);
    const connection = newConnection(service, account, member, services.clock());
    await storeConnection(transaction, data, connection, account);
    transaction.delete(consentsIn(data).doc(id));
  });
}

export async function dropConsent(data: WorkspaceData, { id }: Consent): Promise<void> {
  await consentsIn(data).doc(id).delete();
}
