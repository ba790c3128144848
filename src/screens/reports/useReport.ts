import { useMemo } from 'react';
import type { LeadFilter } from '../../../domain/leads/filter';
import { winnerIdsFor } from '../../../domain/reports/credit';
import { presetRange, type DateRange } from '../../../domain/reports/range';
import { useTeam } from '../../context/team';
import { useScreenSelector } from '../../hooks/useStore';
import { selectReport } from '../../store/selectors/reports';
import { useMovedWins } from './useMovedWins';

/** The figures of one member or, given null, of all whom this member oversees, and filters for their leads. */
export function useReport(range: DateRange, memberId: string | null, now: number) {
  const { me, members } = useTeam();
  const { from, until } = range;
  const trend = presetRange('last12Months', now);
  const movedWins = useMovedWins('reports', {
    from: Math.min(from, trend.from),
    until: trend.until,
  });

  // The same for as long as the dates are, so a new minute walks no leads.
  const scope = useMemo(() => {
    const winnerIds = memberId === null ? winnerIdsFor(me, members) : [memberId];
    return { from, until, now: trend.until - 1, ownerId: memberId, winnerIds };
  }, [from, until, trend.until, memberId, me, members]);

  const created: LeadFilter = { created: range, ...(memberId && { ownerIds: [memberId] }) };
  const won: LeadFilter = { won: range, ...(scope.winnerIds && { wonByIds: scope.winnerIds }) };
  const report = useScreenSelector(state => selectReport(state, movedWins, scope));
  return { report, filters: { created, won } };
}
