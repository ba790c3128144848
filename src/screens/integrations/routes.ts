import type { ScreensOf } from '../../navigation/ScreensOf';

export type IntegrationsRoutes = {
  Integrations: undefined;
};

export const integrationsScreens: ScreensOf<IntegrationsRoutes> = {};
