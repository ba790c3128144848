import dayjs from 'dayjs';
import { openFollowUpAt } from '../leads/followUp';
import type { Lead } from '../model/lead';
import type { Language, Member } from '../model/member';
import type { Task } from '../model/task';
import type { CustomField } from '../model/workspace';
import { reminderDays, remindingFields } from '../occasions/comingUp';
import { dayOf } from '../occasions/occurrence';
import { DAY, HOUR } from '../time';
import {
  dueNotice,
  groupIdOf,
  idOf,
  MANY,
  manyDueNotice,
  minuteOf,
  occasionsNotice,
  type Due,
} from './notices';
import { PHONE_LIMIT, snoozedId, type Reminder } from './reminder';
import { REMINDER_WORDING } from './wording';

/** Leaves places for the warning that they have run out, for a test, and for a few snoozes. */
export const MOST_PLANNED = PHONE_LIMIT - 5;

/** Android may hold an inexact alarm back for an hour. */
const LONGEST_DELAY = HOUR;

/** A reminder can sit in the tray for days before it is snoozed. */
const LATEST_SNOOZE = 7 * DAY;

/** Each opening of the app, and each background run, looks this far ahead. */
const OCCASION_DAYS = 30;

export interface Workload {
  member: Pick<Member, 'id' | 'notify'>;
  language: Language;
  /** The member's own. */
  leads: readonly Lead[];
  findLead(leadId: string): Lead | undefined;
  openTasks: readonly Task[];
  customFields: readonly CustomField[];
}

export interface Planned {
  reminder: Reminder;
  /** The server's alerts that say the same, and so need not be shown. */
  alertIds: string[];
}

/** The reminders that the phone should hold: the nearest of the member's own follow-ups, tasks and dates. */
export function planReminders(workload: Workload, now: number, room = MOST_PLANNED): Planned[] {
  const toCome = nearestMinutes(workload, now, room + 2)
    .flatMap(dues => planMinute(dues, workload))
    .concat(planOccasions(workload, now))
    .filter(({ reminder }) => reminder.at > now)
    .sort((a, b) => a.reminder.at - b.reminder.at);

  const firstLeftOut = toCome[room];
  if (!firstLeftOut) return toCome;
  return [...toCome.slice(0, room), planRanOut(firstLeftOut.reminder.at, workload.language)];
}

/** Of these ids, those whose work is past due and still open: the phone is late, or they were snoozed. */
export function stillToShow(workload: Workload, ids: readonly string[], now: number): string[] {
  if (ids.length === 0) return [];
  const openIds = new Set<string>();
  const isRecent = (at: number) => at <= now && at > now - LATEST_SNOOZE;
  forEachDue(workload, isRecent, due => {
    for (const id of [idOf(due), groupIdOf(due.at)]) {
      openIds.add(snoozedId(id));
      if (due.at > now - LONGEST_DELAY) openIds.add(id);
    }
  });
  for (const { reminder } of planOccasions(workload, now, 1)) {
    if (reminder.at > now - LONGEST_DELAY) openIds.add(reminder.id);
  }
  return ids.filter(id => openIds.has(id));
}

function forEachDue(
  { member, leads, openTasks }: Workload,
  isWanted: (at: number) => boolean,
  visit: (due: Due) => void,
) {
  leads.forEach(lead => {
    const at = lead.nextFollowUpAt;
    if (at !== null && isWanted(at) && openFollowUpAt(lead) !== null) visit({ at, lead });
  });
  for (const task of openTasks) {
    if (task.assigneeId === member.id && isWanted(task.dueAt)) visit({ at: task.dueAt, task });
  }
}

/** The work of each of the first `count` minutes that have any, from the present one on. */
function nearestMinutes(workload: Workload, now: number, count: number): Due[][] {
  // Sorted. Keeping it short spares sorting thousands of follow-ups.
  const nearest: { minute: number; dues: Due[] }[] = [];
  const from = minuteOf(now);
  let lastMinute = Infinity;
  const isNear = (at: number) => at >= from && minuteOf(at) <= lastMinute;

  forEachDue(workload, isNear, due => {
    const minute = minuteOf(due.at);
    const place = nearest.findIndex(other => other.minute >= minute);
    const found = nearest[place];
    if (found?.minute === minute) found.dues.push(due);
    else nearest.splice(found ? place : nearest.length, 0, { minute, dues: [due] });
    nearest.splice(count);
    lastMinute = nearest[count - 1]?.minute ?? Infinity;
  });
  return nearest.map(({ dues }) => dues);
}

function planMinute(dues: Due[], { findLead, language }: Workload): Planned[] {
  if (dues.length >= MANY) {
    const at = dues.reduce((latest, due) => Math.max(latest, due.at), 0);
    return [{ reminder: { ...manyDueNotice(dues, at, language), at }, alertIds: dues.map(idOf) }];
  }
  return dues.map(due => {
    const lead = 'lead' in due ? due.lead : findLead(due.task.leadId ?? '');
    return { reminder: { ...dueNotice(due, lead, language), at: due.at }, alertIds: [idOf(due)] };
  });
}

/** One for each day with a renewal or a birthday to tell of, at the time of the member's daily summary. */
function planOccasions(workload: Workload, now: number, dayCount = OCCASION_DAYS): Planned[] {
  const { member, leads, customFields, language } = workload;
  if (remindingFields(customFields).length === 0) return [];
  return reminderDays(leads, customFields, dayOf(now), dayCount).map(day => {
    const at = dayjs(`${day.day} ${member.notify.summaryTime}`).valueOf();
    return { reminder: { ...occasionsNotice(day, language), at }, alertIds: [] };
  });
}

/** The phone may never let the app run by itself to schedule more, so the last reminder asks for that. */
function planRanOut(at: number, language: Language): Planned {
  const text = REMINDER_WORDING[language].ranOut;
  const reminder: Reminder = {
    id: `ranOut-${at}`,
    kind: 'remindersRanOut',
    leadId: null,
    at,
    ...text,
  };
  return { reminder, alertIds: [] };
}
