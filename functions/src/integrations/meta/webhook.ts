import { createHmac } from 'node:crypto';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { isSameSecret } from '../../core/ids';

const deliverySchema = z.object({
  entry: z.array(
    z.object({ changes: z.array(z.object({ field: z.string(), value: z.unknown() })).default([]) }),
  ),
});

/** Answers the GET by which Meta checks a webhook's address. */
export function answerChallenge({ query }: Request, response: Response, verifyToken: string): void {
  const isOurs =
    verifyToken !== '' &&
    query['hub.mode'] === 'subscribe' &&
    isSameSecret(String(query['hub.verify_token']), verifyToken);
  if (isOurs) response.type('text').send(String(query['hub.challenge']));
  else response.sendStatus(403);
}

export function isSignedWith(request: Request, appSecret: string): boolean {
  // A request with no body has no `rawBody`.
  const digest = createHmac('sha256', appSecret)
    .update(request.rawBody ?? '')
    .digest('hex');
  return isSameSecret(request.get('x-hub-signature-256') ?? '', `sha256=${digest}`);
}

/** A delivery's changes to these fields. One that cannot be read is logged, since sending it again would not help. */
export function changesIn<T>(request: Request, fields: string[], schema: z.ZodType<T>): T[] {
  const entries = deliverySchema.safeParse(request.body).data?.entry ?? [];
  return entries
    .flatMap(entry => entry.changes)
    .filter(({ field }) => fields.includes(field))
    .flatMap(({ field, value }) => {
      const read = schema.safeParse(value);
      if (!read.success) logger.error(`Meta sent an unreadable ${field}`, read.error.message);
      return read.success ? [read.data] : [];
    });
}
