import { ended, type Enrolment } from '../../../domain/sequences/enrolment';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { HOUR, MINUTE } from '../../../domain/time';
import { entryAbout, type EnrolmentChange } from './changeEnrolments';
import type { ClaimedStep, StepFailure, StepResult } from './channel';
import { scheduled } from './schedule';

/** The waits after a step's first and second failure. The third is the last. */
const BACKOFF = [15 * MINUTE, 2 * HOUR];

type Around = Omit<ClaimedStep, 'step' | 'address'>;

/** What a step's result does to its enrolment, which `latest` gives as it now stands. */
export function afterStep(
  latest: Enrolment,
  claimed: ClaimedStep,
  result: StepResult,
  now: number,
): EnrolmentChange {
  const entries = [entryFor(claimed, result, now)];
  // It was stopped while the step was on its way.
  if (latest.claimedStepId !== claimed.step.id) return { enrolment: latest, entries };
  if (result.kind !== 'failed') {
    return { enrolment: passed({ ...claimed, enrolment: latest }, claimed.step.id, now), entries };
  }

  const failed = afterFailure(latest, result, now);
  return { ...failed, entries: [...entries, ...failed.entries] };
}

/** Counts a failure against an enrolment's next step, which is then tried again or given up. */
export function afterFailure(
  enrolment: Enrolment,
  { isFinal, leastWait = 0 }: StepFailure,
  now: number,
): EnrolmentChange {
  const failed = { ...enrolment, failures: enrolment.failures + 1, claimedStepId: null };
  const wait = isFinal ? undefined : BACKOFF[enrolment.failures];
  if (wait) {
    return { enrolment: { ...failed, nextRunAt: now + Math.max(wait, leastWait) }, entries: [] };
  }
  return {
    enrolment: ended(failed, 'failed'),
    entries: [entryAbout(enrolment, 'sequenceFailed', now)],
  };
}

/** A crash left the step claimed. It may have gone, and a missed message does less harm than a repeat. */
export function afterInterruption(around: Around, stepId: string, now: number): EnrolmentChange {
  const { unconfirmed } = SEQUENCE_WORDING[around.owner?.language ?? 'en'];
  return {
    enrolment: passed(around, stepId, now),
    entries: [entryAbout(around.enrolment, 'stepFailed', now, unconfirmed)],
  };
}

function passed({ enrolment, sequence, workspace }: Around, stepId: string, now: number) {
  const moved = {
    ...enrolment,
    passedStepIds: [...enrolment.passedStepIds, stepId],
    lastStepAt: now,
    failures: 0,
    claimedStepId: null,
  };
  return scheduled(moved, sequence, workspace.timeZone);
}

function entryFor({ enrolment, step }: ClaimedStep, result: StepResult, now: number) {
  switch (result.kind) {
    case 'sent':
      return { ...entryAbout(enrolment, 'stepSent', now, result.text), type: step.channel };
    case 'skipped':
      return entryAbout(enrolment, result.event, now);
    case 'failed':
      return entryAbout(enrolment, 'stepFailed', now, result.detail);
  }
}
