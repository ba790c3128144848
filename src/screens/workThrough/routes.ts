import type { ScreensOf } from '../../navigation/ScreensOf';
import { ListRoundScreen, TodaysRoundScreen } from './CallRoundScreens';
import { ChooseMessageScreen } from './ChooseMessageScreen';
import { MessageRoundScreen } from './MessageRoundScreen';

export type WorkThroughRoutes = {
  WorkThrough: undefined;
  ListRound: undefined;
  ChooseMessage: { leadIds: string[] };
  MessageRound: undefined;
};

export const workThroughScreens: ScreensOf<WorkThroughRoutes> = {
  WorkThrough: TodaysRoundScreen,
  ListRound: ListRoundScreen,
  ChooseMessage: ChooseMessageScreen,
  MessageRound: MessageRoundScreen,
};
