import { onAuthStateChanged, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Firebase } from './firebase';

export function watchSignedInUid(
  { auth }: Firebase,
  listener: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
}

export function endSignIn({ auth }: Firebase): Promise<void> {
  return signOut(auth);
}

/** Gets a new token for the signed-in user. Firebase signs them out if their sign-in is no longer good. */
export async function renewToken({ auth }: Firebase): Promise<void> {
  await auth.currentUser?.getIdToken(true);
}

/** Makes Firestore connect now, and not when its own back-off of up to a minute runs out. */
export async function reconnect({ db }: Firebase): Promise<void> {
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}
