import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { byId } from '../../../domain/lists';
import type { changePosition } from '../../../domain/members/calls';
import { refuseMembers } from '../../../domain/members/refusals';
import { isActiveManager, rosterWith } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import { checkFormIsFresh } from '../../../domain/setup/staleForm';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { recordFormerReach } from '../sync/formerReach';
import { addToAuditLog } from '../team/auditLog';

export async function setPosition(
  { clock }: Services,
  caller: Caller,
  { memberId, role, managerId, opened }: z.output<typeof changePosition.input>,
): Promise<void> {
  await changeMember({ clock }, caller.data, memberId, (member, others, transaction) => {
    if (!member.active) throw refuse('memberGone');
    checkFormIsFresh(['role', 'managerId'], { saved: member, opened, wanted: { role, managerId } });
    checkManager(others, managerId);
    if (role !== member.role) {
      const at = clock();
      const change = { memberName: member.displayName, from: member.role, to: role };
      addToAuditLog(transaction, caller, {
        ...change,
        kind: 'roleChange',
        key: `${memberId}-${at}`,
        at,
      });
    }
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
  { clock }: Pick<Services, 'clock'>,
  data: WorkspaceData,
  memberId: string,
  change: (member: Member, others: Member[], transaction: Transaction) => Changed,
): Promise<Changed> {
  return inTransaction(data, async transaction => {
    const members = (await transaction.get(data.members)).docs.map(snapshot => snapshot.data());
    const before = byId(members);
    const member = before.get(memberId);
    if (!member) throw refuse('memberGone');

    const others = members.filter(other => other !== member);
    const changed = change(member, others, transaction);
    for (const after of rosterWith(members, changed)) {
      const earlier = before.get(after.id);
      if (!earlier || isDeepStrictEqual(after, earlier)) continue;
      transaction.set(data.members.doc(after.id), after);
      recordFormerReach(transaction, data, { before: earlier, after, now: clock() });
    }
    return changed;
  });
}
