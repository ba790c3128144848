import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Firebase {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** Where the functions are served, with no slash at the end. */
  functionsUrl: string;
}

export function openFirebase(
  app: FirebaseApp,
  functionsUrl: string,
  persistence: Persistence,
): Firebase {
  return {
    auth: initializeAuth(app, { persistence }),
    // The app keeps its own copy of the leads, so Firestore should hold none it is not listening to.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
    functionsUrl,
  };
}
