import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { ended, stepsAhead, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence } from '../../../domain/sequences/sequence';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The enrolment with its next step timed, or done if it has had them all. */
export function scheduled(enrolment: Enrolment, sequence: Sequence, timeZone: string): Enrolment {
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
  return { ...counted, nextRunAt: daysLater(enrolment.lastStepAt, next.delayDays, timeZone) };
}

/** Converting between zones is slow, and the leads of one turn all ask the same. */
let lastAnswer = { question: '', at: 0 };

/** The same time of day, even where the clocks change in between. */
function daysLater(at: number, days: number, timeZone: string): number {
  if (days === 0) return at;
  const question = `${at} ${days} ${timeZone}`;
  if (question !== lastAnswer.question) {
    const onTheClock = dayjs(at).tz(timeZone).add(days, 'day').format('YYYY-MM-DD HH:mm:ss.SSS');
    lastAnswer = { question, at: dayjs.tz(onTheClock, timeZone).valueOf() };
  }
  return lastAnswer.at;
}
