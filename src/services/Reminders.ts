import type { Language } from '../../domain/model/member';
import type { Notice, Reminder, Tap } from '../../domain/reminders/reminder';

/** What the phone's settings let reminders do. Null where this phone has no such setting. */
export interface ReminderAccess {
  isAllowed: boolean;
  hasExactAlarms: boolean | null;
  isBatteryLimited: boolean | null;
}

export type SystemSetting = 'notifications' | 'exactAlarms' | 'battery';

/** The phone's own notifications. */
export interface Reminders {
  /** Names the channels and buttons. It must come before anything is scheduled or shown. */
  setUp(language: Language): Promise<void>;
  readAccess(): Promise<ReminderAccess>;
  /** Shows the system's question, if the phone still lets the app ask. */
  askPermission(): Promise<void>;
  openSettings(setting: SystemSetting): Promise<void>;
  /** The reminders that are scheduled and not shown yet. */
  pendingIds(): Promise<string[]>;
  /** Rejects if its time has passed. Its Snooze button schedules it again, without opening the app. */
  schedule(reminder: Reminder): Promise<void>;
  show(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also takes away those that are showing. */
  cancelAll(): Promise<void>;
  /** Reports each tap, the one that started the app included. Returns a function that stops it. */
  onTap(listener: (tap: Tap) => void): () => void;
}
