import type { ScreensOf } from '../../navigation/ScreensOf';
import { ReportsScreen } from './ReportsScreen';

export type ReportsRoutes = {
  Reports: undefined;
};

export const reportsScreens: ScreensOf<ReportsRoutes> = { Reports: ReportsScreen };
