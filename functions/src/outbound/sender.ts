import { request } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { SECOND } from '../../../domain/time';

const TIMEOUT = 15 * SECOND;

export interface OutboundReply {
  status: number;
  retryAfter?: string;
}

/** Posts to an address that a member typed. Rejects if no reply comes. */
export interface OutboundSender {
  post(url: string, headers: Record<string, string>, body: string): Promise<OutboundReply>;
}

/**
 * Reaches only public HTTPS addresses, checked after DNS, and follows no
 * redirect. It cannot use fetch, which ignores the agent that does the checking.
 */
export function createOutboundSender(
  agent = new RequestFilteringHttpsAgent(),
  timeout = TIMEOUT,
): OutboundSender {
  return {
    post: (url, headers, body) =>
      new Promise((resolve, reject) => {
        const options = {
          method: 'POST',
          headers,
          agent,
          signal: AbortSignal.timeout(timeout),
        };
        request(url, options, response => {
          resolve({
            status: response.statusCode ?? 0,
            retryAfter: response.headers['retry-after'],
          });
          response.destroy();
        })
          .on('error', reject)
          .end(body);
      }),
  };
}
