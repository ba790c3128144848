import type { Notice } from '../../domain/reminders/reminder';
import { SECOND } from '../../domain/time';
import { FakeReminders } from '../FakeReminders';

const SHOWN_FOR = 8 * SECOND;
const CARD_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9; padding: 12px 16px; border: 0;
  border-radius: 20px; background: #303034; color: white; font: 14px/20px system-ui;
  text-align: left; white-space: pre-line`;

/** A notification drops over the top of the page, as it would on a phone. */
class PageReminders extends FakeReminders {
  async show(notice: Notice): Promise<void> {
    const card = document.createElement('button');
    card.textContent = `${notice.title}\n${notice.body}`;
    card.style.cssText = CARD_STYLE;
    card.onclick = () => {
      card.remove();
      this.tap(notice);
    };
    document.body.append(card);
    setTimeout(() => card.remove(), SHOWN_FOR);
  }
}

export const reminders = new PageReminders();

// `?notifications=denied` previews a phone whose owner has refused them.
const asked = new URLSearchParams(location.search);
if (asked.get('notifications') === 'denied') {
  reminders.access = { isAllowed: false, hasExactAlarms: false, isBatteryLimited: true };
  reminders.allowsWhenAsked = false;
}
// `?alarms=denied` previews a new install on Android 14.
if (asked.get('alarms') === 'denied') reminders.access.hasExactAlarms = false;
setInterval(() => reminders.showDue(), SECOND);
