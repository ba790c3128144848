import type { ScreensOf } from '../../navigation/ScreensOf';

export type QuickMessagesRoutes = {
  QuickMessages: undefined;
};

export const quickMessagesScreens: ScreensOf<QuickMessagesRoutes> = {};
