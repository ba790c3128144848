import type { ScreensOf } from '../../navigation/ScreensOf';
import type { LeadQuery } from '../../store/selectors/views';

export type ExportingRoutes = {
  Export: { query: LeadQuery };
};

export const exportingScreens: ScreensOf<ExportingRoutes> = {};
