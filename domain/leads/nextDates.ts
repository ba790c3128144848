import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import { editBetween } from '../ops/leadEdit';
import type { Change } from '../ops/op';

export const NEXT_DATES = [
  'inTwoHours',
  'tomorrow',
  'inThreeDays',
  'nextWeek',
  'inTwoWeeks',
  'nextMonth',
] as const;
export type NextDate = (typeof NEXT_DATES)[number];

const AHEAD = {
  tomorrow: [1, 'day'],
  inThreeDays: [3, 'day'],
  nextWeek: [1, 'week'],
  inTwoWeeks: [2, 'week'],
  nextMonth: [1, 'month'],
} as const;
const CALLING_HOUR = 10;
const LAST_HOUR_FOR_RETRY = 17;

/** The time that a one-tap choice of follow-up stands for: a whole minute, in this device's zone. */
export function timeOfNextDate(choice: NextDate, now: number): number {
  if (choice === 'inTwoHours') return dayjs(now).add(2, 'hour').startOf('minute').valueOf();
  const [count, unit] = AHEAD[choice];
  return dayjs(now).add(count, unit).hour(CALLING_HOUR).startOf('hour').valueOf();
}

/** When to ring again after no answer: in two hours, unless that is 8 pm or later. */
export function timeOfRetry(now: number): number {
  return timeOfNextDate(dayjs(now).hour() <= LAST_HOUR_FOR_RETRY ? 'inTwoHours' : 'tomorrow', now);
}

/** What to save so that a lead has this follow-up: nothing, if it has it already. */
export function followUpChanges(lead: Lead, nextFollowUpAt: number | null): Change[] {
  const edit = editBetween(lead, { nextFollowUpAt });
  return edit ? [{ op: 'editLead', payload: { leadId: lead.id, ...edit } }] : [];
}
