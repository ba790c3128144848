import { z } from 'zod';
import { readEmail } from '../readers/email';
import { withLatinDigits } from '../readers/text';
import { refusalsOf } from '../refusal';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 30;

const MAX_PASSWORD = 128;

export const PASSWORD_RULES = [
  { name: 'length', pattern: /.{8}/ },
  { name: 'letter', pattern: /\p{L}/u },
  { name: 'digit', pattern: /\d/ },
] as const;

function isStrongPassword(password: string): boolean {
  return PASSWORD_RULES.every(rule => rule.pattern.test(password));
}

export const newPasswordSchema = z.string().max(MAX_PASSWORD).refine(isStrongPassword);

/** Text that `read` understands, as it reads it. */
function readBy(read: (text: string) => string | null) {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === null) context.issues.push({ code: 'custom', input: text });
    return value ?? z.NEVER;
  });
}

export const emailSchema = readBy(readEmail);

export const codeSchema = readBy(text => {
  const code = withLatinDigits(text).replace(/\s/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
});

export type AuthRefusal =
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'weakPassword'
  | 'emailTaken'
  | 'accountDisabled'
  | 'tooManyTries'
  | 'wrongCode'
  | 'codeExpired'
  | 'locked'
  | 'tooManyCodes'
  | 'mailFailed'
  | 'staleSignIn';

export const refuseAuth = refusalsOf<AuthRefusal>('auth');
