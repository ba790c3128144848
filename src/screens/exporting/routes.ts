import type { ScreensOf } from '../../navigation/ScreensOf';
import type { LeadQuery } from '../../store/selectors/views';
import { ExportScreen } from './ExportScreen';

export type ExportingRoutes = {
  Export: { query: LeadQuery };
};

export const exportingScreens: ScreensOf<ExportingRoutes> = { Export: ExportScreen };
