import type { ScreensOf } from '../../navigation/ScreensOf';
import { CarriedLeadsScreen } from './CarriedLeadsScreen';
import { ConnectingScreen } from './ConnectingScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
  Connecting: undefined;
  CarriedLeads: undefined;
};

export const syncScreens: ScreensOf<SyncRoutes> = {
  Sync: SyncScreen,
  Connecting: ConnectingScreen,
  CarriedLeads: CarriedLeadsScreen,
};
