import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { oversees } from '../../../domain/access';
import { addressesOf } from '../../../domain/leadFields/addresses';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { Refusal, refuse } from '../../../domain/refusal';
import { refuseSequence, type enrolLeads, type RefusedLead } from '../../../domain/sequences/calls';
import { barTo, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { inTransaction } from '../core/inTransaction';
import { readExisting, readOne } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import {
  ENROLMENTS_PER_COMMIT,
  entryAbout,
  readEnrolments,
  writeChanges,
  type EnrolmentChange,
} from './changeEnrolments';
import { enrolmentId, sequencesIn } from './collections';
import { readOptOuts } from './optOuts';
import { resuming, type Occasion } from './resume';
import { scheduled } from './schedule';
import { readStepLog } from './stepLog';

interface Start extends Occasion {
  /** The stage change whose trigger enrols. */
  moveId: string | null;
  /** Whether a member has agreed that it goes to people who have had it. */
  again: boolean;
}

export async function enrolForMember(
  { clock }: Services,
  { data, member }: Caller,
  { sequenceId, leadIds, again }: z.output<typeof enrolLeads.input>,
): Promise<{ refused: RefusedLead[] }> {
  const [sequence, hours, found] = await Promise.all([
    readOne(sequencesIn(data).doc(sequenceId)),
    readWorkspace(data),
    readExisting(data.leads, leadIds).then(byId),
  ]);
  if (!sequence) throw refuseSequence('sequenceGone');

  const refused: RefusedLead[] = [];
  const allowed: Lead[] = [];
  for (const leadId of new Set(leadIds)) {
    const lead = found.get(leadId)?.data();
    if (lead && oversees(member, lead.ownerId)) allowed.push(lead);
    else refused.push({ leadId, reason: refuse(lead ? 'notAllowed' : 'leadGone').reason });
  }

  const start = {
    sequence,
    hours,
    byMemberId: member.id,
    now: clock(),
    moveId: null,
    again: again ?? false,
  };
  for (const leads of chunksOf(allowed, ENROLMENTS_PER_COMMIT)) {
    const turnedAway = await inTransaction(data, async transaction => {
      const plan = await planEnrolments(transaction, data, leads, start);
      writeChanges(transaction, data, plan.changes);
      return plan.refused;
    });
    refused.push(...turnedAway);
  }
  return { refused };
}

/** Sorts leads into those that start the sequence and those that cannot. It writes nothing. */
export async function planEnrolments(
  transaction: Transaction,
  data: WorkspaceData,
  leads: Lead[],
  start: Start,
) {
  const ids = leads.map(lead => enrolmentId(lead.id, start.sequence.id));
  const recipientsOf = (lead: Lead) =>
    addressesOf(lead).map(address => ({ sequenceId: start.sequence.id, address }));
  const [enrolments, hasOptedOut, log] = await Promise.all([
    readEnrolments(transaction, data, ids),
    readOptOuts(data, leads),
    readStepLog(transaction, data, leads.flatMap(recipientsOf)),
  ]);
  const earlierByLead = new Map(enrolments.map(enrolment => [enrolment.leadId, enrolment]));

  function planFor(lead: Lead): EnrolmentChange | Refusal {
    const bar = barTo(lead, hasOptedOut(lead));
    if (bar) return bar === 'deleted' ? refuse('leadGone') : refuseSequence(bar);
    const earlier = earlierByLead.get(lead.id);
    if (earlier?.status === 'active') return refuseSequence('alreadyEnrolled');
    if (earlier && resumes(earlier, start))
      return resuming({ ...earlier, begunByMoveId: start.moveId }, start);
    const hasHadIt = earlier !== undefined || recipientsOf(lead).some(log.hasHadAny);
    return hasHadIt && !start.again ? refuseSequence('enrolledBefore') : starting(lead.id, start);
  }

  const changes: EnrolmentChange[] = [];
  const refused: RefusedLead[] = [];
  for (const lead of leads) {
    const plan = planFor(lead);
    if (plan instanceof Refusal) refused.push({ leadId: lead.id, reason: plan.reason });
    else changes.push(plan);
  }
  return { changes, refused };
}

/** Only a member resumes one that failed, since only they know that its cause is mended. */
function resumes({ status, stopReason }: Enrolment, { byMemberId }: Start): boolean {
  return stopReason === 'moveUndone' || (status === 'failed' && byMemberId !== null);
}

export function enrolledEntryId({ id, enrolledAt }: Enrolment): string {
  return derivedId('enrolled', id, enrolledAt);
}

function starting(leadId: string, start: Start): EnrolmentChange {
  const { sequence, hours, byMemberId, now } = start;
  const fresh: Enrolment = {
    id: enrolmentId(leadId, sequence.id),
    leadId,
    sequenceId: sequence.id,
    sequenceName: sequence.name,
    status: 'active',
    stopReason: null,
    passedStepIds: [],
    stepIndex: 0,
    stepCount: sequence.steps.length,
    enrolledAt: now,
    lastStepAt: now,
    nextRunAt: now,
    failures: 0,
    claimedStepId: null,
    heldBy: null,
    isRepeat: start.again,
    begunByMoveId: start.moveId,
    stoppedByChangeId: null,
  };
  return {
    enrolment: scheduled(fresh, sequence, hours),
    entries: [{ ...entryAbout(fresh, 'enrolled', now), id: enrolledEntryId(fresh), byMemberId }],
  };
}
