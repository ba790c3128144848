import type { ScreensOf } from '../../navigation/ScreensOf';

export type WebFormRoutes = {
  WebForm: undefined;
};

export const webFormScreens: ScreensOf<WebFormRoutes> = {};
