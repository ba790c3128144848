import { signInWithEmailAndPassword } from 'firebase/auth';
import type { Firebase } from './firebase';

export async function signInWithPassword(
  { auth }: Firebase,
  email: string,
  password: string,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}
