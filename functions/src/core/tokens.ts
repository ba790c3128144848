import { randomBytes } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { derivedId } from './ids';
import { readOne, recordsIn } from './records';
import { workspaceData, type WorkspaceData } from './workspaceData';

/** Lets someone who is not signed in reach one workspace, for one purpose. */
interface StoredToken {
  /** The token's hash. */
  id: string;
  workspaceId: string;
  purpose: string;
}

const tokensIn = (db: Firestore) => recordsIn<StoredToken>(db, 'tokens');

/** Makes the workspace's token for a purpose, and ends the last one. It reads, so call it before the transaction writes. */
export async function issueToken(
  transaction: Transaction,
  data: WorkspaceData,
  purpose: string,
): Promise<string> {
  await revokeToken(transaction, data, purpose);
  const token = randomBytes(16).toString('hex');
  const id = derivedId(token);
  transaction.create(tokensIn(data.db).doc(id), { id, workspaceId: data.id, purpose });
  return token;
}

export async function revokeToken(
  transaction: Transaction,
  data: WorkspaceData,
  purpose: string,
): Promise<void> {
  const issued = await transaction.get(
    tokensIn(data.db).where('workspaceId', '==', data.id).where('purpose', '==', purpose),
  );
  issued.forEach(token => transaction.delete(token.ref));
}

/** Undefined if the token is unknown or revoked. */
export async function findToken(db: Firestore, token: string) {
  const found = await readOne(tokensIn(db).doc(derivedId(token)));
  return found && { purpose: found.purpose, data: workspaceData(db, found.workspaceId) };
}

/** Undefined if the token is unknown, revoked or made for another purpose. */
export async function workspaceOfToken(
  db: Firestore,
  purpose: string,
  token: string,
): Promise<WorkspaceData | undefined> {
  const found = await findToken(db, token);
  return found?.purpose === purpose ? found.data : undefined;
}
