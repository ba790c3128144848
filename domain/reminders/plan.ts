import { followUpAlert } from '../alerts/alert';
import { alertText } from '../alerts/wording';
import { openFollowUpAt } from '../leads/followUp';
import type { Lead } from '../model/lead';
import type { Language } from '../model/member';
import type { Task } from '../model/task';
import { HOUR } from '../time';
import { PHONE_LIMIT, type Reminder } from './reminder';
import { REMINDER_WORDING } from './wording';

/** Leaves a place for the warning that they have run out, and one for a test reminder. */
export const MOST_PLANNED = PHONE_LIMIT - 2;

/** Android may hold an inexact alarm back for an hour. */
const LONGEST_DELAY = HOUR;

interface Workload {
  memberId: string;
  language: Language;
  leads: readonly Lead[];
  openTasks: readonly Task[];
  /** The reminders that the phone holds and has not shown yet. */
  pendingIds: readonly string[];
}

/** The reminders that the phone should hold: the nearest of the member's own follow-ups and tasks. */
export function planReminders(
  { memberId, language, leads, openTasks, pendingIds }: Workload,
  now: number,
): Reminder[] {
  // Sorted, and one longer than the plan. Keeping it short spares sorting thousands of follow-ups.
  const nearest: Reminder[] = [];
  const isNear = (at: number) =>
    at > now - LONGEST_DELAY && at < (nearest[MOST_PLANNED]?.at ?? Infinity);

  function add(reminder: Reminder) {
    // One whose time has passed stays only while the phone is still to show it.
    if (reminder.at <= now && !pendingIds.includes(reminder.id)) return;
    const later = nearest.findIndex(other => other.at > reminder.at);
    nearest.splice(later === -1 ? nearest.length : later, 0, reminder);
    nearest.splice(MOST_PLANNED + 1);
  }

  for (const lead of leads) {
    const at = lead.ownerId === memberId ? openFollowUpAt(lead) : null;
    if (at !== null && isNear(at)) add(followUpReminder(lead, at, language));
  }
  for (const task of openTasks) {
    if (task.assigneeId === memberId && isNear(task.dueAt)) add(taskReminder(task, language));
  }

  const planned = nearest.slice(0, MOST_PLANNED);
  const firstLeftOut = nearest[MOST_PLANNED];
  return firstLeftOut ? [...planned, ranOutReminder(firstLeftOut.at, language)] : planned;
}

function followUpReminder(lead: Lead, at: number, language: Language): Reminder {
  const alert = followUpAlert(lead, at);
  return { id: alert.id, kind: alert.kind, leadId: lead.id, at, ...alertText(alert, language) };
}

function taskReminder({ id, leadId, title, dueAt }: Task, language: Language): Reminder {
  const body = REMINDER_WORDING[language].taskDue;
  return { id: `task-${id}-${dueAt}`, kind: 'taskDue', leadId, at: dueAt, title, body };
}

/** Only an open app can schedule more, so the last reminder asks for that. */
function ranOutReminder(at: number, language: Language): Reminder {
  const text = REMINDER_WORDING[language].ranOut;
  return { id: `ranOut-${at}`, kind: 'remindersRanOut', leadId: null, at, ...text };
}
