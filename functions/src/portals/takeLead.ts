import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { addressesOf } from '../../../domain/leadFields/addresses';
import { LEAD_LIMITS } from '../../../domain/leadFields/schema';
import type { InboundAddress, PostFault } from '../../../domain/portals/address';
import { readRequest, type Dialect } from '../../../domain/portals/dialects';
import { postedSchema } from '../../../domain/portals/postedLines';
import { MINUTE } from '../../../domain/time';
import { derivedId } from '../core/ids';
import { stored } from '../core/records';
import { hasStatus } from '../core/retry';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { admitPost } from '../intake/floodLimit';
import { bodyFault, readPostedEnquiry, type PostProblem } from '../intake/postedEnquiry';
import { receiveEnquiry } from '../intake/receiveEnquiries';
import type { Services } from '../services';
import { addressesIn } from './records';

interface LiveAddress {
  data: WorkspaceData;
  address: InboundAddress;
}

export type Outcome = { dialect?: Dialect } & (
  | { ok: true; leadId: string; unread: PostProblem[] }
  | { ok: false; error: PostFault; fields?: PostProblem[] }
);

/** Nobody is there to correct a field, so anyone who can be reached becomes a lead. */
export async function takeLead(
  services: Services,
  { data, address }: LiveAddress,
  request: Request,
): Promise<Outcome> {
  if (!(await admitPost(services, data, request.ip ?? ''))) return { ok: false, error: 'flood' };
  const fault = bodyFault(request);
  if (fault) return { ok: false, error: fault };

  const posted = { ...request.query, ...postedSchema.parse(request.body) };
  const { dialect, lines, repeatId } = readRequest(posted);
  const { fields, answers, problems } = readPostedEnquiry(lines, await readWorkspace(data), {
    // A portal's `source` is a word of its own, such as "app".
    alsoRead: address.kind === 'zapier' ? ['source', 'tags'] : ['tags'],
    fallbackSource: address.source,
    language: 'en',
    now: services.clock(),
  });
  const [reachedAt] = addressesOf(fields);
  if (!reachedAt) return { ok: false, error: 'badFields', fields: problems, dialect };

  const postId = request.get('idempotency-key') || repeatId || randomUUID();
  const leadId = await receiveEnquiry(services, data, {
    // With the person in it, an id that a sender uses twice cannot cost a lead.
    id: derivedId('inbound', address.id, postId, reachedAt),
    origin: 'webhook',
    fields: { ...fields, name: fields.name || reachedAt.slice(0, LEAD_LIMITS.name) },
    answers,
  });
  return { ok: true, leadId, unread: problems, dialect };
}

/** Shows an outcome on its address, at most once a minute, since a burst would queue on that one document. */
export async function noteOutcome({ data, address }: LiveAddress, outcome: Outcome, now: number) {
  const sameRefusalAt =
    !outcome.ok && outcome.error === address.lastRefusal && address.lastRefusalAt;
  const notedAt = outcome.ok ? address.lastLeadAt : sameRefusalAt;
  if (notedAt && now - notedAt < MINUTE) return;

  const changes = outcome.ok
    ? { lastLeadAt: now }
    : { lastRefusal: outcome.error, lastRefusalAt: now };
  try {
    await addressesIn(data).doc(address.id).update(stored<InboundAddress>(changes));
  } catch (error) {
    // An Admin may have deleted the address meanwhile.
    if (!hasStatus(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}
