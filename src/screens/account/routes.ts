import type { ScreensOf } from '../../navigation/ScreensOf';

export type AccountRoutes = {
  Account: undefined;
};

export const accountScreens: ScreensOf<AccountRoutes> = {};
