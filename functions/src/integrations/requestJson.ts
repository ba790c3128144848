import type { z } from 'zod';
import { SECOND } from '../../../domain/time';
import { ServiceFailure } from './ServiceFailure';

export const REQUEST_TIMEOUT = 20 * SECOND;

/** Asks a service once. `failureOf` reads its error replies, whose body is undefined unless it is JSON. */
export async function requestJson<T>(
  url: string,
  init: RequestInit,
  replySchema: z.ZodType<T>,
  failureOf: (status: number, body: unknown, headers: Headers) => ServiceFailure,
): Promise<T> {
  let response: Response;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT) });
    if (response.ok) return replySchema.parse(await response.json());
  } catch (cause) {
    throw Object.assign(new ServiceFailure('unreachable'), { cause });
  }
  throw failureOf(response.status, await response.json().catch(() => undefined), response.headers);
}
