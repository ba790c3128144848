import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { byId } from '../../../domain/lists';
import type { changePosition } from '../../../domain/members/calls';
import { refuseMembers } from '../../../domain/members/refusals';
import { isActiveManager, rosterWith } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

export async function setPosition(
  _: Services,
  { data }: Caller,
  { memberId, role, managerId }: z.output<typeof changePosition.input>,
): Promise<void> {
  await changeMember(data, memberId, (member, others) => {
    if (!member.active) throw refuse('memberGone');
    checkManager(others, managerId);
    return { ...member, role, managerId };
  });
}

export function checkManager(members: readonly Member[], managerId: string | null): void {
  if (managerId !== null && !isActiveManager(members.find(member => member.id === managerId)))
    throw refuseMembers('notAManager');
}

/**
 * Changes one member, and the teams that this touches. The transaction reads
 * every member, so two Admins who remove each other at once cannot both succeed.
 */
export function changeMember<Changed extends Member>(
  data: WorkspaceData,
  memberId: string,
  change: (member: Member, others: Member[]) => Changed,
): Promise<Changed> {
  return inTransaction(data, async transaction => {
    const members = (await transaction.get(data.members)).docs.map(snapshot => snapshot.data());
    const before = byId(members);
    const member = before.get(memberId);
    if (!member) throw refuse('memberGone');

    const others = members.filter(other => other !== member);
    const changed = change(member, others);
    for (const after of rosterWith(members, changed)) {
      if (!isDeepStrictEqual(after, before.get(after.id)))
        transaction.set(data.members.doc(after.id), after);
    }
    return changed;
  });
}
