import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { patientVault } from './patientVault';

const WAITS = [1, 1];
const USER = {
  uid: 'priya',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'r', accessToken: 'a', expirationTime: 0 },
};

beforeAll(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(console, 'warn').mockImplementation();
});

/** Starts Firebase offline, on a keychain that holds Priya's token and fails its first reads. */
async function start({ failedReads, wrap }) {
  const app = initializeApp({ apiKey: 'key' }, randomUUID());
  const entries = new Map([[`firebase:authUser:key:${app.name}`, JSON.stringify(USER)]]);
  let reads = 0;
  const keychain = {
    getItem: async key => {
      if (++reads <= failedReads) throw new Error('Keystore is busy');
      return entries.get(key) ?? null;
    },
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
  };
  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(wrap(keychain, WAITS)),
  });
  await auth.authStateReady();
  await deleteApp(app);
  return { uid: auth.currentUser?.uid, hasToken: entries.size === 1 };
}

test('left to itself, Firebase deletes a token that it fails to read', async () => {
  expect(await start({ failedReads: 2, wrap: keychain => keychain })).toEqual({ hasToken: false });
});

test('a keychain that fails for a moment signs nobody out', async () => {
  expect(await start({ failedReads: 2, wrap: patientVault })).toEqual({
    uid: 'priya',
    hasToken: true,
  });
});

test('a token that stays unreadable is left for the next start', async () => {
  expect(await start({ failedReads: Infinity, wrap: patientVault })).toEqual({ hasToken: true });
});
