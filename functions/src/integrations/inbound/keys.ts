import type { Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../../core/handlers';
import { inTransaction } from '../../core/inTransaction';
import { readOne } from '../../core/records';
import { issueToken, revokeToken, workspaceOfToken } from '../../core/tokens';
import type { WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { connectionsIn, newConnection } from '../connections';

/** The service, the id of its one connection, and its token's purpose. */
const INBOUND = 'inbound';

export function issueKey({ clock, settings }: Services, { data, member }: Caller) {
  return inTransaction(data, async transaction => {
    const key = await issueToken(transaction, data, INBOUND);
    const account = { id: INBOUND, name: `•••• ${key.slice(-4)}` };
    const connection = newConnection(INBOUND, account, member, clock());
    transaction.set(connectionsIn(data).doc(connection.id), connection);
    return { url: `${settings.publicUrl}/inbound`, key };
  });
}

export function revokeKey(transaction: Transaction, data: WorkspaceData): Promise<void> {
  return revokeToken(transaction, data, INBOUND);
}

/** Undefined if the key is unknown or revoked. */
export async function findByKey({ db }: Services, key: string) {
  const data = await workspaceOfToken(db, INBOUND, key);
  const connection = data && (await readOne(connectionsIn(data).doc(INBOUND)));
  return data && connection && { data, connection };
}
