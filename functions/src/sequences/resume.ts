import { refuseSequence } from '../../../domain/sequences/calls';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence } from '../../../domain/sequences/sequence';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { readWorkspace } from '../core/workspaceData';
import type { Services } from '../services';
import { changeEnrolments, entryAbout, type EnrolmentChange } from './changeEnrolments';
import { failedEnrolments, sequencesIn } from './collections';
import { scheduled, type Hours } from './schedule';

export interface Occasion {
  sequence: Sequence;
  hours: Hours;
  /** Null for what a stage change sets off. */
  byMemberId: string | null;
  now: number;
}

/** Carries on from the step that the enrolment had reached. */
export function resuming(
  enrolment: Enrolment,
  { sequence, hours, byMemberId, now }: Occasion,
): EnrolmentChange {
  const active: Enrolment = {
    ...enrolment,
    status: 'active',
    stopReason: null,
    stoppedByChangeId: null,
    failures: 0,
  };
  return {
    enrolment: scheduled(active, sequence, hours),
    entries: [{ ...entryAbout(enrolment, 'sequenceResumed', now), byMemberId }],
  };
}

/** A lead that has closed or opted out meanwhile is stopped when its step comes up. */
export async function resumeAllFailed(
  { clock }: Services,
  { data, member }: Caller,
  { sequenceId }: { sequenceId: string },
): Promise<void> {
  const [sequence, hours, failed] = await Promise.all([
    readOne(sequencesIn(data).doc(sequenceId)),
    readWorkspace(data),
    failedEnrolments(data, sequenceId).select().get(),
  ]);
  if (!sequence) throw refuseSequence('sequenceGone');
  const occasion = { sequence, hours, byMemberId: member.id, now: clock() };
  await changeEnrolments(data, failed.docs, enrolment =>
    enrolment.status === 'failed' ? resuming(enrolment, occasion) : null,
  );
}
