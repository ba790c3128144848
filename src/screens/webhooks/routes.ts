import type { ScreensOf } from '../../navigation/ScreensOf';

export type WebhooksRoutes = {
  Webhooks: undefined;
};

export const webhooksScreens: ScreensOf<WebhooksRoutes> = {};
