import { presetRange } from '../../../domain/reports/range';
import type { MonthFigures } from '../../../domain/team/targets';
import { useScreenSelector } from '../../hooks/useStore';
import { selectMonthByMember } from '../../store/selectors/reports';
import { useMovedWins } from '../reports/useMovedWins';

/** What each member has won this month and still expects, by member id. */
export function useMonth(now: number): ReadonlyMap<string, MonthFigures> {
  const month = presetRange('thisMonth', now);
  const movedWins = useMovedWins('month', month);
  return useScreenSelector(state => selectMonthByMember(state, movedWins, month.from));
}
