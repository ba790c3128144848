import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { joinWorkspace } from '../../../domain/account/calls';
import { hasExpired } from '../../../domain/members/invite';
import { refuseMembers } from '../../../domain/members/refusals';
import { isActiveManager } from '../../../domain/members/roster';
import { newMember } from '../../../domain/model/member';
import type { SignedInUser } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { knownTimeZone } from '../core/timeZones';
import { usersIn, workspaceData } from '../core/workspaceData';
import { inviteFor } from '../members/invites';
import type { Services } from '../services';
import { readMembership } from './membership';
import { findProofOfSignIn } from './proofs';

export async function acceptInvite(
  services: Services,
  user: SignedInUser,
  { workspaceId, displayName, timeZone, language }: z.output<typeof joinWorkspace.input>,
): Promise<void> {
  const { db, clock } = services;
  const proof = await findProofOfSignIn(services, user);
  if (!proof) throw refuseMembers('proveFirst');
  const { id, email, minAuthTime } = proof;
  const data = workspaceData(db, workspaceId);

  await inTransaction(data, async transaction => {
    const current = await readMembership(db, transaction, id);
    if (current?.data.id === workspaceId) return;
    if (current) throw refuseMembers('inAnotherWorkspace');

    const invite = (await transaction.get(inviteFor(data, email))).data();
    if (!invite || hasExpired(invite, clock())) throw refuseMembers('inviteGone');
    const manager = invite.managerId
      ? await transaction.get(data.members.doc(invite.managerId))
      : undefined;
    const joinsTeam = manager !== undefined && isActiveManager(manager.data());

    const member = newMember({
      id,
      email,
      displayName,
      language,
      timeZone: knownTimeZone(timeZone),
      role: invite.role,
      managerId: joinsTeam ? manager.id : null,
      joinedAt: clock(),
    });
    transaction.set(data.members.doc(id), { ...member, minAuthTime });
    transaction.set(usersIn(db).doc(id), { id, workspaceId });
    transaction.delete(inviteFor(data, email));
    if (joinsTeam) transaction.update(manager.ref, { teamIds: FieldValue.arrayUnion(id) });
  });
}
