import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import { refuse } from '../../../domain/refusal';
import { seesFiguresOf, type Win } from '../../../domain/reports/credit';
import type { DateRange } from '../../../domain/reports/range';
import type { Caller } from '../core/handlers';
import { readAll } from '../core/records';
import type { Services } from '../services';
import { readMembers } from '../team/members';

export async function findMovedWins(
  _: Services,
  { data, member }: Caller,
  { winnerIds, range }: { winnerIds: string[]; range: DateRange },
): Promise<Win[]> {
  const ids = [...new Set(winnerIds)];
  const leaverIds = ids.filter(id => !oversees(member, id));
  const leavers = (await readMembers(data, leaverIds)).filter(each => seesFiguresOf(member, each));
  if (leavers.length < leaverIds.length) throw refuse('notAllowed');

  const won = data.leads
    .where('deletedAt', '==', null)
    .where('wonAt', '>=', new Date(range.from))
    .where('wonAt', '<', new Date(range.until))
    .orderBy('wonAt');
  const reassigned = await pMap(
    ids,
    id => readAll(won.where('wonById', '==', id).where('ownerId', '!=', id)),
    { concurrency: 20 },
  );
  return reassigned
    .flat()
    .filter(lead => !oversees(member, lead.ownerId))
    .map(({ wonAt, wonById, dealValue, source }) => ({ wonAt, wonById, dealValue, source }));
}
