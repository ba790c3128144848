import { DAY, HOUR, MINUTE } from '../time';

/**
 * A time at which words about `moment` read as they do `now`. It moves only when they would
 * change: at midnight for "Tomorrow, 10:00 am", and each hour for "Overdue 3 h".
 */
export function steadyTime(moment: number, now: number): number {
  if (now < moment) return new Date(now).setHours(0, 0, 0, 0);
  const passed = now - moment;
  const unit = [DAY, HOUR].find(each => passed >= each) ?? MINUTE;
  return now - (passed % unit);
}
