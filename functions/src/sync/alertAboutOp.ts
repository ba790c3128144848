import type { AlertContent } from '../../../domain/alerts/alert';
import type { Lead } from '../../../domain/model/lead';
import type { Op } from '../../../domain/ops/op';
import type { OpOutcome } from '../../../domain/ops/outcome';
import { sendAlert } from '../alerts/sendAlert';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { findMatches } from '../intake/findMatches';
import type { Services } from '../services';
import { ownerNameOf } from './duplicates';

/** Alerts take the op's id, so an op that is sent again alerts nobody twice. */
export async function alertAboutOp(
  services: Services,
  caller: Caller,
  op: Op,
  { lead, task }: OpOutcome,
): Promise<void> {
  async function alertColleague(memberId: string, content: AlertContent) {
    if (memberId === caller.member.id) return;
    const colleague = await readOne(caller.data.members.doc(memberId));
    if (colleague)
      await sendAlert(services, caller.data, colleague, {
        ...content,
        id: op.id,
        leadId: op.payload.leadId,
      });
  }

  const isHandedOver = op.op === 'reassignLead' && lead?.ownerId === op.payload.toOwnerId;
  if (lead && (op.op === 'createLead' || isHandedOver)) {
    await alertColleague(lead.ownerId, {
      kind: 'newLead',
      params: { leadName: lead.name, source: lead.source },
    });
  }
  if (task && op.op === 'createTask') {
    await alertColleague(task.assigneeId, { kind: 'taskAssigned', params: { title: task.title } });
  }
  if (lead && 'recheck' in op.payload && op.payload.recheck) {
    await alertAboutUnseenMatch(services, caller, lead, op.payload.recheck.seenLeadIds);
  }
}

async function alertAboutUnseenMatch(
  services: Services,
  { data, member }: Caller,
  lead: Lead,
  seenLeadIds: string[],
) {
  const matches = await findMatches(data, [lead]);
  const unseen = matches.find(match => match.id !== lead.id && !seenLeadIds.includes(match.id));
  if (!unseen) return;
  await sendAlert(services, data, member, {
    id: `duplicate-${lead.id}-${unseen.id}`,
    kind: 'duplicateFound',
    params: { leadName: lead.name, ownerName: await ownerNameOf(data, unseen) },
    leadId: lead.id,
  });
}
