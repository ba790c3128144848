import type { ScreensOf } from '../../navigation/ScreensOf';

export type MembersRoutes = {
  Members: undefined;
};

export const membersScreens: ScreensOf<MembersRoutes> = {};
