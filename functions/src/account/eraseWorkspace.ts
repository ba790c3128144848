import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { inTransaction } from '../core/inTransaction';
import { pagesOf, stored } from '../core/records';
import { usersIn, type WorkspaceData } from '../core/workspaceData';
import { invitesOf } from '../members/invites';
import type { Services } from '../services';

const TOKENS_PER_COMMIT = 500;

/** Ends every member's access in one commit, then erases all that the workspace holds. */
export async function closeWorkspace({ db, clock }: Services, data: WorkspaceData): Promise<void> {
  await inTransaction(data, async transaction => {
    const members = await transaction.get(data.members);
    const users = await transaction.get(usersIn(db).where('workspaceId', '==', data.id));
    const invites = await transaction.get(invitesOf(data));
    members.forEach(member => transaction.update(member.ref, { active: false }));
    users.forEach(user => transaction.delete(user.ref));
    invites.forEach(invite => transaction.delete(invite.ref));
    transaction.update(data.workspace, stored({ closedAt: clock() }));
  });
  await eraseWorkspace(data);
}

/** A closed workspace has no Admin left to try again, so a job finishes what a call could not. */
export function eraseClosedWorkspaces({ db }: Services, now: number): Promise<void> {
  const abandonedBy = new Date(now - CALL_TIMEOUT_SECONDS * SECOND);
  return forEachDue(db.collection('workspaces').where('closedAt', '<=', abandonedBy), (_, data) =>
    eraseWorkspace(data),
  );
}

async function eraseWorkspace({ db, id, workspace }: WorkspaceData) {
  const tokens = db.collection('tokens').where('workspaceId', '==', id);
  for await (const page of pagesOf(tokens, TOKENS_PER_COMMIT)) {
    const batch = db.batch();
    for (const token of page) batch.delete(token.ref);
    await batch.commit();
  }
  // Given the workspace itself, `recursiveDelete` would remove `closedAt` even after a failure.
  for (const collection of await workspace.listCollections()) await db.recursiveDelete(collection);
  await workspace.delete();
}
