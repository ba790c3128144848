import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { minutesUntilWelcome } from '../../../domain/alerts/times';
import type { Workspace } from '../../../domain/model/workspace';
import { ended, stepsAhead, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence, Step } from '../../../domain/sequences/sequence';
import { HOUR, MINUTE } from '../../../domain/time';
import { wallClockIn } from '../core/timeZones';

dayjs.extend(utc);
dayjs.extend(timezone);

export type Hours = Pick<Workspace, 'timeZone' | 'sendingHours'>;

/** A first step that is held up for longer no longer answers anything that the person just did. */
const PROMPT_FOR = HOUR;

/** The enrolment with its next step timed, or done if it has had them all. */
export function scheduled(enrolment: Enrolment, sequence: Sequence, hours: Hours): Enrolment {
  const ahead = stepsAhead(enrolment, sequence);
  const stepIndex = enrolment.passedStepIds.length;
  const counted = {
    ...enrolment,
    sequenceName: sequence.name,
    stepIndex,
    stepCount: stepIndex + ahead.length,
  };
  const [next] = ahead;
  if (!next) return ended(counted, 'done');

  const { lastStepAt } = enrolment;
  const isAtOnce = goesAtAnyHour(enrolment, next, lastStepAt);
  return {
    ...counted,
    nextRunAt: isAtOnce ? lastStepAt : dueAt(lastStepAt, next.delayDays, hours),
  };
}

/** An undelayed first step answers an enquiry, which can come at any hour. */
export function goesAtAnyHour({ passedStepIds, enrolledAt }: Enrolment, step: Step, now: number) {
  return passedStepIds.length === 0 && step.delayDays === 0 && now - enrolledAt < PROMPT_FOR;
}

/** `at` itself if it is within the sending hours, or else when they next begin. */
export function withinHours(at: number, { timeZone, sendingHours }: Hours): number {
  const day = { dayStart: sendingHours.start, dayEnd: sendingHours.end };
  const wait = minutesUntilWelcome(day, wallClockIn(timeZone, at).time);
  return wait === 0 ? at : (Math.floor(at / MINUTE) + wait) * MINUTE;
}

/** Converting between zones is slow, and the leads of one turn all ask the same. */
let lastAnswer = { question: '', at: 0 };

function dueAt(after: number, days: number, hours: Hours): number {
  const { timeZone, sendingHours } = hours;
  const question = [after, days, timeZone, sendingHours.start, sendingHours.end].join();
  if (question !== lastAnswer.question)
    lastAnswer = { question, at: withinHours(daysLater(after, days, timeZone), hours) };
  return lastAnswer.at;
}

/** The same time of day, even where the clocks change in between. */
function daysLater(at: number, days: number, timeZone: string): number {
  if (days === 0) return at;
  const onTheClock = dayjs(at).tz(timeZone).add(days, 'day').format('YYYY-MM-DD HH:mm:ss.SSS');
  return dayjs.tz(onTheClock, timeZone).valueOf();
}
