import { useCallback, useMemo } from 'react';
import { listMovedWins } from '../../../domain/reports/calls';
import { winnerIdsFor, type Win } from '../../../domain/reports/credit';
import type { DateRange } from '../../../domain/reports/range';
import { callServer } from '../../api/callServer';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { keptAnswer, useKeptAnswer } from '../team/useKeptAnswer';

const KEPT = {
  month: keptAnswer<Win[]>('movedWinsOfMonth'),
  reports: keptAnswer<Win[]>('movedWinsOfReports'),
};
const NONE: Win[] = [];

/** The wins that count for this member although their leads have left the phone. */
export function useMovedWins(purpose: keyof typeof KEPT, { from, until }: DateRange): Win[] {
  const backend = useBackend();
  const { me, members } = useTeam();
  const winnerIds = useMemo(() => winnerIdsFor(me, members), [me, members]);

  const { answer } = useKeptAnswer(
    KEPT[purpose],
    JSON.stringify([winnerIds, from, until]),
    useCallback(
      async () =>
        winnerIds
          ? callServer(backend, listMovedWins, { winnerIds, range: { from, until } })
          : NONE,
      [backend, winnerIds, from, until],
    ),
  );
  return winnerIds && answer?.data.length ? answer.data : NONE;
}
