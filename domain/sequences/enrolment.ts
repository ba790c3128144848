import type { Lead } from '../model/lead';
import type { Sequence, Step } from './sequence';

/** What about a lead rules out any sequence. */
export type Bar = 'deleted' | 'optedOut' | 'won' | 'lost';

export type StopReason = Bar | 'replied' | 'byMember' | 'sequenceDeleted' | 'moveUndone';

/** Why a step waits. None is the lead's fault, so none counts as a failure. */
export type Hold =
  'addressUnproved' | 'mailCapReached' | 'mailRefused' | 'whatsAppDown' | 'needsTemplate';

/** A lead has one for each sequence. */
export interface Enrolment {
  id: string;
  leadId: string;
  sequenceId: string;
  /** A copy, which outlasts the sequence. */
  sequenceName: string;
  status: 'active' | 'done' | 'stopped' | 'failed';
  stopReason: StopReason | null;
  /** The steps that were sent or skipped. */
  passedStepIds: string[];
  /** The next step's place among the `stepCount` that this lead gets, from zero. */
  stepIndex: number;
  stepCount: number;
  enrolledAt: number;
  /** The next step's delay counts from here. */
  lastStepAt: number;
  /** Null once it has ended. */
  nextRunAt: number | null;
  /** How often the next step has failed. */
  failures: number;
  /** Set while a run is sending that step. */
  claimedStepId: string | null;
  heldBy: Hold | null;
  /** A member chose to send it to an address that had had it before. */
  isRepeat: boolean;
  /** The move that began it, and the move or status edit that stopped it. Undoing one takes that back. */
  begunByMoveId: string | null;
  stoppedByChangeId: string | null;
}

/** However a sequence is edited, a lead gets the steps it has not had, in their present order. */
export function stepsAhead(
  enrolment: Pick<Enrolment, 'passedStepIds'>,
  sequence: Sequence,
): Step[] {
  return sequence.steps.filter(step => !enrolment.passedStepIds.includes(step.id));
}

/** A failed enrolment can be resumed, so whatever stops a running one stops it too. */
export const UNFINISHED: Enrolment['status'][] = ['active', 'failed'];

export function isUnfinished({ status }: Enrolment): boolean {
  return UNFINISHED.includes(status);
}

export function barTo(lead: Lead, hasAddressOptedOut: boolean): Bar | null {
  if (lead.deletedAt !== null) return 'deleted';
  if (hasAddressOptedOut || lead.optedOutAt !== null) return 'optedOut';
  if (lead.wonAt !== null) return 'won';
  return lead.lostAt !== null || lead.status === 'lost' ? 'lost' : null;
}

export function ended(
  enrolment: Enrolment,
  status: Exclude<Enrolment['status'], 'active'>,
  stopReason: StopReason | null = null,
): Enrolment {
  return { ...enrolment, status, stopReason, nextRunAt: null, claimedStepId: null, heldBy: null };
}
