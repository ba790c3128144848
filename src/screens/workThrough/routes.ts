import type { ScreensOf } from '../../navigation/ScreensOf';

export type WorkThroughRoutes = {
  WorkThrough: undefined;
};

export const workThroughScreens: ScreensOf<WorkThroughRoutes> = {};
