import type { Notice, Reminder, Subject } from '../../domain/reminders/reminder';

/** What the phone's settings let reminders do. Null where this phone has no such setting. */
export interface ReminderAccess {
  isAllowed: boolean;
  hasExactAlarms: boolean | null;
  isBatteryLimited: boolean | null;
}

export type SystemSetting = 'notifications' | 'exactAlarms' | 'battery';

/** The names under which the phone's settings list the app's two kinds of notification. */
export interface ChannelNames {
  reminders: string;
  alerts: string;
}

/** The phone's own notifications. */
export interface Reminders {
  /** Must come before anything is scheduled or shown. */
  nameChannels(names: ChannelNames): Promise<void>;
  readAccess(): Promise<ReminderAccess>;
  /** Shows the system's question, if the phone still lets the app ask. */
  askPermission(): Promise<void>;
  openSettings(setting: SystemSetting): Promise<void>;
  /** The reminders that are scheduled and not shown yet. */
  pendingIds(): Promise<string[]>;
  /** Rejects if its time has passed. */
  schedule(reminder: Reminder): Promise<void>;
  show(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also takes away those that are showing. */
  cancelAll(): Promise<void>;
  /** Reports each tap, the one that started the app included. Returns a function that stops it. */
  onTap(listener: (subject: Subject) => void): () => void;
}
