import { planMove, withFirstStageChange } from '../../domain/leads/lifecycle';
import { isClosed } from '../../domain/leads/standing';
import { tracesOf } from '../../domain/leads/traces';
import type { Lead } from '../../domain/model/lead';
import { newTask, type Task } from '../../domain/model/task';
import { newActivity, type Activity, type StageChange } from '../../domain/model/timeline';
import { firstOpenStage, type Stage } from '../../domain/model/workspace';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { midnightBefore } from './india';
import { createRandom, type Random } from './random';

const FIRST_CALLS = [
  { outcome: 'interested', summary: 'Wants a 2 BHK near the metro, ready to move in.' },
  { outcome: 'interested', summary: 'Looking for a corner flat above the fifth floor.' },
  { outcome: 'callBack', summary: 'In a meeting. Asked for a call after 6 pm.' },
  { outcome: 'noAnswer', summary: '' },
];
const LATEST_CALLS = {
  open: [
    { outcome: 'interested', summary: 'Will visit on Sunday with the family.' },
    { outcome: 'interested', summary: 'Asked for the cost sheet and the floor plan.' },
    { outcome: 'interested', summary: 'Loan is pre-approved. Comparing two projects.' },
    { outcome: 'interested', summary: 'Liked the east-facing flat. Wants covered parking.' },
    { outcome: 'callBack', summary: 'Travelling until next week.' },
    { outcome: 'callBack', summary: 'Needs to talk it over at home first.' },
    { outcome: 'callBack', summary: 'Will decide if we waive the floor rise.' },
  ],
  won: [{ outcome: 'interested', summary: 'Token paid. Agreement next week.' }],
  lost: [{ outcome: 'notInterested', summary: 'Has dropped the plan for now.' }],
};
const TASKS = [
  { kind: 'visit', title: 'Show the sample flat', place: 'Sahyadri Heights, Baner' },
  { kind: 'visit', title: 'Second visit, with parents', place: 'Green Meadows, Wakad' },
  { kind: 'meeting', title: 'Settle the price', place: 'Our office, FC Road' },
  { kind: 'call', title: 'Ask about the loan sanction' },
  { kind: 'todo', title: 'Send the cost sheet' },
  { kind: 'todo', title: 'Collect KYC papers' },
  { kind: 'todo', title: 'Share the loan offer' },
] as const;

/** What a team would have logged and planned around these leads. */
export function demoWeek(sampled: readonly Lead[], stages: readonly Stage[], now: number) {
  const random = createRandom(11);
  const histories = sampled.map(lead => {
    const stage = stages.find(({ id }) => id === lead.stageId) ?? firstOpenStage(stages);
    const calls = callsOf(lead, stage, random, now);
    const stageChanges = movesOf(lead, firstOpenStage(stages), stage);
    return { lead: { ...lead, ...tracesOf(lead, calls) }, calls, stageChanges };
  });
  const leads = histories.map(history => history.lead);
  const open = leads.filter(lead => !isClosed(lead));
  return {
    leads,
    activities: histories.flatMap(history => history.calls),
    stageChanges: histories.flatMap(history => history.stageChanges),
    tasks: open.slice(0, 30).map(lead => taskOn(lead, random, now)),
  };
}

function callsOf(lead: Lead, { kind }: Stage, random: Random, now: number): Activity[] {
  const { firstContactAt, lastContactAt } = lead;
  if (firstContactAt === null || lastContactAt === null) return [];
  const call = (time: number, said: Pick<Activity, 'outcome' | 'summary'>) =>
    newActivity({
      ...said,
      id: random.id(),
      leadId: lead.id,
      type: 'call',
      durationMin: said.outcome === 'noAnswer' ? null : random.between(1, 12),
      byMemberId: lead.ownerId,
      at: Math.min(now, inWorkingHours(time)),
    });
  return [
    call(firstContactAt, random.pick(FIRST_CALLS)),
    call(lastContactAt, random.pick(LATEST_CALLS[kind])),
  ];
}

function movesOf(lead: Lead, first: Stage, present: Stage): StageChange[] {
  const fresh = { ...lead, stageId: first.id, lostReason: null };
  const arrival = withFirstStageChange(fresh, first, lead.ownerId).stageChange;
  if (present.id === first.id) return [arrival];
  const { stageChange } = planMove(fresh, {
    id: `${lead.id}-moved`,
    stage: present,
    fromStageName: first.name,
    lostReason: lead.lostReason,
    byMemberId: lead.ownerId,
    at: lead.updatedAt,
  });
  return [arrival, { ...stageChange, before: null }];
}

function taskOn({ id: leadId, ownerId }: Lead, random: Random, now: number): Task {
  const day = midnightBefore(now) + random.pick([-1, 0, 0, 1, 1, 2, 3, 5]) * DAY;
  return newTask({
    ...random.pick(TASKS),
    id: random.id(),
    leadId,
    assigneeId: ownerId,
    createdById: ownerId,
    dueAt: day + 10 * HOUR + random.between(0, 17) * 30 * MINUTE,
  });
}

/** A time outside 10:00 to 20:00 in India moves on to the next morning's first hour. */
function inWorkingHours(time: number): number {
  const midnight = midnightBefore(time);
  const morning = midnight + 10 * HOUR + (time % HOUR);
  if (time < midnight + 10 * HOUR) return morning;
  return time < midnight + 20 * HOUR ? time : morning + DAY;
}
