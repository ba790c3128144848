import type { ScreensOf } from '../../navigation/ScreensOf';
import { ComingUpScreen } from '../occasions/ComingUpScreen';
import { MergeScreen } from './MergeScreen';

export type PeopleRoutes = {
  /** Picks the lead to merge `leadId` with. */
  Merge: { leadId: string };
  ComingUp: undefined;
};

export const peopleScreens: ScreensOf<PeopleRoutes> = {
  Merge: MergeScreen,
  ComingUp: ComingUpScreen,
};
