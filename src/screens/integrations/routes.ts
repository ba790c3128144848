import type { ScreensOf } from '../../navigation/ScreensOf';
import { ConnectWhatsAppScreen } from './ConnectWhatsAppScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

export type IntegrationsRoutes = {
  Integrations: undefined;
  ConnectWhatsApp: undefined;
};

export const integrationsScreens: ScreensOf<IntegrationsRoutes> = {
  Integrations: IntegrationsScreen,
  ConnectWhatsApp: ConnectWhatsAppScreen,
};
