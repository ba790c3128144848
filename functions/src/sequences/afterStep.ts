import { ended, type Enrolment } from '../../../domain/sequences/enrolment';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { HOUR, MINUTE } from '../../../domain/time';
import { entryAbout, quietly, type EnrolmentChange } from './changeEnrolments';
import type { ClaimedStep, StepFailure, StepHold, StepResult } from './channel';
import { scheduled } from './schedule';

/** The waits after a step's first and second failure. The third is the last. */
const BACKOFF = [15 * MINUTE, 2 * HOUR];

type Around = Pick<ClaimedStep, 'enrolment' | 'sequence' | 'owner' | 'workspace'>;

/** What a step's result does to its enrolment, which `latest` gives as it now stands. */
export function afterStep(
  latest: Enrolment,
  claimed: ClaimedStep,
  result: StepResult,
  now: number,
): EnrolmentChange {
  const { step, sequence, workspace } = claimed;
  const entries = entriesFor(claimed, result, now);
  const isStillClaimed = latest.claimedStepId === step.id;

  if (result.kind === 'failed' || result.kind === 'held') {
    const change = isStillClaimed ? afterSetback(latest, result, now) : quietly(latest);
    return { ...change, entries: [...entries, ...change.entries] };
  }
  if (isStillClaimed)
    return { enrolment: scheduled(passed(latest, step.id, now), sequence, workspace), entries };
  // One that was stopped meanwhile may be resumed, and must not send this step again.
  const isStopped = latest.status === 'stopped';
  return { enrolment: isStopped ? passed(latest, step.id, now) : latest, entries };
}

/** Holds an enrolment's next step, or counts a failure against it and tries again or gives up. */
export function afterSetback(
  enrolment: Enrolment,
  setback: StepFailure | StepHold,
  now: number,
): EnrolmentChange {
  const unclaimed = { ...enrolment, claimedStepId: null };
  if (setback.kind === 'held')
    return quietly(unclaimed, { heldBy: setback.by, nextRunAt: now + setback.wait });

  const failed = { ...unclaimed, failures: enrolment.failures + 1 };
  const wait = setback.isFinal ? undefined : BACKOFF[enrolment.failures];
  if (wait) return quietly(failed, { nextRunAt: now + Math.max(wait, setback.leastWait ?? 0) });
  return {
    enrolment: ended(failed, 'failed'),
    entries: [entryAbout(enrolment, 'sequenceFailed', now)],
  };
}

/** A crash left the step claimed. It may have gone, and a missed message does less harm than a repeat. */
export function afterInterruption(
  { enrolment, sequence, owner, workspace }: Around,
  stepId: string,
  now: number,
): EnrolmentChange {
  const { unconfirmed } = SEQUENCE_WORDING[owner?.language ?? 'en'];
  return {
    enrolment: scheduled(passed(enrolment, stepId, now), sequence, workspace),
    entries: [entryAbout(enrolment, 'stepFailed', now, unconfirmed)],
  };
}

function passed(enrolment: Enrolment, stepId: string, now: number): Enrolment {
  const passedStepIds = [...enrolment.passedStepIds, stepId];
  return {
    ...enrolment,
    passedStepIds,
    stepIndex: passedStepIds.length,
    lastStepAt: now,
    failures: 0,
    claimedStepId: null,
  };
}

function entriesFor({ enrolment, step }: ClaimedStep, result: StepResult, now: number) {
  switch (result.kind) {
    case 'sent':
      return [{ ...entryAbout(enrolment, 'stepSent', now, result.text), type: step.channel }];
    case 'skipped':
      return [entryAbout(enrolment, result.event, now)];
    case 'failed':
      return [entryAbout(enrolment, 'stepFailed', now, result.detail)];
    case 'held':
      return [];
  }
}
