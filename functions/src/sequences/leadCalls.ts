import { oversees } from '../../../domain/access';
import { addressesOf } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import { refuse } from '../../../domain/refusal';
import { refuseSequence } from '../../../domain/sequences/calls';
import { isUnfinished } from '../../../domain/sequences/enrolment';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import type { Services } from '../services';
import { changeEnrolments } from './changeEnrolments';
import { enrolmentId } from './collections';
import { inheritOptOut, recordOptOut } from './optOuts';
import { stopping } from './stop';

export async function stopForMember(
  { clock }: Services,
  caller: Caller,
  { leadId, sequenceId }: { leadId: string; sequenceId: string },
) {
  const lead = await readOverseenLead(caller, leadId);
  await changeEnrolments(caller.data, [{ id: enrolmentId(lead.id, sequenceId) }], enrolment =>
    isUnfinished(enrolment) ? stopping(enrolment, 'byMember', clock(), caller.member.id) : null,
  );
}

export async function optOutForMember(
  services: Services,
  caller: Caller,
  { leadId }: { leadId: string },
) {
  const lead = await readOverseenLead(caller, leadId);
  if (addressesOf(lead).length === 0) throw refuseSequence('noAddress');
  await recordOptOut(services, caller.data, lead, caller.member.id);
}

export async function copyOptOutToLead(
  services: Services,
  caller: Caller,
  { leadId }: { leadId: string },
) {
  await inheritOptOut(services, caller.data, await readOverseenLead(caller, leadId));
}

async function readOverseenLead({ data, member }: Caller, leadId: string): Promise<Lead> {
  const lead = await readOne(data.leads.doc(leadId));
  if (!lead || lead.deletedAt !== null) throw refuse('leadGone');
  if (!oversees(member, lead.ownerId)) throw refuse('notAllowed');
  return lead;
}
