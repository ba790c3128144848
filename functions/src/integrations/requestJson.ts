import type { z } from 'zod';
import { ServiceFailure } from './ServiceFailure';

const NO_CONTENT = 204;

/** Asks a service once. `failureOf` reads its error replies, whose body is undefined unless it is JSON. */
export async function requestJson<T>(
  url: string,
  { timeout, ...init }: RequestInit & { timeout: number },
  replySchema: z.ZodType<T>,
  failureOf: (status: number, body: unknown, headers: Headers) => ServiceFailure,
): Promise<T> {
  let response: Response;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeout) });
    if (response.status === NO_CONTENT) return replySchema.parse(undefined);
    if (response.ok) return replySchema.parse(await response.json());
  } catch (cause) {
    throw Object.assign(new ServiceFailure('unreachable'), { cause });
  }
  throw failureOf(response.status, await response.json().catch(() => undefined), response.headers);
}
