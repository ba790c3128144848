import type { ScreensOf } from '../../navigation/ScreensOf';

export type PeopleRoutes = {};

export const peopleScreens: ScreensOf<PeopleRoutes> = {};
