import type { DateRange } from '../../../domain/reports/range';
import { useFormat } from '../../hooks/useFormat';

export function useRangeText({ from, until }: DateRange): string {
  const format = useFormat();
  const [first, last] = [format.day(from), format.day(until - 1)];
  return first === last ? first : `${first} – ${last}`;
}
