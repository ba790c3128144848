import * as logger from 'firebase-functions/logger';
import { submitOp, type OpResult } from '../../../domain/ops/calls';
import { withLastWord } from '../../../domain/ops/lastWord';
import type { Op } from '../../../domain/ops/op';
import { Refusal } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time';
import { checked, type Caller } from '../core/handlers';
import type { Services } from '../services';
import { receiveOp } from './receiveOp';

/** Well inside the time that a phone waits. */
const TIME_PER_CALL = 20 * SECOND;

/** Settles ops one by one, in order, and answers for as many as it got through. */
export async function receiveOps(
  services: Services,
  caller: Caller,
  { ops }: { ops: unknown[] },
): Promise<OpResult[]> {
  const stopAt = services.clock() + TIME_PER_CALL;
  const results: OpResult[] = [];
  const refused: Op[] = [];

  for (const sent of ops) {
    let op: Op | undefined;
    try {
      op = checked(submitOp.input, sent);
      if (buildsOnAny(refused, op)) break;
      results.push({ outcome: await receiveOp(services, caller, op) });
    } catch (error) {
      if (!(error instanceof Refusal)) return cutShort(results, error);
      results.push({ refusal: error.reason });
      if (op) refused.push(op);
    }
    if (services.clock() > stopAt) break;
  }
  return results;
}

/** The phone amends such an op once it has heard of the refusal. */
function buildsOnAny(refused: Op[], op: Op): boolean {
  return refused.some(failed => withLastWord(failed, op).later !== op);
}

/** The op that failed heads the phone's next call, which then fails in its own name. */
function cutShort(results: OpResult[], error: unknown): OpResult[] {
  if (results.length === 0) throw error;
  logger.warn('A batch of ops was cut short', error);
  return results;
}
