import type { ScreensOf } from '../../navigation/ScreensOf';

export type LeadFormRoutes = {
  LeadForm: { leadId?: string; stageId?: string } | undefined;
};

export const leadFormScreens: ScreensOf<LeadFormRoutes> = {};
