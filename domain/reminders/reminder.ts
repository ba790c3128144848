import type { AlertKind, AlertText } from '../alerts/alert';

/** What a notification is about, which decides where a tap on it leads. */
export interface Subject {
  kind: AlertKind | 'taskDue' | 'remindersRanOut' | 'test';
  leadId: string | null;
}

/** A notification that the phone itself shows. One with the same id replaces it. */
export interface Notice extends Subject, AlertText {
  id: string;
}

export interface Reminder extends Notice {
  at: number;
}

/** Android holds 50 pending reminders, and iOS about 64. */
export const PHONE_LIMIT = 50;

export const TEST_REMINDER_ID = 'test';
