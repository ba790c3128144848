import type { ScreensOf } from '../../navigation/ScreensOf';

export type TriggersRoutes = {
  Triggers: undefined;
};

export const triggersScreens: ScreensOf<TriggersRoutes> = {};
