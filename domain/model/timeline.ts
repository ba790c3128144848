export const CONTACT_TYPES = ['call', 'meeting', 'email', 'whatsapp'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];
export type ActivityType = ContactType | 'note' | 'system';

/** firestore.rules holds activities to the same limits. */
export const ACTIVITY_LIMITS = { summary: 4000, outcome: 60, durationMin: 1440 } as const;

/** Why an automatic entry was written. The phone words it in the member's language. */
export type ActivityEvent =
  | 'enquiry'
  | 'repeatEnquiry'
  | 'reassigned'
  | 'restored'
  | 'enrolled'
  | 'stepSent'
  | 'stepSkippedNoAddress'
  | 'stepSkippedNoWhatsApp'
  | 'stepFailed'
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

export interface StageChange {
  id: string;
  leadId: string;
  fromStageId: string | null;
  toStageId: string;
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
