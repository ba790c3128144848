import type { Language } from '../domain/model/member';
import {
  PHONE_LIMIT,
  snoozed,
  type Notice,
  type Reminder,
  type Subject,
  type Tap,
} from '../domain/reminders/reminder';
import type { ReminderAccess, Reminders, SystemSetting } from '../src/services/Reminders';
import { Relay } from '../src/services/Relay';

/** An Android phone's notifications, in memory. It refuses what notifee refuses. */
export class FakeReminders implements Reminders {
  readonly scheduled = new Map<string, Reminder>();
  /** Everything that has appeared, oldest first. */
  readonly shown: Notice[] = [];
  readonly openedSettings: SystemSetting[] = [];
  access: ReminderAccess = { isAllowed: true, hasExactAlarms: true, isBatteryLimited: false };
  /** The language of the channels' names. */
  language?: Language;
  /** How the member answers the system's question. */
  allowsWhenAsked = true;
  timesAsked = 0;
  private readonly taps = new Relay<Tap>();

  async setUp(language: Language): Promise<void> {
    this.language = language;
  }

  async readAccess(): Promise<ReminderAccess> {
    return { ...this.access };
  }

  async askPermission(): Promise<void> {
    this.timesAsked++;
    this.access.isAllowed ||= this.allowsWhenAsked;
  }

  async openSettings(setting: SystemSetting): Promise<void> {
    this.openedSettings.push(setting);
  }

  async pendingIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async schedule(reminder: Reminder): Promise<void> {
    if (!this.language) throw new Error('The reminder has no channel');
    if (reminder.at <= Date.now()) throw new Error('A reminder must be in the future');
    if (this.scheduled.size >= PHONE_LIMIT && !this.scheduled.has(reminder.id))
      throw new Error('The phone holds no more reminders');
    this.scheduled.set(reminder.id, reminder);
  }

  async show(notice: Notice): Promise<void> {
    if (this.access.isAllowed) this.shown.push(notice);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
  }

  onTap(listener: (tap: Tap) => void): () => void {
    return this.taps.listen(listener);
  }

  /** Stands for the phone's alarm clock: shows each reminder whose time has come. */
  async showDue(now = Date.now()): Promise<void> {
    for (const reminder of [...this.scheduled.values()].filter(each => each.at <= now)) {
      this.scheduled.delete(reminder.id);
      await this.show(reminder);
    }
  }

  /** The member taps a notification, whether or not the app is open. */
  tap(subject: Subject): void {
    this.taps.report({ subject, isCall: false });
  }

  /** The member presses one of a notification's buttons. */
  async press(notice: Notice, label: string): Promise<void> {
    const button = notice.buttons?.find(each => each.label === label);
    if (!button) throw new Error(`The notification has no ${label} button`);
    if (button.id === 'snooze') await this.schedule(snoozed(notice, Date.now()));
    else this.taps.report({ subject: notice, isCall: true });
  }
}
