import type { MessageContext } from '../../../domain/leads/placeholders';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import type { Workspace } from '../../../domain/model/workspace';
import type { Enrolment, Hold } from '../../../domain/sequences/enrolment';
import type { Sequence, Step } from '../../../domain/sequences/sequence';
import { languageOf } from '../../../domain/sequences/wording';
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
  /** The step's result, if that is known without sending anything. */
  obstacle: StepResult | null;
}

export type SendableStep = ClaimedStep & { address: string; obstacle: null };

export function isSendable(claimed: ClaimedStep): claimed is SendableStep {
  return claimed.address !== null && claimed.obstacle === null;
}

/** What fills the placeholders of a message that reads as `text` does. */
export function contextFor(
  { lead, owner, workspace }: Pick<ClaimedStep, 'lead' | 'owner' | 'workspace'>,
  text: string,
): MessageContext {
  return { lead, ownerName: owner?.displayName ?? '', workspace, language: languageOf(text) };
}

export interface StepFailure {
  kind: 'failed';
  detail: string;
  isFinal: boolean;
  /** How long the service wants to be left before the next try. */
  leastWait?: number;
}

export interface StepHold {
  kind: 'held';
  by: Hold;
  /** How long until it is tried again, unless something releases it sooner. */
  wait: number;
  /** The service's own status, for an Admin to pass on. */
  detail?: string;
}

export type StepResult =
  | { kind: 'sent'; text: string }
  | {
      kind: 'skipped';
      event: 'stepSkippedNoAddress' | 'stepSkippedNoWhatsApp' | 'stepSkippedRepeat';
    }
  | StepHold
  | StepFailure;

/** Sends one step. If it rejects, nobody knows whether the step went, so it is not sent again. */
export type Channel = (
  services: Services,
  data: WorkspaceData,
  claimed: SendableStep,
) => Promise<StepResult>;

/** `down` is a number whose whole account has lately been refused. */
export type WhatsAppState = 'absent' | 'ready' | 'down';

/** How sequences reach a workspace's WhatsApp number. */
export interface WhatsAppLine {
  stateOf(data: WorkspaceData, now: number): Promise<WhatsAppState>;
  send: Channel;
}
