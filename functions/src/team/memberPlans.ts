import { oversees } from '../../../domain/access';
import type { Member, Target } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import { checkReturnTime } from '../../../domain/team/away';
import { maySetTargetOf } from '../../../domain/team/targets';
import { sendAlert } from '../alerts/sendAlert';
import type { Caller } from '../core/handlers';
import { readOne, stored } from '../core/records';
import type { Services } from '../services';
import { countOf, waitingLeads } from './counts';
import { readSuperior } from './members';

export async function storeTarget(
  _: Services,
  caller: Caller,
  { memberId, target }: { memberId: string; target: Target | null },
) {
  if (!maySetTargetOf(caller.member, memberId)) throw refuse('notAllowed');
  await change(caller, memberId, { target });
}

export async function storeLeave(
  services: Services,
  caller: Caller,
  { memberId, backAt }: { memberId: string; backAt: number | null },
) {
  const { data } = caller;
  const now = services.clock();
  if (!oversees(caller.member, memberId)) throw refuse('notAllowed');
  if (backAt !== null) checkReturnTime(backAt, now);
  const member = await change(caller, memberId, { backAt });
  if (backAt === null) return;

  const [count, superior] = await Promise.all([
    countOf(waitingLeads(data).where('ownerId', '==', memberId)),
    readSuperior(data, member, now),
  ]);
  if (count === 0 || !superior) return;
  await sendAlert(services, data, superior, {
    id: `away-${memberId}-${backAt}`,
    kind: 'awayWithEnquiries',
    params: { memberId, memberName: member.displayName, count },
    leadId: null,
  });
}

async function change({ data }: Caller, memberId: string, changes: Partial<Member>) {
  const reference = data.members.doc(memberId);
  const member = await readOne(reference);
  if (!member?.active) throw refuse('memberGone');
  await reference.update(stored(changes));
  return member;
}
