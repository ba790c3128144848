import type { AlertText } from '../alerts/alert';
import type { Language } from '../model/member';
import type { TaskKind } from '../model/task';
import { SNOOZE_MINUTES, type NoticeButton } from './reminder';

interface ReminderWording {
  /** The names under which the phone's settings list the app's two kinds of notification. */
  channels: { reminders: string; alerts: string };
  buttons: Record<NoticeButton['id'], string>;
  taskKinds: Record<TaskKind, string>;
  manyDue(followUps: number, tasks: number): string;
  manyAlerts(count: number): string;
  occasion(label: string, leadName: string): string;
  manyOccasions(count: number): string;
  daysAway(days: number): string;
  andMore(count: number): string;
  ranOut: AlertText;
}

const counted = (count: number, one: string, many = one) =>
  count === 0 ? [] : [`${count} ${count === 1 ? one : many}`];

export const REMINDER_WORDING: Record<Language, ReminderWording> = {
  en: {
    channels: { reminders: 'Follow-up and task reminders', alerts: 'New leads and team alerts' },
    buttons: { call: 'Call', snooze: `Snooze ${SNOOZE_MINUTES} min` },
    taskKinds: {
      todo: 'Task due now',
      call: 'Call now',
      meeting: 'Meeting now',
      visit: 'Visit now',
    },
    manyDue: (followUps, tasks) =>
      `${[...counted(followUps, 'follow-up', 'follow-ups'), ...counted(tasks, 'task', 'tasks')].join(' and ')} are due`,
    manyAlerts: count => `${count} new alerts`,
    occasion: (label, leadName) => `${label}: ${leadName}`,
    manyOccasions: count => `${count} dates are coming up`,
    daysAway: days => ['Today', 'Tomorrow'][days] ?? `In ${days} days`,
    andMore: count => `and ${count} more`,
    ranOut: { title: 'More work is due', body: 'Open DealDori to keep your reminders coming.' },
  },
  hi: {
    channels: { reminders: 'फ़ॉलो-अप और काम के रिमाइंडर', alerts: 'नई लीड और टीम के अलर्ट' },
    buttons: { call: 'कॉल करें', snooze: `${SNOOZE_MINUTES} मिनट बाद` },
    taskKinds: {
      todo: 'काम का समय हो गया',
      call: 'कॉल का समय हो गया',
      meeting: 'मीटिंग का समय हो गया',
      visit: 'विज़िट का समय हो गया',
    },
    manyDue: (followUps, tasks) =>
      `${[...counted(followUps, 'फ़ॉलो-अप'), ...counted(tasks, 'काम', 'कामों')].join(' और ')} का समय हो गया है`,
    manyAlerts: count => `${count} नए अलर्ट`,
    occasion: (label, leadName) => `${label}: ${leadName}`,
    manyOccasions: count => `${count} ख़ास तारीख़ें आ रही हैं`,
    daysAway: days => ['आज', 'कल'][days] ?? `${days} दिन में`,
    andMore: count => `और ${count} अन्य`,
    ranOut: { title: 'और काम बाकी हैं', body: 'आगे के रिमाइंडर पाने के लिए DealDori खोलें।' },
  },
};
