import type { ScreensOf } from '../../navigation/ScreensOf';
import { QuickMessageFormScreen } from './QuickMessageFormScreen';
import { QuickMessagesScreen } from './QuickMessagesScreen';

export type QuickMessagesRoutes = {
  QuickMessages: undefined;
  QuickMessageForm: { messageId: string } | undefined;
};

export const quickMessagesScreens: ScreensOf<QuickMessagesRoutes> = {
  QuickMessages: QuickMessagesScreen,
  QuickMessageForm: QuickMessageFormScreen,
};
