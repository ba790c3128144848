import { FakeReminders } from '../FakeReminders';

export const reminders = new FakeReminders();
