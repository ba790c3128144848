import type { ScreensOf } from '../../navigation/ScreensOf';

export type ReportsRoutes = {
  Reports: undefined;
};

export const reportsScreens: ScreensOf<ReportsRoutes> = {};
