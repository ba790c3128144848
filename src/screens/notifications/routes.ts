import type { ScreensOf } from '../../navigation/ScreensOf';

export type NotificationsRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreensOf<NotificationsRoutes> = {};
