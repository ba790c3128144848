import type { ScreensOf } from '../../navigation/ScreensOf';
import type { RangeChoice } from './RangePicker';
import { ReportsScreen } from './ReportsScreen';

export type ReportsRoutes = {
  Reports: { memberId?: string; choice?: RangeChoice } | undefined;
};

export const reportsScreens: ScreensOf<ReportsRoutes> = { Reports: ReportsScreen };
