import dayjs, { type Dayjs } from 'dayjs';

/** From `from` until before `until`. */
export interface DateRange {
  from: number;
  until: number;
}

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'last7Days',
  'last30Days',
  'thisQuarter',
  'financialYear',
  'last12Months',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** India's financial year starts in April. Months count from 0. */
const APRIL = 3;

/** Whole days, in this device's zone. A week starts on Monday. */
export function presetRange(preset: RangePreset, now: number): DateRange {
  const today = dayjs(now).startOf('day');
  const month = today.startOf('month');
  switch (preset) {
    case 'today':
      return lasting(today, 1, 'day');
    case 'yesterday':
      return lasting(today.subtract(1, 'day'), 1, 'day');
    case 'thisWeek':
      return lasting(today.subtract((today.day() + 6) % 7, 'day'), 7, 'day');
    case 'thisMonth':
      return lasting(month, 1, 'month');
    case 'lastMonth':
      return lasting(month.subtract(1, 'month'), 1, 'month');
    case 'last7Days':
      return lasting(today.subtract(6, 'day'), 7, 'day');
    case 'last30Days':
      return lasting(today.subtract(29, 'day'), 30, 'day');
    case 'thisQuarter':
      return lasting(month.subtract(month.month() % 3, 'month'), 3, 'month');
    case 'financialYear':
      return lasting(month.subtract((month.month() - APRIL + 12) % 12, 'month'), 12, 'month');
    case 'last12Months':
      return lasting(month.subtract(11, 'month'), 12, 'month');
  }
}

/** The days on which the two times fall, and those between. */
export function rangeOfDays(first: number, last: number): DateRange {
  return {
    from: dayjs(first).startOf('day').valueOf(),
    until: dayjs(last).startOf('day').add(1, 'day').valueOf(),
  };
}

export function isWithin(range: DateRange, at: number): boolean {
  return at >= range.from && at < range.until;
}

function lasting(start: Dayjs, count: number, unit: 'day' | 'month'): DateRange {
  return { from: start.valueOf(), until: start.add(count, unit).valueOf() };
}
