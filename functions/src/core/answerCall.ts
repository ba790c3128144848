import { promisify } from 'node:util';
import compression from 'compression';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { Refusal, refuse } from '../../../domain/refusal';
import type { Services } from '../services';
import type { Handler } from './handlers';
import { isOutage } from './outage';

const envelopeSchema = z.object({ name: z.string(), input: z.unknown() });

/** Cloud Run compresses nothing by itself, and members pay for their data. */
const compressReply = promisify(compression());

/** Runs the named handler, and turns its failure into an error that the phone can tell apart. */
export async function answerCall(
  services: Services,
  handlers: Handler[],
  request: CallableRequest,
): Promise<unknown> {
  const { rawRequest } = request;
  if (rawRequest.res) await compressReply(rawRequest, rawRequest.res);
  const envelope = envelopeSchema.safeParse(request.data).data;
  try {
    const handler = handlers.find(each => each.name === envelope?.name);
    if (!handler) throw refuse('badInput');
    const result = await handler.run(
      services,
      { token: request.auth?.token, ip: rawRequest.ip },
      envelope?.input,
    );
    return result ?? null;
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    if (error instanceof Refusal) {
      throw new HttpsError('failed-precondition', error.message, { refusal: error.reason });
    }
    if (isOutage(error)) {
      logger.error(`The call ${envelope?.name} could not reach the database`, error);
      throw new HttpsError('unavailable', 'Try again later');
    }
    logger.error(`The call ${envelope?.name} crashed`, error);
    // Without the mark, the phone could not tell a crash from having no network.
    throw new HttpsError('internal', 'The server failed', { crashed: true });
  }
}
