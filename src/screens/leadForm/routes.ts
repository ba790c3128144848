import type { ScreensOf } from '../../navigation/ScreensOf';
import { LeadFormScreen } from './LeadFormScreen';

export type LeadFormRoutes = {
  /** Edits the lead `leadId`, or else adds one, which starts in `stageId`. */
  LeadForm: { leadId?: string; stageId?: string } | undefined;
};

export const leadFormScreens: ScreensOf<LeadFormRoutes> = { LeadForm: LeadFormScreen };
