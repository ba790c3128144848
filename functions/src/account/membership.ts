import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../core/handlers';
import { usersIn, workspaceData } from '../core/workspaceData';

export type Membership = Pick<Caller, 'member' | 'data'>;

/** Where a user is active, if anywhere. Reading it in a transaction keeps them to one workspace. */
export async function readMembership(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Membership | undefined> {
  const user = (await transaction.get(usersIn(db).doc(uid))).data();
  if (!user) return undefined;
  const data = workspaceData(db, user.workspaceId);
  const member = (await transaction.get(data.members.doc(uid))).data();
  return member?.active ? { member, data } : undefined;
}

export function findMembership(db: Firestore, uid: string): Promise<Membership | undefined> {
  return db.runTransaction(transaction => readMembership(db, transaction, uid), { readOnly: true });
}
