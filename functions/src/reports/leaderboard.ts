import { AggregateField } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { Member } from '../../../domain/model/member';
import {
  ranked,
  type LeaderboardRow,
  type MemberResult,
} from '../../../domain/reports/leaderboard';
import type { DateRange } from '../../../domain/reports/range';
import type { Caller } from '../core/handlers';
import { readAll } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const MEMBERS_AT_ONCE = 10;

/** A member who has left is listed only for a range in which they have something to show. */
export async function rankMembers(
  _: Services,
  { data, member: caller }: Caller,
  range: DateRange,
): Promise<LeaderboardRow[]> {
  const members = (await readAll(data.members)).filter(member => oversees(caller, member.id));
  const activeIds = new Set(members.filter(member => member.active).map(member => member.id));
  const results = await pMap(members, member => resultOf(data, member, range), {
    concurrency: MEMBERS_AT_ONCE,
  });
  return ranked(
    results.filter(
      ({ memberId, won, activities }) => activeIds.has(memberId) || won + activities > 0,
    ),
  );
}

/** Firestore counts and sums from its indexes, for one read per 1,000 entries, so no lead is fetched. */
async function resultOf(
  data: WorkspaceData,
  member: Member,
  range: DateRange,
): Promise<MemberResult> {
  const [from, until] = [new Date(range.from), new Date(range.until)];
  const [deals, logged] = await Promise.all([
    data.leads
      .where('ownerId', '==', member.id)
      .where('deletedAt', '==', null)
      .where('wonAt', '>=', from)
      .where('wonAt', '<', until)
      .aggregate({ won: AggregateField.count(), wonValue: AggregateField.sum('dealValue') })
      .get(),
    data.activities
      .where('byMemberId', '==', member.id)
      .where('event', '==', null)
      .where('at', '>=', from)
      .where('at', '<', until)
      .aggregate({ activities: AggregateField.count() })
      .get(),
  ]);
  return { memberId: member.id, name: member.displayName, ...deals.data(), ...logged.data() };
}
