import type { ScreensOf } from '../../navigation/ScreensOf';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreensOf<NotificationsRoutes> = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
