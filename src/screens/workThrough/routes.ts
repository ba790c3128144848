import type { ScreensOf } from '../../navigation/ScreensOf';
import { WorkThroughScreen } from './WorkThroughScreen';

export type WorkThroughRoutes = {
  WorkThrough: undefined;
};

export const workThroughScreens: ScreensOf<WorkThroughRoutes> = {
  WorkThrough: WorkThroughScreen,
};
