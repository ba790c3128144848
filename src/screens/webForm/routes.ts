import type { WebForm } from '../../../domain/webForm/webForm';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { WebFormEditorScreen } from './WebFormEditorScreen';
import { WebFormScreen } from './WebFormScreen';

export type WebFormRoutes = {
  WebForm: undefined;
  WebFormEditor: { form: WebForm | null };
};

export const webFormScreens: ScreensOf<WebFormRoutes> = {
  WebForm: WebFormScreen,
  WebFormEditor: WebFormEditorScreen,
};
