import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { MOST_POSTED_FIELDS } from '../../../domain/portals/postedLines';
import { SECOND } from '../../../domain/time';
import type { Route } from '../core/feature';
import { FLOOD_WINDOW } from '../intake/floodLimit';
import { findByKey } from './addresses';
import { noteOutcome, takeLead, type Outcome } from './takeLead';

const FAULTS = {
  badFields: [400, 'A lead needs a phone or an email. See `fields`.'],
  badKey: [401, 'The key is missing, wrong or revoked.'],
  wrongMethod: [405, 'Send a POST, or a GET with the lead in its query string.'],
  tooLarge: [
    413,
    `The body is over 64 KB or ${MOST_POSTED_FIELDS} fields, or is nested too deeply.`,
  ],
  wrongType: [415, 'Send JSON or form encoding.'],
  flood: [429, 'Too many leads were sent. Try again in ten minutes.'],
} as const;

/** `/inbound` with a bearer key, or `/inbound/<key>` for a portal that can set no header. */
export const serveInbound: Route = async (services, request, response) => {
  response.set({ Allow: 'GET, POST', 'Cache-Control': 'no-store' });
  // A chat app opens an address that is forwarded in it, and that is no refused lead.
  const hasQuery = request.method === 'GET' && Object.keys(request.query).length > 0;
  if (request.method !== 'POST' && !hasQuery) return refuse(response, { error: 'wrongMethod' });
  const live = await findByKey(services, keyIn(request));
  if (!live) return refuse(response, { error: 'badKey' });

  const outcome = await takeLead(services, live, request);
  await noteOutcome(live, outcome, services.clock());
  return answer(response, outcome);
};

function keyIn(request: Request): string {
  const [, inPath] = request.path.split('/');
  return inPath || (request.get('authorization') ?? '').replace(/^Bearer +/i, '');
}

function answer(response: Response, { dialect, ...outcome }: Outcome): void {
  // IndiaMART sends a refused lead again and again, and then switches its push off.
  if (dialect === 'indiaMart') response.json(outcome);
  else if (!outcome.ok) refuse(response, outcome);
  else if (dialect === 'justDial') response.type('text').send('RECEIVED');
  else response.json(dialect === 'googleAds' ? {} : outcome);
}

function refuse(response: Response, refusal: { error: keyof typeof FAULTS }): void {
  const [status, message] = FAULTS[refusal.error];
  if (refusal.error === 'flood') response.set('Retry-After', String(FLOOD_WINDOW / SECOND));
  response.status(status).json({ ok: false, ...refusal, message });
}
