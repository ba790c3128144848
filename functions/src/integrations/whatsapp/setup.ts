import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { refuseIntegration, type connectWhatsApp } from '../../../../domain/integrations/calls';
import type { Caller } from '../../core/handlers';
import { keyedHash } from '../../core/ids';
import { inTransaction } from '../../core/inTransaction';
import type { WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { newConnection, readConnected, storeConnection, type Account } from '../connections';
import { graphOf, metaIdSchema } from '../meta/graph';
import { ServiceFailure } from '../ServiceFailure';

type Credentials = z.output<typeof connectWhatsApp.input>;

const numberSchema = z.object({ id: metaIdSchema, display_phone_number: z.string() });

/** The workspace's WhatsApp number, or undefined if it has connected none. */
export async function readWhatsApp(data: WorkspaceData) {
  const connected = await readConnected(data, 'whatsapp');
  return connected?.secret.whatsApp && { ...connected, ...connected.secret.whatsApp };
}

export function hookOf({ settings }: Services, workspaceId: string) {
  return {
    url: `${settings.publicUrl}/whatsAppHook/${workspaceId}`,
    verifyToken: keyedHash(settings.signingKey, 'whatsAppHook', workspaceId).slice(0, 24),
  };
}

export async function connectNumber(
  services: Services,
  { data, member }: Caller,
  credentials: Credentials,
): Promise<void> {
  const account = await openAccount(services, credentials).catch(error => {
    const isMistyped =
      error instanceof ServiceFailure && ['revoked', 'refused'].includes(error.problem);
    throw isMistyped ? refuseIntegration('badCredentials') : error;
  });
  const connection = newConnection('whatsapp', account, member, services.clock());
  await inTransaction(data, transaction => storeConnection(transaction, data, connection, account));
}

/** Checks all four values with Meta, and starts the account's webhooks. */
async function openAccount(services: Services, credentials: Credentials): Promise<Account> {
  const { accessToken: token, appSecret, businessAccountId, phoneNumberId } = credentials;
  const graph = graphOf(services, token);
  // Meta refuses a wrong proof. Unchecked, a wrong secret would show only as replies that never come.
  const proof = { appsecret_proof: createHmac('sha256', appSecret).update(token).digest('hex') };
  const numbers = await graph.list(`${businessAccountId}/phone_numbers`, proof, numberSchema);
  const number = numbers.find(({ id }) => id === phoneNumberId);
  if (!number) throw refuseIntegration('unknownNumber');

  await graph.post(`${businessAccountId}/subscribed_apps`, {});
  const whatsApp = { businessAccountId, appSecret };
  return { id: number.id, name: number.display_phone_number, token, whatsApp };
}
