import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { endSignIn, watchSignedInUid } from '../api/session';
import { wipeCopies, wipeUser } from '../store/partsStorage';
import type { Session } from '../sync/session';
import { holdSession } from '../sync/sharedSession';
import { reportError } from '../utils/reportError';
import { usePreferences } from './PreferencesProvider';
import { useServices } from './services';
import { SessionContext } from './session';

export type SessionStatus =
  | { name: 'opening' | 'open' }
  | { name: 'signedOut'; hasExpired: boolean }
  | { name: 'unreadable'; retry(): void; downloadAgain(): Promise<void> };

/** Opens the signed-in user's store, and tells its child how far that has got. */
export function SessionProvider({ children }: { children(status: SessionStatus): ReactNode }) {
  const { firebase, storage, sharing } = useServices();
  const { uid, hasExpired, forget } = useSignedInUid();
  const { session, hasFailed, retry } = useOpenSession(uid);

  // An exported file holds leads, so it outlives neither this run of the app nor this sign-in.
  useEffect(() => {
    sharing.removeCopies().catch(reportError);
  }, [sharing, uid]);

  const signedIn = useMemo(
    () =>
      session && {
        ...session,
        async signOut() {
          try {
            await session.close().catch(reportError);
            await wipeUser(storage, session.uid);
          } finally {
            forget();
            await endSignIn(firebase);
          }
        },
      },
    [session, storage, firebase, forget],
  );

  if (uid === null) return children({ name: 'signedOut', hasExpired });
  if (hasFailed) {
    const downloadAgain = () => wipeCopies(storage, each => each === uid).then(retry);
    return children({ name: 'unreadable', retry, downloadAgain });
  }
  if (!signedIn) return children({ name: 'opening' });
  return (
    <SessionContext value={signedIn}>
      <Provider store={signedIn.store}>{children({ name: 'open' })}</Provider>
    </SessionContext>
  );
}

/**
 * Firebase asks the network before it says who is signed in. So as not to wait,
 * the app opens as the last user. `uid` is undefined while nobody is known.
 */
function useSignedInUid() {
  const { firebase } = useServices();
  const { lastUid, setPreference } = usePreferences();
  const [state, setState] = useState<{ uid?: string | null; hasExpired: boolean }>({
    uid: lastUid ?? undefined,
    hasExpired: false,
  });

  useEffect(
    () =>
      watchSignedInUid(firebase, uid => {
        setState(before => ({ uid, hasExpired: uid === null && Boolean(before.uid) }));
        setPreference('lastUid', uid).catch(reportError);
      }),
    [firebase, setPreference],
  );
  return useMemo(
    () => ({ ...state, forget: () => setState({ uid: null, hasExpired: false }) }),
    [state],
  );
}

function useOpenSession(uid?: string | null) {
  const services = useServices();
  const [result, setResult] = useState<{ uid: string; session?: Session }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!uid) return undefined;
    let isWanted = true;
    const hold = holdSession(services, uid);
    hold.opening
      .catch(reportError)
      .then(session => isWanted && setResult({ uid, session: session ?? undefined }));
    return () => {
      isWanted = false;
      setResult(undefined);
      hold.release().catch(reportError);
    };
  }, [services, uid, attempt]);

  const own = result?.uid === uid ? result : undefined;
  return {
    session: own?.session,
    hasFailed: own !== undefined && !own.session,
    retry: () => setAttempt(count => count + 1),
  };
}
