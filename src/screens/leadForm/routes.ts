import type { Change } from '../../../domain/ops/op';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { LeadFormScreen, NewDealScreen } from './LeadFormScreen';

export type LeadFormRoutes = {
  /** Edits the lead `leadId`, or else adds one, which starts in `stageId`. */
  LeadForm: { leadId?: string; stageId?: string } | undefined;
  /** Adds a deal for the person of the lead `leadId`. `savedWith` marks the renewal that it answers. */
  NewDeal: { leadId: string; savedWith?: Change[] };
};

export const leadFormScreens: ScreensOf<LeadFormRoutes> = {
  LeadForm: LeadFormScreen,
  NewDeal: NewDealScreen,
};
