import type { Lead } from '../model/lead';
import { isWithin, type DateRange } from './range';

export interface ReasonCount {
  /** Null counts the leads for which none was given. */
  reason: string | null;
  count: number;
}

/** Why leads were lost in a range, commonest first. */
export function countLostReasons(leads: readonly Lead[], range: DateRange): ReasonCount[] {
  const counts = new Map<string | null, number>();
  for (const { lostAt, lostReason } of leads) {
    if (isWithin(range, lostAt)) counts.set(lostReason, (counts.get(lostReason) ?? 0) + 1);
  }
  return [...counts]
    .map(([reason, count]) => ({ reason, count }))
    .sort((a, b) => b.count - a.count);
}
