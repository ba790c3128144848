import type { ScreensOf } from '../../navigation/ScreensOf';

export type ImportingRoutes = {
  Import: undefined;
};

export const importingScreens: ScreensOf<ImportingRoutes> = {};
