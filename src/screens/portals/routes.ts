import type { ScreensOf } from '../../navigation/ScreensOf';
import { PortalsScreen } from './PortalsScreen';

export type PortalsRoutes = {
  Portals: undefined;
};

export const portalsScreens: ScreensOf<PortalsRoutes> = { Portals: PortalsScreen };
