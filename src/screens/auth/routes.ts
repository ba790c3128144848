import type { ScreensOf } from '../../navigation/ScreensOf';
import { EnterCodeScreen } from './EnterCodeScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

type CodeParams = { email: string; purpose: 'signIn' | 'resetPassword' };

export type AuthRoutes = {
  SignIn: { hasExpired?: boolean } | undefined;
  SignUp: { email: string };
  RequestCode: CodeParams;
  EnterCode: CodeParams;
};

export const authScreens: ScreensOf<AuthRoutes> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  RequestCode: RequestCodeScreen,
  EnterCode: EnterCodeScreen,
};
