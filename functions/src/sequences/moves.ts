import type { Transaction } from 'firebase-admin/firestore';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { StageChange } from '../../../domain/model/timeline';
import { barTo, isUnfinished, type Enrolment } from '../../../domain/sequences/enrolment';
import { inTransaction } from '../core/inTransaction';
import { readExisting } from '../core/records';
import { leadUpdate, readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { quietly, writeChanges, type EnrolmentChange } from './changeEnrolments';
import { enrolmentsIn, enrolmentsOfLead, sequencesIn, unfinishedEnrolments } from './collections';
import { enrolledEntryId } from './enrol';
import { resuming, type Occasion } from './resume';
import { stopping } from './stop';

/** News of a move can come late. So one that is undone stops nothing, nor does one from before an enrolment. */
export function stopForMove(
  { clock }: Services,
  data: WorkspaceData,
  move: Pick<StageChange, 'id' | 'leadId'> & { storedAt: number },
  reason: 'won' | 'lost',
): Promise<void> {
  return inTransaction(data, async transaction => {
    const { docs } = await transaction.get(unfinishedEnrolments(data, 'leadId', move.leadId));
    const earlier = docs.map(each => each.data()).filter(each => each.enrolledAt <= move.storedAt);
    if (earlier.length === 0) return;
    if (!(await transaction.get(data.stageChanges.doc(move.id))).exists) return;
    const changes = earlier.map(enrolment =>
      stopping({ ...enrolment, stoppedByChangeId: move.id }, reason, clock()),
    );
    writeChanges(transaction, data, changes);
  });
}

/**
 * Resumes the sequences that an undone change stopped, and ends those that it began.
 * One that has sent nothing leaves no trace. It reads before it writes.
 */
export async function takeBackEnrolments(
  transaction: Transaction,
  data: WorkspaceData,
  { lead, changeId, now }: { lead: Lead; changeId: string; now: number },
): Promise<void> {
  const { docs } = await transaction.get(enrolmentsOfLead(data, lead.id));
  const affected = docs
    .map(each => each.data())
    .filter(each => each.begunByMoveId === changeId || each.stoppedByChangeId === changeId);
  if (affected.length === 0) return;
  const sequenceIds = affected.map(({ sequenceId }) => sequenceId);
  const [hours, sequences] = await Promise.all([
    readWorkspace(data),
    readExisting(sequencesIn(data), sequenceIds).then(byId),
  ]);

  const changes: EnrolmentChange[] = [];
  for (const enrolment of affected) {
    const { status, passedStepIds, claimedStepId } = enrolment;
    const sequence = sequences.get(enrolment.sequenceId)?.data();
    if (enrolment.stoppedByChangeId === changeId) {
      if (sequence && !barTo(lead, false))
        changes.push(restoring(enrolment, { sequence, hours, byMemberId: null, now }));
    } else if (status === 'active' && passedStepIds.length === 0 && claimedStepId === null) {
      transaction.delete(enrolmentsIn(data).doc(enrolment.id));
      transaction.delete(data.activities.doc(enrolledEntryId(enrolment)));
      transaction.update(data.leads.doc(lead.id), leadUpdate({}));
    } else if (isUnfinished(enrolment)) {
      changes.push(stopping(enrolment, 'moveUndone', now));
    }
  }
  writeChanges(transaction, data, changes);
}

/** One whose step had failed waits for a member to resume it. */
function restoring(enrolment: Enrolment, occasion: Occasion): EnrolmentChange {
  if (enrolment.failures === 0) return resuming(enrolment, occasion);
  return quietly(enrolment, { status: 'failed', stopReason: null, stoppedByChangeId: null });
}
