import { Refusal, type RefusalReason } from '../../domain/refusal';

export type Failure =
  | { kind: 'unreachable' }
  | { kind: 'signedOut' }
  | { kind: 'refused'; reason: RefusalReason }
  | { kind: 'crashed' };

/** Codes that mean "not now": the same request can succeed later. */
const UNREACHABLE = [
  'aborted',
  'already-exists',
  'cancelled',
  'deadline-exceeded',
  'failed-precondition',
  'internal',
  'network-request-failed',
  'resource-exhausted',
  'unavailable',
  'unknown',
];

const SIGNED_OUT = ['unauthenticated', 'user-token-expired', 'user-disabled'];

/** A Firebase error's code without its service, such as `permission-denied`. */
export function codeOf(error: unknown): string {
  const code = fieldOf(error, 'code');
  return typeof code === 'string' ? code.replace(/^\w+\//, '') : '';
}

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return { kind: 'refused', reason: error.reason };
  const details = fieldOf(error, 'details');
  const refusal = fieldOf(details, 'refusal');
  if (refusal) return { kind: 'refused', reason: refusal as RefusalReason };
  if (isHandlerCrash(error)) return { kind: 'crashed' };

  const code = codeOf(error);
  if (UNREACHABLE.includes(code)) return { kind: 'unreachable' };
  return SIGNED_OUT.includes(code) ? { kind: 'signedOut' } : { kind: 'crashed' };
}

/** Whether the server's own code ran, and threw. */
export function isHandlerCrash(error: unknown): boolean {
  return fieldOf(fieldOf(error, 'details'), 'crashed') === true;
}

/** If the server has shut out earlier sign-ins, the time from which it admits one, in seconds. Otherwise 0. */
export function minAuthTimeIn(error: unknown): number {
  return Number(fieldOf(fieldOf(error, 'details'), 'minAuthTime') ?? 0);
}

function fieldOf(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, name) : undefined;
}
