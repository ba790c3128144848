import type { ScreensOf } from '../../navigation/ScreensOf';

export type PortalsRoutes = {};

export const portalsScreens: ScreensOf<PortalsRoutes> = {};
