import type { ScreensOf } from '../../navigation/ScreensOf';

export type LeadDetailRoutes = {
  Lead: { leadId: string };
};

export const leadDetailScreens: ScreensOf<LeadDetailRoutes> = {};
