import type { ScreensOf } from '../../navigation/ScreensOf';
import { ImportScreen } from './ImportScreen';

export type ImportingRoutes = {
  /** `fileUri` is a file that another app opened with this one. */
  Import: { fileUri?: string } | undefined;
};

export const importingScreens: ScreensOf<ImportingRoutes> = { Import: ImportScreen };
