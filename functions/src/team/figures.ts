import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import { byId } from '../../../domain/lists';
import { refuse } from '../../../domain/refusal';
import { seesFiguresOf } from '../../../domain/reports/credit';
import type { DateRange } from '../../../domain/reports/range';
import {
  ENTRIES_PER_PAGE,
  type Entry,
  type MemberDay,
  type MemberWork,
  type WorkFigure,
} from '../../../domain/team/figures';
import type { Caller } from '../core/handlers';
import { readAll, readExisting, readOne } from '../core/records';
import type { Services } from '../services';
import { countOf, entriesBehind, overdueLeads, waitingLeads } from './counts';

const MEMBERS_AT_ONCE = 20;

/** The phone names the members, whom it knows already, so none is read here. */
export function countTeamDay(
  { clock }: Services,
  { data, member }: Caller,
  { memberIds, day }: { memberIds: string[]; day: DateRange },
): Promise<MemberDay[]> {
  if (!memberIds.every(id => oversees(member, id))) throw refuse('notAllowed');
  const now = clock();

  async function countDay(memberId: string): Promise<MemberDay> {
    const [calls, answered, meetings, waiting, overdue] = await Promise.all([
      countOf(entriesBehind(data, memberId, 'calls', day)),
      countOf(entriesBehind(data, memberId, 'answered', day)),
      countOf(entriesBehind(data, memberId, 'meetings', day)),
      countOf(waitingLeads(data).where('ownerId', '==', memberId)),
      countOf(overdueLeads(data, now).where('ownerId', '==', memberId)),
    ]);
    return { memberId, calls, answered, meetings, waiting, overdue };
  }
  return pMap(new Set(memberIds), countDay, { concurrency: MEMBERS_AT_ONCE });
}

interface Span {
  memberId: string;
  range: DateRange;
}

export async function countWork(
  _: Services,
  caller: Caller,
  { memberId, range }: Span,
): Promise<MemberWork> {
  await checkSeesFiguresOf(caller, memberId);
  const count = (figure: WorkFigure) =>
    countOf(entriesBehind(caller.data, memberId, figure, range));
  const [calls, answered, meetings, contacts] = await Promise.all([
    count('calls'),
    count('answered'),
    count('meetings'),
    count('contacts'),
  ]);
  return { calls, answered, meetings, contacts };
}

/** An entry on a lead that has left the caller's team still counts, but tells only its kind and time. */
export async function findEntries(
  _: Services,
  caller: Caller,
  input: Span & { figure: WorkFigure; after: { at: number; id: string } | null },
): Promise<Entry[]> {
  const { data, member } = caller;
  const { memberId, figure, range, after } = input;
  await checkSeesFiguresOf(caller, memberId);

  const all = entriesBehind(data, memberId, figure, range).orderBy('__name__', 'desc');
  const rest = after ? all.startAfter(new Date(after.at), after.id) : all;
  const activities = await readAll(rest.limit(ENTRIES_PER_PAGE));
  const leadIds = activities.map(activity => activity.leadId);
  const leads = byId((await readExisting(data.leads, leadIds)).map(lead => lead.data()));

  return activities.map(({ id, type, at, leadId, summary, outcome, durationMin }) => {
    const lead = leads.get(leadId);
    const isSeen = lead?.deletedAt === null && oversees(member, lead.ownerId);
    const details = isSeen ? { leadId, leadName: lead.name, summary, outcome, durationMin } : null;
    return { id, type, at, details };
  });
}

async function checkSeesFiguresOf({ data, member }: Caller, memberId: string) {
  const other = await readOne(data.members.doc(memberId));
  if (!other || !seesFiguresOf(member, other)) throw refuse('notAllowed');
}
