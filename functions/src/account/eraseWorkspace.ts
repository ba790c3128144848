import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { SECOND } from '../../../domain/time';
import { deleteTree } from '../core/deleteTree';
import { inTransaction } from '../core/inTransaction';
import { deleteAll, recordsIn } from '../core/records';
import { usersIn, workspaceData, type WorkspaceData } from '../core/workspaceData';
import { invitesOf } from '../members/invites';
import type { Services } from '../services';

/** Each has its workspace's id, and is kept outside the workspace so as to outlast it. */
function closuresIn(db: Firestore) {
  return recordsIn<{ id: string; closedAt: number }>(db, 'closures');
}

/** Ends every member's access in one commit, then erases all that the workspace holds. */
export async function closeWorkspace({ db, clock }: Services, data: WorkspaceData): Promise<void> {
  await inTransaction(data, async transaction => {
    const members = await transaction.get(data.members);
    const users = await transaction.get(usersIn(db).where('workspaceId', '==', data.id));
    const invites = await transaction.get(invitesOf(data));
    members.forEach(member => transaction.update(member.ref, { active: false }));
    users.forEach(user => transaction.delete(user.ref));
    invites.forEach(invite => transaction.delete(invite.ref));
    transaction.set(closuresIn(db).doc(data.id), { id: data.id, closedAt: clock() });
  });
  await eraseWorkspace(data);
}

/**
 * Erases each closed workspace again once every call that was running must have
 * ended. The first erasure may have been cut off, or an import may have written after it.
 */
export async function eraseClosedWorkspaces({ db }: Services, now: number): Promise<void> {
  const settledBy = new Date(now - CALL_TIMEOUT_SECONDS * SECOND);
  const closures = await closuresIn(db).where('closedAt', '<=', settledBy).get();
  await pMap(
    closures.docs,
    async closure => {
      await eraseWorkspace(workspaceData(db, closure.id));
      await closure.ref.delete();
    },
    { concurrency: 4, stopOnError: false },
  );
}

async function eraseWorkspace({ db, id, workspace }: WorkspaceData) {
  await deleteAll(db.collection('tokens').where('workspaceId', '==', id));
  await deleteTree(workspace);
}
