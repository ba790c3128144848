import * as logger from 'firebase-functions/logger';
import { SERVICE_NAMES, type Connection } from '../../../domain/integrations/connection';
import { MINUTE } from '../../../domain/time';
import { sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import { inTransaction } from '../core/inTransaction';
import { readAll, readOne, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { connectionsIn, secretsIn, type Connected, type Secret } from './connections';
import { ServiceFailure } from './ServiceFailure';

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
  await changeStatus(subject, { status: 'connected', problem: null, lastSyncAt: clock() });
}

export async function recordFailure(
  services: Services,
  subject: Subject,
  { problem, status, code, cause }: ServiceFailure,
): Promise<void> {
  const { data, connection } = subject;
  logger.warn(`${connection.id} of workspace ${data.id} failed`, { problem, status, code, cause });
  const needsSomeone = problem === 'revoked' || problem === 'restricted';
  const isCurrent = await changeStatus(subject, {
    problem,
    ...(needsSomeone && { status: 'error' }),
  });
  if (!isCurrent || !needsSomeone) return;

  for (const member of await whoCanMend(data, connection)) {
    await sendAlert(services, data, member, {
      id: derivedId(connection.id, connection.connectedAt, problem),
      kind: 'integrationError',
      params: { service: SERVICE_NAMES[connection.service] },
      leadId: null,
    });
  }
}

/** Whoever connected it, or the Admins if that member can no longer reconnect it. */
async function whoCanMend(data: WorkspaceData, { connectedById, memberId }: Connection) {
  const member = await readOne(data.members.doc(connectedById));
  if (member && (memberId || (member.active && member.role === 'admin'))) return [member];
  return readAll(data.members.where('role', '==', 'admin'));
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
