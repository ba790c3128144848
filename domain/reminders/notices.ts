import { followUpAlert, type Alert } from '../alerts/alert';
import { alertText } from '../alerts/wording';
import type { Lead } from '../model/lead';
import type { Language } from '../model/member';
import type { Task } from '../model/task';
import type { ReminderDay } from '../occasions/comingUp';
import { daysBetween } from '../occasions/occurrence';
import { MINUTE } from '../time';
import type { Notice, NoticeButton } from './reminder';
import { REMINDER_WORDING } from './wording';

/** From this many at once, they share one notification. */
export const MANY = 3;

const MOST_NAMED = 4;

/** A lead's follow-up, or a task, and when it is due. */
export type Due = { at: number; lead: Lead } | { at: number; task: Task };

export function idOf(due: Due): string {
  return 'lead' in due ? followUpAlert(due.lead, due.at).id : `task-${due.task.id}-${due.at}`;
}

export function minuteOf(at: number): number {
  return at - (at % MINUTE);
}

export function groupIdOf(at: number): string {
  return `due-${minuteOf(at)}`;
}

export function reminderButtons(canCall: boolean, language: Language): NoticeButton[] {
  const ids = canCall ? (['call', 'snooze'] as const) : (['snooze'] as const);
  return ids.map(id => ({ id, label: REMINDER_WORDING[language].buttons[id] }));
}

/** `lead` is the one that the work is about, if the phone has it. */
export function dueNotice(due: Due, lead: Lead | undefined, language: Language): Notice {
  const buttons = reminderButtons(Boolean(lead?.phone ?? lead?.secondPhone), language);
  if ('lead' in due) return { ...alertNotice(followUpAlert(due.lead, due.at), language), buttons };

  const { leadId, kind, title, place } = due.task;
  const details = [REMINDER_WORDING[language].taskKinds[kind], lead?.name, place];
  const body = details.filter(Boolean).join(' · ');
  return { id: idOf(due), kind: 'taskDue', leadId, title, body, buttons };
}

export function manyDueNotice(dues: Due[], at: number, language: Language): Notice {
  const followUps = dues.filter(due => 'lead' in due).length;
  const names = dues.map(due => ('lead' in due ? due.lead.name : due.task.title));
  return {
    id: groupIdOf(at),
    kind: followUps > 0 ? 'manyDue' : 'taskDue',
    leadId: null,
    title: REMINDER_WORDING[language].manyDue(followUps, dues.length - followUps),
    body: listed(names, language),
    buttons: reminderButtons(false, language),
  };
}

export function occasionsNotice({ day, occasions }: ReminderDay, language: Language): Notice {
  const words = REMINDER_WORDING[language];
  const texts = occasions.slice(0, MOST_NAMED).map(occasion => ({
    title: words.occasion(occasion.field.label, occasion.lead.name),
    body: words.daysAway(daysBetween(day, occasion.day)),
  }));
  const lines = texts.map(({ title, body }) => `${title} (${body.toLowerCase()})`);
  const [first] = texts;
  const count = occasions.length;
  const text =
    first && count === 1
      ? first
      : { title: words.manyOccasions(count), body: listed(lines, language, count) };
  return { id: `occasions-${day}`, kind: 'occasions', leadId: null, ...text };
}

/** The notifications for alerts that have arrived together, newest first. */
export function alertNotices(alerts: Alert[], language: Language): Notice[] {
  const notices = alerts.map(alert => alertNotice(alert, language));
  const [newest] = notices;
  if (!newest || notices.length < MANY) return notices;
  const title = REMINDER_WORDING[language].manyAlerts(notices.length);
  const titles = notices.map(notice => notice.title);
  const id = `alerts-${newest.id}`;
  return [{ id, kind: 'manyAlerts', leadId: null, title, body: listed(titles, language) }];
}

function alertNotice(alert: Alert, language: Language): Notice {
  return { id: alert.id, kind: alert.kind, leadId: alert.leadId, ...alertText(alert, language) };
}

/** The first few names, and how many more of `count` there are. */
function listed(names: string[], language: Language, count = names.length): string {
  const named = names.slice(0, MOST_NAMED).join(', ');
  const rest = count - MOST_NAMED;
  return rest > 0 ? `${named} ${REMINDER_WORDING[language].andMore(rest)}` : named;
}
