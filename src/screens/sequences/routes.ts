import type { ScreensOf } from '../../navigation/ScreensOf';

export type SequencesRoutes = {
  Sequences: undefined;
};

export const sequencesScreens: ScreensOf<SequencesRoutes> = {};
