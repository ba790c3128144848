import type { ScreensOf } from '../../navigation/ScreensOf';
import { SignInScreen } from './SignInScreen';

export type AuthRoutes = {
  SignIn: { hasExpired?: boolean } | undefined;
};

export const authScreens: ScreensOf<AuthRoutes> = { SignIn: SignInScreen };
