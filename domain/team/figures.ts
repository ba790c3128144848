import type { Outcome } from '../leads/outcomes';
import type { Activity } from '../model/timeline';

/** A call with one of these outcomes reached the lead. */
export const ANSWERED_OUTCOMES: Outcome[] = ['interested', 'callBack', 'notInterested'];

/** These count what a member logged. */
export const WORK_FIGURES = ['calls', 'answered', 'meetings', 'contacts'] as const;
export type WorkFigure = (typeof WORK_FIGURES)[number];
export type MemberWork = Record<WorkFigure, number>;

/** The last two count a member's leads as they stand, whichever day they date from. */
export type DayFigure = 'calls' | 'answered' | 'meetings' | 'waiting' | 'overdue';
export type MemberDay = Record<DayFigure, number> & { memberId: string };

export const ENTRIES_PER_PAGE = 100;

export interface Entry extends Pick<Activity, 'id' | 'type' | 'at'> {
  /** Null if the lead is deleted, or is not the caller's to see. */
  details:
    | (Pick<Activity, 'leadId' | 'summary' | 'outcome' | 'durationMin'> & { leadName: string })
    | null;
}
