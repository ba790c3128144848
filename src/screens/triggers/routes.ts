import type { Trigger } from '../../../domain/triggers/trigger';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { TriggerFormScreen } from './TriggerFormScreen';
import { TriggersScreen } from './TriggersScreen';

export type TriggersRoutes = {
  Triggers: undefined;
  TriggerForm: { trigger?: Trigger };
};

export const triggersScreens: ScreensOf<TriggersRoutes> = {
  Triggers: TriggersScreen,
  TriggerForm: TriggerFormScreen,
};
