import { z } from 'zod';
import { refuseIntegration, type connectWhatsApp } from '../../../../domain/integrations/calls';
import type { Caller } from '../../core/handlers';
import { keyedHash } from '../../core/ids';
import { inTransaction } from '../../core/inTransaction';
import type { WorkspaceData } from '../../core/workspaceData';
import { releaseHeld } from '../../sequences/holds';
import type { Services } from '../../services';
import { newConnection, readConnected, storeConnection, type Account } from '../connections';
import { graphOf, metaIdSchema } from '../meta/graph';
import { ServiceFailure } from '../ServiceFailure';

type Credentials = z.output<typeof connectWhatsApp.input>;

const numberSchema = z.object({
  id: metaIdSchema,
  display_phone_number: z.string(),
  platform_type: z.string().optional(),
});

const WRONG_PIN = 133005;

/** The workspace's WhatsApp number, or undefined if it has connected none. */
export async function readWhatsApp(data: WorkspaceData) {
  const connected = await readConnected(data, 'whatsapp');
  if (!connected?.secret.whatsApp) return undefined;
  return { ...connected, ...connected.secret.whatsApp, token: connected.secret.token };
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
  await releaseHeld(data, 'whatsAppDown', services.clock());
}

/** Checks the credentials with Meta, registers the number if need be, and starts the account's webhooks. */
async function openAccount(services: Services, credentials: Credentials): Promise<Account> {
  const { accessToken: token, appSecret, businessAccountId, phoneNumberId, pin } = credentials;
  const graph = graphOf(services, { token, appSecret });
  const fields = Object.keys(numberSchema.shape).join();
  const numbers = await graph.list(`${businessAccountId}/phone_numbers`, { fields }, numberSchema);
  const number = numbers.find(({ id }) => id === phoneNumberId);
  if (!number) throw refuseIntegration('unknownNumber');

  if (pin) {
    await graph
      .post(`${number.id}/register`, { messaging_product: 'whatsapp', pin })
      .catch(error => {
        if (!(error instanceof ServiceFailure) || error.problem !== 'refused') throw error;
        throw refuseIntegration(error.code === WRONG_PIN ? 'wrongPin' : 'notRegistered');
      });
  } else if (number.platform_type !== 'CLOUD_API') {
    throw refuseIntegration('needsPin');
  }
  await graph.post(`${businessAccountId}/subscribed_apps`, {});
  const whatsApp = { businessAccountId, appSecret };
  return { id: number.id, name: number.display_phone_number, token, whatsApp };
}
