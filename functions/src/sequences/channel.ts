import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import type { Workspace } from '../../../domain/model/workspace';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence, Step } from '../../../domain/sequences/sequence';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

/** A step that one run has claimed, with what it takes to send it. */
export interface ClaimedStep {
  enrolment: Enrolment;
  sequence: Sequence;
  step: Step;
  lead: Lead;
  /** Undefined if the lead's owner is no longer active. */
  owner: Member | undefined;
  workspace: Workspace;
  /** The lead's email or phone, as the step's channel needs. Null if it has none that works. */
  address: string | null;
}

export interface StepFailure {
  kind: 'failed';
  detail: string;
  isFinal: boolean;
  /** How long the service wants to be left before the next try. */
  leastWait?: number;
}

export type StepResult =
  | { kind: 'sent'; text: string }
  | { kind: 'skipped'; event: 'stepSkippedNoAddress' | 'stepSkippedNoWhatsApp' }
  | StepFailure;

/** Sends one step. If it rejects, nobody knows whether the step went, so it is not sent again. */
export type Channel = (
  services: Services,
  data: WorkspaceData,
  claimed: ClaimedStep & { address: string },
) => Promise<StepResult>;
