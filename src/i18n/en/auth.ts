import type { AuthRefusal } from '../../../domain/account/credentials';

export const auth = {
  slogan: 'Never lose the thread\nof a deal.',
  welcome: 'Welcome',
  welcomeBack: 'Welcome back',
  signInLead: 'Sign in to see who to call today.',
  signIn: 'Sign in',
  expired:
    'Your session has expired. Your unsent work is kept on this phone, and is sent once you sign in again.',
  forgotPassword: 'Forgot password?',
  newHere: 'Create an account',
  signUpTitle: 'Create your account',
  signUpLead: 'Invited by your team? Use the address that got the invite.',
  signUp: 'Sign up',
  continue: 'Continue',
  password: 'Password',
  newPassword: 'New password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  savePasswordAndSignIn: 'Save password and sign in',
  rules: { length: 'At least 8 characters', letter: 'A letter', digit: 'A number' },
  ruleMet: '{{rule}}: done',
  ruleUnmet: '{{rule}}: not yet',
  purposes: {
    signIn: {
      title: 'Get in with a code',
      lead: 'No password needed. If you are new, this creates your account.',
    },
    resetPassword: {
      title: 'Reset your password',
      lead: 'We will email you a code. Enter it, then choose a new password.',
    },
  },
  code: {
    offer: 'Email me a code',
    send: 'Send code',
    title: 'Check your email',
    label: 'Six-digit code',
    sentTo: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  unknown: {
    explanation:
      'No account has the address {{email}}. You may have signed up with another. A new account starts empty.',
    create: 'Create a new account',
    other: 'Try another address',
  },
  unproved: {
    afterReset: 'If you did, save your new password. Other phones will have to sign in again.',
    question: 'This address already has an account. Did you make it?',
    workspace: 'Its workspace is “{{workspaceName}}”.',
    explanation:
      'Its password was set before the address was proved. To keep the account, save a password now: your old one is fine. Other phones will have to sign in again.',
    disown: 'I did not make this account',
    title: 'Start afresh?',
    erasesAccount: 'The account that was made with your address is deleted, and you get a new one.',
    erasesWorkspace:
      'The account that was made with your address is deleted for good, with its workspace “{{workspaceName}}” and every lead in it. You get a new, empty account.',
    confirm: 'Delete and start afresh',
  },
  refusals: {
    wrongCredentials: 'That email and password do not match. Try again, or ask for a code.',
    wrongPassword: 'That is not your current password.',
    weakPassword: 'That password is too easy to guess. Choose a longer one.',
    emailTaken: 'This address already has an account. Sign in, or ask for a code.',
    accountDisabled: 'This account has been switched off.',
    tooManyTries: 'Too many tries. Wait a few minutes, or ask for a code.',
    wrongCode: 'That code is not right. Check the newest mail from us.',
    codeExpired: 'That code no longer works. Ask for a new one.',
    locked: 'Too many wrong codes. Try again in {{minutes}} min.',
    tooManyCodes: 'Too many codes were asked for. Try again in {{minutes}} min.',
    mailFailed: 'The code could not be mailed. Check the address and try again.',
    staleSignIn: 'For your safety, sign out and sign in again first.',
  } satisfies Record<AuthRefusal, string>,
};
