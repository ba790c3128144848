import type { ScreensOf } from '../../navigation/ScreensOf';
import { CorrectAddressScreen } from '../account/CorrectAddressScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import type { AccountRoutes } from '../account/routes';
import { WelcomeScreen } from './WelcomeScreen';

export type OnboardingRoutes = {
  Welcome: undefined;
};

export const onboardingScreens: ScreensOf<
  OnboardingRoutes & Pick<AccountRoutes, 'CorrectAddress' | 'DeleteAccount'>
> = {
  Welcome: WelcomeScreen,
  CorrectAddress: CorrectAddressScreen,
  DeleteAccount: DeleteAccountScreen,
};
