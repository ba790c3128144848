import type { Query } from 'firebase-admin/firestore';
import { isOverdue } from '../../../domain/leads/followUp';
import type { Member } from '../../../domain/model/member';
import { asRecords, pagesOf, readAll, readOne } from '../core/records';
import { wallClockIn } from '../core/timeZones';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { deletedLeadIdsOf } from './deletedLeads';
import { sendAlert } from './sendAlert';
import { sinceLastRun } from './sinceLastRun';

/** Each follow-up counted is a read, so beyond this many the summary says "at least". */
const ENOUGH_FOLLOW_UPS = 100;

/** Tells each member whose summary time has come, in their own zone, what they have overdue. */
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

  const [{ followUps }, tasks] = await Promise.all([
    countOverdueFollowUps(data, member, now),
    countOverdueTasks(data, member, now),
  ]);
  if (followUps + tasks === 0) return;
  await sendAlert(services, data, member, {
    id,
    kind: 'overdueSummary',
    params: { followUps, tasks },
    leadId: null,
  });
}

/** A query cannot tell whether a contact has met a follow-up, so the leads are read. */
async function countOverdueFollowUps(data: WorkspaceData, member: Member, now: number) {
  const past = data.leads
    .where('ownerId', '==', member.id)
    .where('deletedAt', '==', null)
    .where('nextFollowUpAt', '<=', new Date(now))
    .orderBy('nextFollowUpAt', 'desc');

  let followUps = 0;
  for await (const page of pagesOf(past, ENOUGH_FOLLOW_UPS)) {
    followUps += page.filter(lead => isOverdue(lead.data(), now)).length;
    if (followUps >= ENOUGH_FOLLOW_UPS) return { followUps, hasMore: true };
  }
  return { followUps, hasMore: false };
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
