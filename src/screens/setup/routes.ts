import type { ScreensOf } from '../../navigation/ScreensOf';

export type SetupRoutes = {
  Stages: undefined;
  Sources: undefined;
  CustomFields: undefined;
  AssignmentRules: undefined;
  DeletedLeads: undefined;
};

export const setupScreens: ScreensOf<SetupRoutes> = {};
