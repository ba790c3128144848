import type { Reminder, Reminders } from '../src/services/Reminders';

export class FakeReminders implements Reminders {
  readonly scheduled = new Map<string, Reminder>();

  async schedule(reminder: Reminder): Promise<void> {
    this.scheduled.set(reminder.id, reminder);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
  }
}
