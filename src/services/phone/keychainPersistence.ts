import { getReactNativePersistence } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { patientVault } from '../patientVault';

/** Keeps the sign-in token in the keychain. The password is never stored. */
export const keychainPersistence = getReactNativePersistence(
  patientVault({
    async getItem(service) {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async setItem(service, value) {
      await setGenericPassword('session', value, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async removeItem(service) {
      await resetGenericPassword({ service });
    },
  }),
);
