import type { AlertText } from '../alerts/alert';
import type { Language } from '../model/member';

interface ReminderWording {
  taskDue: string;
  ranOut: AlertText;
}

export const REMINDER_WORDING: Record<Language, ReminderWording> = {
  en: {
    taskDue: 'This task is due now.',
    ranOut: { title: 'More work is due', body: 'Open DealDori to keep your reminders coming.' },
  },
  hi: {
    taskDue: 'इस काम का समय हो गया है।',
    ranOut: { title: 'और काम बाकी हैं', body: 'आगे के रिमाइंडर पाने के लिए DealDori खोलें।' },
  },
};
