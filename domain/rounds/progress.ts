import type { Lead } from '../model/lead';

/** A round is stored afresh at each step, so it cannot be as long as any list. */
export const MAX_ROUND_LEADS = 1000;

export interface RoundProgress {
  /** Those still to come, starting with the one whose turn it is. */
  waiting: Lead[];
  done: number;
  skipped: number;
}
