import type { AlertText } from '../../domain/alerts/alert';

export interface Reminder extends AlertText {
  id: string;
  at: number;
  leadId: string | null;
}

/** The phone's own notifications. */
export interface Reminders {
  schedule(reminder: Reminder): Promise<void>;
  cancelAll(): Promise<void>;
}
