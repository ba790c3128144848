import type { AlertKind, AlertText } from '../alerts/alert';
import { MINUTE } from '../time';

/** The kinds of notification that the phone makes up itself. */
type PhoneKind = 'taskDue' | 'manyDue' | 'manyAlerts' | 'occasions' | 'remindersRanOut' | 'test';

/** What a notification is about, which decides where a tap on it leads. */
export interface Subject {
  kind: AlertKind | PhoneKind;
  leadId: string | null;
  /** For an alert, its id in the inbox. */
  id?: string;
}

/** A tap that opens the app: on the notification itself, or on its Call button. */
export interface Tap {
  subject: Subject;
  isCall: boolean;
}

export interface NoticeButton {
  id: 'call' | 'snooze';
  label: string;
}

/** A notification that the phone itself shows. One with the same id replaces it. */
export interface Notice extends Subject, AlertText {
  id: string;
  buttons?: NoticeButton[];
}

export interface Reminder extends Notice {
  at: number;
}

/** Android holds 50 pending reminders, and iOS about 64. */
export const PHONE_LIMIT = 50;

export const TEST_REMINDER_ID = 'test';

export const SNOOZE_MINUTES = 15;

const SNOOZED = 'snoozed-';

export function snoozedId(id: string): string {
  return id.startsWith(SNOOZED) ? id : SNOOZED + id;
}

export function snoozed(notice: Notice, now: number): Reminder {
  return { ...notice, id: snoozedId(notice.id), at: now + SNOOZE_MINUTES * MINUTE };
}
