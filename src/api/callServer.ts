import { signOut } from 'firebase/auth';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import { CALL_TIMEOUT_SECONDS, type Call } from '../../domain/call';
import { readServerTime } from '../../domain/ops/calls';
import { SECOND } from '../../domain/time';
import { DEADLINE, withDeadline } from './deadline';
import { codeOf, minAuthTimeIn } from './failure';
import type { Firebase } from './firebase';
import { renewToken } from './session';

const PROBE_AFTER = 10 * SECOND;

/**
 * Makes one of the calls declared in `domain/`. Read a rejection with `failureOf`. Without a
 * `timeout`, it waits as long as the server may work, provided that the server still answers.
 */
export function callServer<Schema extends z.ZodType, Result>(
  firebase: Firebase,
  call: Call<Schema, Result>,
  input: z.input<Schema>,
  timeout?: number,
): Promise<Result> {
  const reply = callAsUser(firebase, call, input, timeout ?? CALL_TIMEOUT_SECONDS * SECOND);
  // The SDK's own time limit starts only once it has a token.
  return timeout ? withDeadline(reply, timeout) : whileServerAnswers(firebase, reply);
}

async function callAsUser<Schema extends z.ZodType, Result>(
  firebase: Firebase,
  call: Call<Schema, Result>,
  input: z.input<Schema>,
  timeout: number,
): Promise<Result> {
  const { auth, functions, functionsUrl } = firebase;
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
    // Only signing in again undoes being shut out, so no new token is asked for.
    const { claims } = await user.getIdTokenResult();
    if (Number(claims.auth_time) < minAuthTimeIn(error)) {
      await signOut(auth);
      throw error;
    }
  }
  // On a poor connection the SDK sends a call without its token, so only a second refusal ends the session.
  await renewToken(firebase);
  try {
    return await send();
  } catch (error) {
    if (codeOf(error) === 'unauthenticated') await signOut(auth);
    throw error;
  }
}

/** Slow work and a dead connection look alike, so a long wait asks the server the time now and then. */
function whileServerAnswers<T>(firebase: Firebase, reply: Promise<T>): Promise<T> {
  let probes: ReturnType<typeof setInterval>;
  const silence = new Promise<never>((_, reject) => {
    probes = setInterval(
      () => callServer(firebase, readServerTime, {}, DEADLINE).catch(reject),
      PROBE_AFTER,
    );
  });
  return Promise.race([reply, silence]).finally(() => clearInterval(probes));
}
