import type { ScreensOf } from '../../navigation/ScreensOf';

export type OnboardingRoutes = {
  Welcome: undefined;
};

export const onboardingScreens: ScreensOf<OnboardingRoutes> = {};
