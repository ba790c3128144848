import type { ScreensOf } from '../../navigation/ScreensOf';

export type TeamRoutes = {};

export const teamScreens: ScreensOf<TeamRoutes> = {};
