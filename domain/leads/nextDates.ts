import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import { editBetween } from '../ops/leadEdit';
import type { Change } from '../ops/op';

export const NEXT_DATES = ['inTwoHours', 'tomorrow', 'inThreeDays', 'nextWeek'] as const;
export type NextDate = (typeof NEXT_DATES)[number];

const DAYS_AHEAD = { tomorrow: 1, inThreeDays: 3, nextWeek: 7 };
const CALLING_HOUR = 10;

/** The time that a one-tap choice of follow-up stands for: a whole minute, in this device's zone. */
export function timeOfNextDate(choice: NextDate, now: number): number {
  if (choice === 'inTwoHours') return dayjs(now).add(2, 'hour').startOf('minute').valueOf();
  return dayjs(now).add(DAYS_AHEAD[choice], 'day').hour(CALLING_HOUR).startOf('hour').valueOf();
}

/** What to save so that a lead has this follow-up: nothing, if it has it already. */
export function followUpChanges(lead: Lead, nextFollowUpAt: number | null): Change[] {
  const edit = editBetween(lead, { nextFollowUpAt });
  return edit ? [{ op: 'editLead', payload: { leadId: lead.id, ...edit } }] : [];
}
