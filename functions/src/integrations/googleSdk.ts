import { z } from 'zod';
import type { Outside } from './outside';
import { problemOfStatus, ServiceFailure } from './ServiceFailure';

// Each SDK is required where it is first used. Imported above, both would load in every function's cold start.

export function gmailClient({ urls, timeout }: Outside, accessToken: string) {
  const sdk: typeof import('@googleapis/gmail') = require('@googleapis/gmail');
  const auth = new sdk.auth.OAuth2({ credentials: { access_token: accessToken } });
  // The next sync carries on from the same place, so nothing is retried here.
  return sdk.gmail({ ...transport(urls.gmail, timeout), version: 'v1', auth, retry: false });
}

/** It backs off and repeats a write of values that is answered with 429 or 5xx. */
export function sheetsClient({ urls, timeout }: Outside, accessToken: string) {
  const sdk: typeof import('@googleapis/sheets') = require('@googleapis/sheets');
  const auth = new sdk.auth.OAuth2({ credentials: { access_token: accessToken } });
  return sdk.sheets({ ...transport(urls.sheets, timeout), version: 'v4', auth });
}

function transport(rootUrl: string, timeout: number) {
  return { rootUrl, timeout, fetchImplementation: fetch };
}

const sdkErrorSchema = z.object({
  config: z.object({}),
  response: z.object({ status: z.number(), data: z.unknown() }).optional(),
});
const reasonsSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** The reply to an SDK call. The SDK's error is left behind, since it holds the whole request. */
export async function replyTo<T>(request: Promise<{ data: T }>): Promise<T> {
  try {
    return (await request).data;
  } catch (error) {
    const failed = sdkErrorSchema.safeParse(error).data;
    if (!failed) throw error;
    if (!failed.response) throw new ServiceFailure('unreachable');
    throw googleFailureOf(failed.response.status, failed.response.data);
  }
}

export function googleFailureOf(status: number, body: unknown): ServiceFailure {
  const code = reasonsSchema.safeParse(body).data?.error.errors[0]?.reason;
  // Both come as 403. The first is an API that the deployment's project has not enabled.
  if (code === 'accessNotConfigured') return new ServiceFailure('badKeys', { status, code });
  const problem = code?.endsWith('LimitExceeded') ? 'rateLimited' : problemOfStatus(status);
  return new ServiceFailure(problem, { status, code });
}
