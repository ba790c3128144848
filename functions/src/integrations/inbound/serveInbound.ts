import { randomUUID } from 'node:crypto';
import type { Request } from 'firebase-functions/https';
import { fieldsInUse } from '../../../../domain/model/workspace';
import { SECOND } from '../../../../domain/time';
import type { Route } from '../../core/feature';
import { derivedId } from '../../core/ids';
import { readWorkspace } from '../../core/workspaceData';
import { admitPost, FLOOD_WINDOW } from '../../intake/floodLimit';
import { bodyFault, readPostedEnquiry, type PostedEnquiry } from '../../intake/postedEnquiry';
import { receiveEnquiry } from '../../intake/receiveEnquiries';
import type { Services } from '../../services';
import { recordSuccess } from '../status';
import { findByKey } from './keys';

const READ_FIELDS = [
  'name',
  'phone',
  'email',
  'source',
  'city',
  'area',
  'dealValue',
  'tags',
  'message',
  'idempotencyKey',
];

const FAULTS = {
  badFields: [400, 'A lead needs a name, and a phone or an email. See `fields`.'],
  badKey: [401, 'The key is missing, wrong or revoked.'],
  wrongMethod: [405, 'Send a POST.'],
  tooLarge: [413, 'The body is over 64 KB.'],
  wrongType: [415, 'Send JSON or form encoding.'],
  flood: [429, 'Too many leads were sent. Try again in ten minutes.'],
} as const;

type Answer =
  | { ok: true; leadId: string; unread: PostedEnquiry['problems'] }
  | { ok: false; error: keyof typeof FAULTS; fields?: PostedEnquiry['problems'] };

/** `/inbound` with a bearer key, or `/inbound/<key>` for a portal that can set no header. */
export const serveInbound: Route = async (services, request, response) => {
  const answer = await takeLead(services, request);
  if (answer.ok) {
    response.json(answer);
    return;
  }
  const [status, message] = FAULTS[answer.error];
  if (answer.error === 'flood') response.set('Retry-After', String(FLOOD_WINDOW / SECOND));
  response.set('Allow', 'POST');
  response.status(status).json({ ...answer, message });
};

async function takeLead(services: Services, request: Request): Promise<Answer> {
  const fault = request.method === 'POST' ? bodyFault(request) : 'wrongMethod';
  if (fault) return { ok: false, error: fault };
  const found = await findByKey(services, keyIn(request));
  if (!found) return { ok: false, error: 'badKey' };
  const { data } = found;
  if (!(await admitPost(services, data, request.ip ?? ''))) return { ok: false, error: 'flood' };

  const workspace = await readWorkspace(data);
  const posted = readPostedEnquiry(request.body, workspace, {
    names: [...READ_FIELDS, ...fieldsInUse(workspace).map(field => `custom.${field.id}`)],
    fallbackSource: 'Webhook',
    language: 'en',
  });
  const { texts, fields, answers, problems } = posted;
  if (!isWorthHaving(posted)) return { ok: false, error: 'badFields', fields: problems };

  const unread = problems.map(({ field }) => ({ label: field, value: texts[field] ?? '' }));
  const idempotencyKey = request.get('idempotency-key') || texts.idempotencyKey || randomUUID();
  const leadId = await receiveEnquiry(services, data, {
    id: derivedId('inbound', idempotencyKey),
    origin: 'webhook',
    fields,
    answers: [...answers, ...unread.filter(({ value }) => value !== '')],
  });
  await recordSuccess(services, found);
  return { ok: true, leadId, unread: problems };
}

function keyIn(request: Request): string {
  const [, inPath] = request.path.split('/');
  return inPath || (request.get('authorization') ?? '').replace(/^Bearer +/i, '');
}

/** Nobody is there to correct a field, so a lead that can be reached is taken, with what was unreadable in its note. */
function isWorthHaving({ fields, problems }: PostedEnquiry): boolean {
  const canBeReached = fields.phone !== null || fields.email !== null;
  const isMessageWhole = problems.every(({ field }) => field !== 'message');
  return fields.name !== '' && canBeReached && isMessageWhole;
}
