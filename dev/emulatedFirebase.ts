import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { FUNCTIONS_REGION } from '../domain/call';
import { openFirebase, type Firebase } from '../src/api/firebase';
import { PROJECT_ID, type Ports } from './project';

/** The app's Firebase, pointed at the emulators. */
export function emulatedFirebase(
  host: string,
  ports: Pick<Ports, 'auth' | 'firestore' | 'functions'>,
  persistence: Persistence,
  appName?: string,
): Firebase {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulated' }, appName);
  const firebase = openFirebase(
    app,
    `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    persistence,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  return firebase;
}
