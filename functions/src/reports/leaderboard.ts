import pMap from 'p-map';
import type { Member } from '../../../domain/model/member';
import { ranked, type LeaderboardRow } from '../../../domain/reports/leaderboard';
import type { DateRange } from '../../../domain/reports/range';
import type { Caller } from '../core/handlers';
import { readAll } from '../core/records';
import type { Services } from '../services';
import { countOf, entriesBehind, sumWins } from '../team/counts';
import { readMembers } from '../team/members';
import { creditStoredWins } from '../upgrade/upgradeStoredLeads';

const MEMBERS_AT_ONCE = 50;

/** A member who has left is listed only for a range in which they have something to show. */
export async function rankMembers(
  _: Services,
  caller: Caller,
  range: DateRange,
): Promise<LeaderboardRow[]> {
  const { data } = caller;
  const [members] = await Promise.all([readRanked(caller), creditStoredWins(data)]);

  async function resultOf({ id: memberId, displayName: name, active }: Member) {
    const [wins, activities] = await Promise.all([
      sumWins(data, memberId, range),
      countOf(entriesBehind(data, memberId, 'contacts', range)),
    ]);
    return active || wins.won + activities > 0 ? [{ memberId, name, ...wins, activities }] : [];
  }
  return ranked((await pMap(members, resultOf, { concurrency: MEMBERS_AT_ONCE })).flat());
}

async function readRanked({ data, member }: Caller): Promise<Member[]> {
  if (member.role === 'admin') return readAll(data.members);
  const [team, leavers] = await Promise.all([
    readMembers(data, member.teamIds),
    readAll(data.members.where('lastManagerId', '==', member.id)),
  ]);
  return [member, ...team, ...leavers.filter(other => !other.active)];
}
