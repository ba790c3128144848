import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from 'firebase/auth';
import type { z } from 'zod';
import {
  correctAddress,
  endEarlierSignIns,
  proveAddress,
  redeemCode,
  type CodeQuestion,
} from '../../domain/account/calls';
import { refuseAuth, type AuthRefusal } from '../../domain/account/credentials';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { codeOf } from './failure';
import type { Firebase } from './firebase';

/** Firebase gives the first code when it hides which addresses have accounts, and the others when not. */
const MISMATCHES = ['invalid-credential', 'user-not-found', 'wrong-password'];

const REFUSALS: Record<string, AuthRefusal> = {
  'email-already-in-use': 'emailTaken',
  'password-does-not-meet-requirements': 'weakPassword',
  'requires-recent-login': 'staleSignIn',
  'too-many-requests': 'tooManyTries',
  'user-disabled': 'accountDisabled',
};

export function signInWithPassword({ auth }: Firebase, email: string, password: string) {
  return withRefusals(signInWithEmailAndPassword(auth, email, password));
}

export function signUpWithPassword({ auth }: Firebase, email: string, password: string) {
  return withRefusals(createUserWithEmailAndPassword(auth, email, password));
}

/** Signs in and returns null, or returns what must be settled first. */
export async function signInWithCode(
  firebase: Firebase,
  input: z.input<typeof redeemCode.input>,
): Promise<CodeQuestion | null> {
  const reply = await callServer(firebase, redeemCode, input);
  if (!('token' in reply)) return reply;
  await withRefusals(signInWithCustomToken(firebase.auth, reply.token));
  return null;
}

/** Proves the signed-in user's address, and makes their sign-in a fresh one. */
export async function confirmWithCode(firebase: Firebase, code: string): Promise<void> {
  const { token } = await callServer(firebase, proveAddress, { code });
  await withRefusals(signInWithCustomToken(firebase.auth, token));
}

/** Makes the user's sign-in a fresh one. */
export function confirmWithPassword(firebase: Firebase, email: string, password: string) {
  const credential = EmailAuthProvider.credential(email, password);
  return withRefusals(reauthenticateWithCredential(userOf(firebase), credential), 'wrongPassword');
}

/**
 * Needs a fresh sign-in. Firebase would let other phones go on for up to an hour, so they are
 * shut out: first, in case the signal goes, and again for any that used the old password meanwhile.
 */
export async function setPassword(firebase: Firebase, email: string, password: string) {
  await callServer(firebase, endEarlierSignIns, {});
  await withRefusals(updatePassword(userOf(firebase), password));
  await confirmWithPassword(firebase, email, password);
  await callServer(firebase, endEarlierSignIns, {});
}

/** For an address that was never proved. Needs a fresh sign-in. */
export async function setAddress(firebase: Firebase, email: string): Promise<void> {
  const { token } = await callServer(firebase, correctAddress, { email });
  await withRefusals(signInWithCustomToken(firebase.auth, token));
}

function userOf({ auth }: Firebase): User {
  if (!auth.currentUser) throw refuseAuth('staleSignIn');
  return auth.currentUser;
}

async function withRefusals(request: Promise<unknown>, mismatch: AuthRefusal = 'wrongCredentials') {
  try {
    await withDeadline(request);
  } catch (error) {
    const code = codeOf(error);
    const refusal = MISMATCHES.includes(code) ? mismatch : REFUSALS[code];
    throw refusal ? refuseAuth(refusal) : error;
  }
}
