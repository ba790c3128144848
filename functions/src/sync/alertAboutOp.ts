import type { Lead } from '../../../domain/model/lead';
import { overruledFields } from '../../../domain/ops/conflicts';
import type { Op } from '../../../domain/ops/op';
import type { OpOutcome } from '../../../domain/ops/outcome';
import { alertAboutMatches } from '../alerts/aboutMatches';
import { alertAboutNote, withdrawNoteAlerts } from '../alerts/aboutNotes';
import { alertAboutTask } from '../alerts/aboutTasks';
import { colleaguesOf } from '../alerts/colleagues';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import type { Services } from '../services';

/** Each alert's id is derived from its cause, so an op that is sent again alerts nobody twice. */
export async function alertAboutOp(
  services: Services,
  caller: Caller,
  op: Op,
  outcome: OpOutcome,
): Promise<void> {
  const { op: name } = op;
  if (
    name === 'createTask' ||
    name === 'editTask' ||
    name === 'reassignTask' ||
    name === 'deleteTask'
  )
    return alertAboutTask(services, caller, op, outcome);

  const { lead } = outcome;
  if (!lead) return;
  const overruled = overruledFields(outcome);
  if (name === 'logActivity' || (name === 'editActivity' && !overruled.includes('summary')))
    await alertAboutNote(services, caller, op, lead);
  if (name === 'removeActivity')
    await withdrawNoteAlerts(services, caller, op.payload.activityId, lead);

  const isHandedOver =
    name === 'reassignLead' && overruled.length === 0 && lead.ownerId === op.payload.toOwnerId;
  if (name === 'createLead' || isHandedOver) await alertNewOwner(services, caller, op, lead);
  if ('recheck' in op.payload && op.payload.recheck)
    await alertAboutMatches(services, caller, lead, op.payload.recheck);
}

function alertNewOwner(services: Services, caller: Caller, op: Op, lead: Lead) {
  return colleaguesOf(services, caller).alert(
    [lead.ownerId],
    { id: derivedId(caller.member.id, op.id), leadId: lead.id },
    () => ({ kind: 'newLead', params: { leadName: lead.name, source: lead.source } }),
  );
}
