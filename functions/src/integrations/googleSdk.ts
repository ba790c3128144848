import { z } from 'zod';
import { REQUEST_TIMEOUT } from './requestJson';
import { problemOfStatus, ServiceFailure } from './ServiceFailure';

// Each SDK is required where it is first used. Imported above, both would load in every function's cold start.

export function gmailClient(rootUrl: string, accessToken: string) {
  const sdk: typeof import('@googleapis/gmail') = require('@googleapis/gmail');
  const auth = new sdk.auth.OAuth2({ credentials: { access_token: accessToken } });
  // The next sync carries on from the same place, so nothing is retried here.
  return sdk.gmail({ ...transport(rootUrl), version: 'v1', auth, retry: false });
}

/** It backs off and repeats a write of values that is answered with 429 or 5xx. */
export function sheetsClient(rootUrl: string, accessToken: string) {
  const sdk: typeof import('@googleapis/sheets') = require('@googleapis/sheets');
  const auth = new sdk.auth.OAuth2({ credentials: { access_token: accessToken } });
  return sdk.sheets({ ...transport(rootUrl), version: 'v4', auth });
}

function transport(rootUrl: string) {
  return { rootUrl, timeout: REQUEST_TIMEOUT, fetchImplementation: fetch };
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
    const { status, data } = failed.response;
    const code = reasonsSchema.safeParse(data).data?.error.errors[0]?.reason;
    // Gmail reports some of its rate limits as 403.
    const problem = code?.endsWith('LimitExceeded') ? 'rateLimited' : problemOfStatus(status);
    throw new ServiceFailure(problem, { status, code });
  }
}
