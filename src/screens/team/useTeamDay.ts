import { useCallback, useMemo } from 'react';
import { assignableMembers } from '../../../domain/access';
import type { Member } from '../../../domain/model/member';
import { presetRange, type DateRange } from '../../../domain/reports/range';
import { isAway } from '../../../domain/team/away';
import { readTeamDay } from '../../../domain/team/calls';
import type { MemberDay } from '../../../domain/team/figures';
import { callServer } from '../../api/callServer';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { keptAnswer, useKeptAnswer } from './useKeptAnswer';

const kept = keptAnswer<{ day: DateRange; counts: MemberDay[] }>('teamDay');

export interface DayRow {
  member: Member;
  counts: MemberDay;
  /** The day that was counted, which offline may not be today. */
  day: DateRange;
}

export type TeamDay = ReturnType<typeof useTeamDay>;

/** The last figures of everyone whom the member oversees, those who most need attention first. */
export function useTeamDay(now: number) {
  const backend = useBackend();
  const { me, members } = useTeam();
  const team = useMemo(() => assignableMembers(me, members), [me, members]);
  const { from, until } = presetRange('today', now);

  const { answer, ...loading } = useKeptAnswer(
    kept,
    JSON.stringify([team.map(member => member.id), from]),
    useCallback(async () => {
      const day = { from, until };
      const memberIds = team.map(member => member.id);
      return { day, counts: await callServer(backend, readTeamDay, { memberIds, day }) };
    }, [backend, team, from, until]),
  );
  if (!answer) return { ...loading, data: undefined };

  const rows = team.flatMap((member): DayRow[] => {
    const counts = answer.data.counts.find(each => each.memberId === member.id);
    return counts ? [{ member, counts, day: answer.data.day }] : [];
  });
  const stranded = ({ member, counts }: DayRow) => (isAway(member, now) ? counts.waiting : 0);
  const undone = ({ counts }: DayRow) => counts.waiting + counts.overdue;
  rows.sort((a, b) => stranded(b) - stranded(a) || undone(b) - undone(a));
  return { ...loading, data: { rows, at: answer.at } };
}
