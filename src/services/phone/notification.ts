import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notice, NoticeButton } from '../../../domain/reminders/reminder';
import { newId } from '../../utils/newId';

export function asNotification(notice: Notice, channelId: 'reminders' | 'alerts'): Notification {
  const { id, title, body, buttons = [] } = notice;
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    // An id can be used again, so each notification has a mark of its own to tell its taps by.
    data: { notice: JSON.stringify(notice), mark: newId() },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body || title) },
      pressAction: { id: 'default' },
      actions: buttons.map(button => ({
        title: button.label,
        pressAction: { id: button.id, ...(opensApp(button) && { launchActivity: 'default' }) },
      })),
    },
    ios: {
      sound: 'default',
      threadId: notice.kind,
      ...(buttons.length > 0 && { categoryId: categoryOf(buttons).id }),
    },
  };
}

/** What a notification was made from. Null for one that the app did not make. */
export function noticeIn({ id, title, body, data }: Notification): Notice | null {
  // Reminders that release 1.0 scheduled hold only their subject.
  const text = data?.notice ?? data?.subject;
  return typeof text === 'string' ? { id, title, body, ...JSON.parse(text) } : null;
}

/** iOS takes buttons as named sets, declared beforehand. */
export function categoryOf(buttons: NoticeButton[]) {
  return {
    id: buttons.map(button => button.id).join('-'),
    actions: buttons.map(button => ({
      id: button.id,
      title: button.label,
      foreground: opensApp(button),
    })),
  };
}

function opensApp(button: NoticeButton): boolean {
  return button.id === 'call';
}

/** On Android, notifee reads a title and a body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
