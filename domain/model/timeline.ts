import type { Lead } from './lead';

export const CONTACT_TYPES = ['call', 'meeting', 'email', 'whatsapp'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];
export type ActivityType = ContactType | 'note' | 'system';

/** firestore.rules holds activities to the same limits. */
export const ACTIVITY_LIMITS = { summary: 4000, outcome: 60, durationMin: 1440 } as const;

/** Why an automatic entry was written. The phone words it in the member's language. */
export type ActivityEvent =
  | 'enquiry'
  | 'repeatEnquiry'
  | 'imported'
  | 'merged'
  | 'wonDateCorrected'
  | 'reassigned'
  | 'restored'
  | 'enrolled'
  | 'stepSent'
  | 'stepSkippedNoAddress'
  | 'stepSkippedNoWhatsApp'
  | 'stepSkippedRepeat'
  | 'stepFailed'
  | 'sequenceResumed'
  | 'sequenceStopped'
  | 'sequenceFailed'
  | 'optedOut'
  | 'optedIn'
  | 'messageReceived'
  | 'messageSent';

export interface Activity {
  id: string;
  leadId: string;
  type: ActivityType;
  /** Null for what a member logged. */
  event: ActivityEvent | null;
  summary: string;
  outcome: string | null;
  durationMin: number | null;
  /** True for notes, which are never sent to a lead or a webhook. */
  internal: boolean;
  byMemberId: string | null;
  at: number;
}

/** The fields of a lead that a move can change, beside its stage. */
export type Standing = Pick<
  Lead,
  'status' | 'statusBeforeLost' | 'wonAt' | 'wonById' | 'lostAt' | 'lostReason' | 'nextFollowUpAt'
>;

export interface StageChange {
  id: string;
  leadId: string;
  fromStageId: string | null;
  toStageId: string;
  /** The names outlive their stages. Null where none was recorded. */
  fromStageName: string | null;
  toStageName: string | null;
  lostReason: string | null;
  /** What Undo restores. Null for a lead's first stage. */
  before: (Standing & Pick<Lead, 'lastStageChangeId'>) | null;
  byMemberId: string | null;
  at: number;
}

type ActivityDraft = Pick<Activity, 'id' | 'leadId' | 'type' | 'at'> &
  Partial<Omit<Activity, 'internal'>>;

export function newActivity(draft: ActivityDraft): Activity {
  return {
    event: null,
    summary: '',
    outcome: null,
    durationMin: null,
    byMemberId: null,
    ...draft,
    internal: draft.type === 'note',
  };
}
