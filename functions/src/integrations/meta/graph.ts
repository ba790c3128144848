import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { Problem } from '../../../../domain/integrations/connection';
import type { Services } from '../../services';
import { requestJson } from '../requestJson';
import { problemOfStatus, ServiceFailure } from '../ServiceFailure';

/** Meta's samples give ids both as text and as numbers. */
export const metaIdSchema = z.union([z.string().regex(/^\d+$/), z.int().transform(String)]);

const PROBLEM_CODES: [Problem, number[]][] = [
  ['revoked', [0, 3, 10, 102, 190, 131005]],
  ['restricted', [368, 131031, 131042, 131048, 131064]],
  ['notRegistered', [131045, 133010]],
  ['nameUnapproved', [131037]],
  ['marketingOff', [131063]],
  ['maintenance', [131057]],
  ['rateLimited', [4, 17, 32, 613, 80001, 80004, 80005, 80007, 130429, 131056]],
  ['unreachable', [1, 2, 131000, 131016]],
];

const errorSchema = z.object({ error: z.object({ code: z.number() }) });
const pagingSchema = z.object({
  cursors: z.object({ after: z.string() }).optional(),
  next: z.string().optional(),
});

/** Meta answers most failures with 400, so only the code tells them apart. */
export function problemOfCode(code: number): Problem {
  const lacksPermission = code >= 200 && code <= 299;
  if (lacksPermission) return 'revoked';
  return PROBLEM_CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'refused';
}

function failureOf(status: number, body: unknown): ServiceFailure {
  const code = errorSchema.safeParse(body).data?.error.code;
  const problem = code === undefined ? problemOfStatus(status) : problemOfCode(code);
  return new ServiceFailure(problem, { status, code });
}

type Params = Record<string, string>;

/** A token, and the secret of the Meta app that it was issued to. */
interface Access {
  token: string;
  appSecret: string;
}

/** An app that has "Require app secret" on refuses any call without this. */
function proofOf({ token, appSecret }: Access): Params {
  return { appsecret_proof: createHmac('sha256', appSecret).update(token).digest('hex') };
}

/** Meta's Graph API, as the holder of a token. */
export function graphOf({ outside: { urls, timeout } }: Services, access?: Access) {
  const headers: Params = access ? { authorization: `Bearer ${access.token}` } : {};
  const proof = access ? proofOf(access) : {};
  const urlOf = (path: string, params: Params = {}) =>
    `${urls.metaGraph}/${path}?${new URLSearchParams({ ...params, ...proof })}`;

  function get<T>(path: string, params: Params, schema: z.ZodType<T>): Promise<T> {
    return requestJson(urlOf(path, params), { headers, timeout }, schema, failureOf);
  }

  function post(path: string, body: object): Promise<unknown> {
    const init = {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      timeout,
    };
    return requestJson(urlOf(path), init, z.unknown(), failureOf);
  }

  async function* pagesOf<T>(path: string, params: Params, itemSchema: z.ZodType<T>) {
    const schema = z.object({ data: z.array(itemSchema), paging: pagingSchema.optional() });
    let place: Params = {};
    for (;;) {
      const { data, paging } = await get(path, { limit: '100', ...params, ...place }, schema);
      yield data;
      if (!paging?.next || !paging.cursors) return;
      place = paging.cursors;
    }
  }

  async function list<T>(path: string, params: Params, itemSchema: z.ZodType<T>): Promise<T[]> {
    const items: T[] = [];
    for await (const page of pagesOf(path, params, itemSchema)) items.push(...page);
    return items;
  }

  return { get, post, pagesOf, list };
}
