import type { Transaction } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { refuse, type Refusal } from '../../../domain/refusal';
import { refuseSequence, type RefusedLead } from '../../../domain/sequences/calls';
import { barTo, type Bar, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence } from '../../../domain/sequences/sequence';
import type { Caller } from '../core/handlers';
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
import { scheduled } from './schedule';

interface Start {
  sequence: Sequence;
  timeZone: string;
  /** Null for a stage trigger. */
  byMemberId: string | null;
  now: number;
}

export async function enrolForMember(
  { clock }: Services,
  { data, member }: Caller,
  { sequenceId, leadIds }: { sequenceId: string; leadIds: string[] },
): Promise<{ refused: RefusedLead[] }> {
  const [sequence, { timeZone }, found] = await Promise.all([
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

  const start = { sequence, timeZone, byMemberId: member.id, now: clock() };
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
  const [earlier, hasOptedOut] = await Promise.all([
    readEnrolments(transaction, data, ids),
    readOptOuts(data, leads),
  ]);
  const active = new Set(earlier.filter(each => each.status === 'active').map(each => each.leadId));

  const changes: EnrolmentChange[] = [];
  const refused: RefusedLead[] = [];
  for (const lead of leads) {
    const refusal = refusalFor(barTo(lead, hasOptedOut(lead)), active.has(lead.id));
    if (refusal) refused.push({ leadId: lead.id, reason: refusal.reason });
    else changes.push(starting(lead.id, start));
  }
  return { changes, refused };
}

function refusalFor(bar: Bar | null, isEnrolled: boolean): Refusal | null {
  if (bar) return bar === 'deleted' ? refuse('leadGone') : refuseSequence(bar);
  return isEnrolled ? refuseSequence('alreadyEnrolled') : null;
}

function starting(leadId: string, { sequence, timeZone, byMemberId, now }: Start): EnrolmentChange {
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
  };
  return {
    enrolment: scheduled(fresh, sequence, timeZone),
    entries: [{ ...entryAbout(fresh, 'enrolled', now), byMemberId }],
  };
}
