import * as logger from 'firebase-functions/logger';
import { isAccountWide, isPolled, type Connection } from '../../../domain/integrations/connection';
import { HOUR, MINUTE } from '../../../domain/time';
import { inTransaction } from '../core/inTransaction';
import { readOne, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { Services } from '../services';
import { alertOfProblem } from './alertOfProblem';
import { connectionsIn, secretsIn, type Connected, type Secret } from './connections';
import { ServiceFailure } from './ServiceFailure';

/** An outage or a rate limit that has gone on for this long is no longer waited out in silence. */
const PASSES_WITHIN = 3 * HOUR;

type Subject = Pick<Connected, 'data' | 'connection'>;

/** Does work with a connection's token, and shows a failure on its status. */
export function noticingFailure<T>(
  services: Services,
  subject: Subject,
  work: () => Promise<T>,
): Promise<T> {
  return work().catch(async error => {
    if (error instanceof ServiceFailure) await recordFailure(services, subject, error);
    throw error;
  });
}

/** The same for the connection's main job, whose success also clears the last failure. */
export async function withStatus<T>(
  services: Services,
  subject: Subject,
  work: () => Promise<T>,
): Promise<T> {
  const result = await noticingFailure(services, subject, work);
  await recordSuccess(services, subject);
  return result;
}

export async function recordSuccess({ clock }: Services, subject: Subject): Promise<void> {
  const { problem, lastSyncAt } = subject.connection;
  // A burst of messages would otherwise queue on this one document.
  const isUpToDate = problem === null && lastSyncAt !== null && clock() - lastSyncAt < MINUTE;
  if (isUpToDate) return;
  await changeStatus(subject, {
    status: 'connected',
    problem: null,
    problemCode: null,
    firstFailedAt: null,
    lastSyncAt: clock(),
  });
}

export async function recordFailure(
  services: Services,
  subject: Subject,
  failure: ServiceFailure,
): Promise<void> {
  const { problem, status, code, cause } = failure;
  const { data, connection } = subject;
  logger.warn(`${connection.id} of workspace ${data.id} failed`, { problem, status, code, cause });
  const now = services.clock();
  const firstFailedAt = connection.firstFailedAt ?? now;
  // A service that is polled gets the same request each time, so its refusal will last too.
  const stopsTheNews = !failure.isPassing || now - firstFailedAt >= PASSES_WITHIN;
  const needsSomeone = isAccountWide(problem) || (isPolled(connection.service) && stopsTheNews);
  const isCurrent = await changeStatus(subject, {
    problem,
    problemCode: code === undefined ? null : String(code),
    firstFailedAt,
    lastTryAt: now,
    ...(needsSomeone && { status: 'error' }),
  });
  if (isCurrent && needsSomeone)
    await alertOfProblem(services, data, connection, { problem, firstFailedAt });
}

/** Says false, and changes nothing, if it has been disconnected or connected afresh meanwhile. */
export function changeStatus(
  { data, connection }: Subject,
  changes: Partial<Connection>,
): Promise<boolean> {
  const reference = connectionsIn(data).doc(connection.id);
  return retryIfContended(async () => {
    const isCurrent = (await readOne(reference))?.connectedAt === connection.connectedAt;
    if (isCurrent) await reference.update(stored(changes));
    return isCurrent;
  });
}

/** The same for its secret, so that a sync under way never brings back a deleted token. */
export function changeSecret(
  { data, connection }: Subject,
  changes: Partial<Secret>,
): Promise<boolean> {
  return inTransaction(data, async transaction => {
    const latest = (await transaction.get(connectionsIn(data).doc(connection.id))).data();
    const isCurrent = latest?.connectedAt === connection.connectedAt;
    if (isCurrent) transaction.update(secretsIn(data).doc(connection.id), stored(changes));
    return isCurrent;
  });
}
