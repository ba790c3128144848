import { signOut } from 'firebase/auth';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import { CALL_TIMEOUT_SECONDS, type Call } from '../../domain/call';
import { SECOND } from '../../domain/time';
import { codeOf } from './failure';
import type { Firebase } from './firebase';

/** Makes one of the calls declared in `domain/`. Read a rejection with `failureOf`. */
export async function callServer<Schema extends z.ZodType, Result>(
  { auth, functions, functionsUrl }: Firebase,
  call: Call<Schema, Result>,
  input: z.input<Schema>,
  timeout = CALL_TIMEOUT_SECONDS * SECOND,
): Promise<Result> {
  const callable = httpsCallableFromURL<unknown, Result>(
    functions,
    `${functionsUrl}/${call.group}`,
    { timeout },
  );
  const send = async () => (await callable({ name: call.name, input })).data;
  const user = auth.currentUser;

  try {
    return await send();
  } catch (error) {
    if (codeOf(error) !== 'unauthenticated' || !user || user !== auth.currentUser) throw error;
  }
  // On a poor connection the SDK sends a call without its token, so only a second refusal ends the session.
  await user.getIdToken(true);
  try {
    return await send();
  } catch (error) {
    if (codeOf(error) === 'unauthenticated') await signOut(auth);
    throw error;
  }
}
