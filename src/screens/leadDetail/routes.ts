import type { ScreensOf } from '../../navigation/ScreensOf';
import { LeadScreen } from './LeadScreen';

export type LeadDetailRoutes = {
  Lead: { leadId: string };
};

export const leadDetailScreens: ScreensOf<LeadDetailRoutes> = {
  Lead: LeadScreen,
};
