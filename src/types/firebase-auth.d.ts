import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this from its React Native build, but leaves it out of its types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
