import type { Query } from 'firebase-admin/firestore';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { asRecords, readAll, readOne } from '../core/records';
import { wallClockIn } from '../core/timeZones';
import type { WorkspaceData } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';
import { countOf, overdueLeads, waitingLeads } from '../team/counts';
import { deletedLeadIdsOf } from './deletedLeads';
import { sendAlert } from './sendAlert';
import { sinceLastRun } from './sinceLastRun';

/** Tells each member whose summary time has come, in their own zone, what they and their team have overdue. */
export function sendOverdueSummaries(services: Services, now: number): Promise<void> {
  const members = services.db
    .collectionGroup('members')
    .withConverter(asRecords<Member>())
    .where('active', '==', true);

  return sinceLastRun(services.db, 'sendOverdueSummaries', now, async run => {
    for await (const timeZone of timeZonesOf(members)) {
      for (const { day, after, until } of timesPassedIn(timeZone, run.since, now)) {
        const due = members
          .where('timeZone', '==', timeZone)
          .where('notify.summaryTime', '>', after)
          .where('notify.summaryTime', '<=', until)
          .orderBy('notify.summaryTime');
        await run.forEach(due, (member, data) =>
          summarise(services, data, member.data(), day, now),
        );
      }
    }
  });
}

/** Skips through the index from one zone to the next: a read for each zone, not for each member. */
async function* timeZonesOf(members: Query<Member>) {
  const firstInZone = members.orderBy('timeZone').limit(1);
  let [member] = await readAll(firstInZone);
  while (member) {
    yield member.timeZone;
    [member] = await readAll(firstInZone.startAfter(member.timeZone));
  }
}

/** The times of day that a zone went through in a span of under a day, split at its midnight. */
function timesPassedIn(timeZone: string, since: number, now: number) {
  const start = wallClockIn(timeZone, since);
  const end = wallClockIn(timeZone, now);
  if (start.day === end.day) return [{ day: end.day, after: start.time, until: end.time }];
  return [
    { day: start.day, after: start.time, until: '23:59' },
    { day: end.day, after: '', until: end.time },
  ];
}

async function summarise(
  services: Services,
  data: WorkspaceData,
  member: Member,
  day: string,
  now: number,
) {
  const id = `summary-${day}`;
  // A run that takes over from one that was cut off counts nobody's work again.
  if (await readOne(data.notificationsOf(member.id).doc(id))) return;

  const [followUps, tasks, teamFollowUps, enquiries] = await Promise.all([
    countOf(overdueLeads(data, now).where('ownerId', '==', member.id)),
    countOverdueTasks(data, member, now),
    countInTeam(member, overdueLeads(data, now)),
    countInTeam(member, waitingLeads(data)),
  ]);
  const ofTeam = teamFollowUps + enquiries > 0 && { team: { followUps: teamFollowUps, enquiries } };
  if (followUps + tasks === 0 && !ofTeam) return;
  await sendAlert(services, data, member, {
    id,
    kind: 'overdueSummary',
    params: { followUps, tasks, ...ofTeam },
    leadId: null,
  });
}

/** How many of the leads belong to others whom the member oversees. */
async function countInTeam({ id, role, teamIds }: Member, leads: Query<Lead>): Promise<number> {
  if (role === 'agent') return 0;
  if (role === 'admin') {
    const [all, own] = await Promise.all([
      countOf(leads),
      countOf(leads.where('ownerId', '==', id)),
    ]);
    return Math.max(0, all - own);
  }
  const counts = await Promise.all(
    chunksOf(teamIds, VALUES_PER_QUERY).map(ids => countOf(leads.where('ownerId', 'in', ids))),
  );
  return counts.reduce((sum, count) => sum + count, 0);
}

async function countOverdueTasks(data: WorkspaceData, member: Member, now: number) {
  const tasks = await readAll(
    data.tasks
      .where('assigneeId', '==', member.id)
      .where('done', '==', false)
      .where('dueAt', '<=', new Date(now)),
  );
  const deletedLeadIds = await deletedLeadIdsOf(data, tasks);
  return tasks.filter(({ leadId }) => leadId === null || !deletedLeadIds.includes(leadId)).length;
}
