import type { Language } from '../../../domain/model/member';
import { DAY } from '../../../domain/time';
import { isSameSecret, keyedHash } from '../core/ids';
import type { Services } from '../services';

export const RESUBSCRIBE_DAYS = 7;

/** A link's route. It is signed too, so a link of one kind cannot be made into the other. */
export type LinkKind = 'unsubscribe' | 'resubscribe';

const encode = (email: string) => Buffer.from(email).toString('base64url');
const decode = (encoded: string) => Buffer.from(encoded, 'base64url').toString();

/** The link names an address, not a lead, so it still works after the lead is erased. */
export function unsubscribeUrlFor(
  services: Services,
  workspaceId: string,
  email: string,
  language: Language,
): string {
  return signedUrl(services, 'unsubscribe', [workspaceId, encode(email)], language);
}

export function resubscribeUrlFor(
  services: Services,
  workspaceId: string,
  email: string,
  language: Language,
): string {
  const parts = [workspaceId, encode(email), String(services.clock())];
  return signedUrl(services, 'resubscribe', parts, language);
}

/** Whom a link's path names, or undefined if this server did not make it or it has expired. */
export function readLinkPath(services: Services, kind: LinkKind, path: string) {
  const [, ...parts] = path.split('/');
  const signature = parts.pop() ?? '';
  if (!isSameSecret(signature, signatureOf(services, kind, parts))) return undefined;

  const [workspaceId = '', encoded = '', time = '0'] = parts;
  const madeAt = Number(time);
  const hasExpired = kind === 'resubscribe' && services.clock() - madeAt > RESUBSCRIBE_DAYS * DAY;
  return hasExpired ? undefined : { workspaceId, email: decode(encoded), madeAt };
}

function signedUrl(services: Services, kind: LinkKind, parts: string[], language: Language) {
  const path = [kind, ...parts, signatureOf(services, kind, parts)].join('/');
  return `${services.settings.publicUrl}/${path}?lang=${language}`;
}

function signatureOf({ settings }: Services, kind: LinkKind, parts: string[]): string {
  return keyedHash(settings.signingKey, kind, ...parts);
}
