import type { Language } from '../../../domain/model/member';
import { isSameSecret, keyedHash } from '../core/ids';
import type { Services } from '../services';

/** The link names an address, not a lead, so it still works after the lead is erased. */
export function unsubscribeUrlFor(
  services: Services,
  workspaceId: string,
  email: string,
  language: Language,
): string {
  const encoded = Buffer.from(email).toString('base64url');
  const path = `${workspaceId}/${encoded}/${signatureOf(services, workspaceId, encoded)}`;
  return `${services.settings.publicUrl}/unsubscribe/${path}?lang=${language}`;
}

/** Whom a link's path names, or undefined if this server did not make it. */
export function readUnsubscribePath(services: Services, path: string) {
  const [workspaceId = '', encoded = '', signature = ''] = path.split('/').slice(-3);
  if (!isSameSecret(signature, signatureOf(services, workspaceId, encoded))) return undefined;
  return { workspaceId, email: Buffer.from(encoded, 'base64url').toString() };
}

function signatureOf({ settings }: Services, workspaceId: string, encodedEmail: string): string {
  return keyedHash(settings.signingKey, 'unsubscribe', workspaceId, encodedEmail);
}
