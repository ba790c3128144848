import type { ScreensOf } from '../../navigation/ScreensOf';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import type { AccountRoutes } from '../account/routes';
import { WelcomeScreen } from './WelcomeScreen';

export type OnboardingRoutes = {
  Welcome: undefined;
};

export const onboardingScreens: ScreensOf<OnboardingRoutes & Pick<AccountRoutes, 'DeleteAccount'>> =
  {
    Welcome: WelcomeScreen,
    DeleteAccount: DeleteAccountScreen,
  };
