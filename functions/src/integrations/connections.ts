import type { Transaction } from 'firebase-admin/firestore';
import { isPersonal, type Connection, type Service } from '../../../domain/integrations/connection';
import type { Member } from '../../../domain/model/member';
import { asRecords, readOne, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

/** What no phone may read of a connection. */
export interface Secret {
  id: string;
  memberId?: string;
  /** A refresh token for Google and Microsoft, and a lasting access token for Meta. */
  token: string;
  /** A polled service has been read up to this time. */
  caughtUpAt: number;
  /** Where a mailbox's reader left off, in that reader's own terms. */
  cursor: Record<string, string>;
  /** A polled service asked not to be called before this time. */
  retryAt?: number;
  whatsApp?: { businessAccountId: string; appSecret: string };
}

export interface Connected {
  data: WorkspaceData;
  connection: Connection;
  secret: Secret;
}

/** An account at a service, with the token that opens it. */
export interface Account extends Pick<Secret, 'token' | 'whatsApp'> {
  id: string;
  name: string;
}

export function connectionsIn(data: WorkspaceData) {
  return recordsIn<Connection>(data.workspace, 'integrations');
}

export function connectionsEverywhere({ db }: Services) {
  return db.collectionGroup('integrations').withConverter(asRecords<Connection>());
}

export function secretsIn(data: WorkspaceData) {
  return recordsIn<Secret>(data.workspace, 'secrets');
}

export function personalId(service: Service, memberId: string): string {
  return `${service}-${memberId}`;
}

export async function readConnected(
  data: WorkspaceData,
  id: string,
): Promise<Connected | undefined> {
  const [connection, secret] = await Promise.all([
    readOne(connectionsIn(data).doc(id)),
    readOne(secretsIn(data).doc(id)),
  ]);
  return connection && secret && { data, connection, secret };
}

/** A member has one of each personal service. A workspace has one of each other, but any number of Pages. */
export function newConnection(
  service: Service,
  account: Pick<Account, 'id' | 'name'>,
  member: Member,
  now: number,
): Connection {
  const place = isPersonal(service)
    ? { id: personalId(service, member.id), memberId: member.id }
    : { id: service === 'leadAds' ? `${service}-${account.id}` : service };
  return {
    ...place,
    service,
    accountId: account.id,
    accountName: account.name,
    connectedById: member.id,
    connectedAt: now,
    status: 'connected',
    problem: null,
    problemCode: null,
    firstFailedAt: null,
    lastTryAt: now,
    lastSyncAt: null,
  };
}

/** Reconnecting the same account keeps its place, so what came meanwhile is still read. It reads before it writes. */
export async function storeConnection(
  transaction: Transaction,
  data: WorkspaceData,
  connection: Connection,
  { token, whatsApp }: Account,
): Promise<void> {
  const { id, memberId, accountId, connectedAt } = connection;
  const earlier = (await transaction.get(connectionsIn(data).doc(id))).data();
  const earlierSecret = (await transaction.get(secretsIn(data).doc(id))).data();
  const kept = earlier?.accountId === accountId ? earlierSecret : undefined;

  transaction.set(connectionsIn(data).doc(id), connection);
  transaction.set(secretsIn(data).doc(id), {
    id,
    token,
    caughtUpAt: kept?.caughtUpAt ?? connectedAt,
    cursor: kept?.cursor ?? {},
    ...(memberId && { memberId }),
    ...(whatsApp && { whatsApp }),
  });
}

export function deleteConnection(transaction: Transaction, data: WorkspaceData, id: string): void {
  transaction.delete(connectionsIn(data).doc(id));
  transaction.delete(secretsIn(data).doc(id));
}
