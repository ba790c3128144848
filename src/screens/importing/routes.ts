import type { ScreensOf } from '../../navigation/ScreensOf';
import { ImportScreen } from './ImportScreen';

export type ImportingRoutes = {
  Import: undefined;
};

export const importingScreens: ScreensOf<ImportingRoutes> = { Import: ImportScreen };
