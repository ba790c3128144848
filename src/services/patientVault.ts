import { reportError } from '../utils/reportError';

/** Where Firebase keeps the sign-in token. */
export interface Vault {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** About a minute in all. The app is open from its own storage meanwhile. */
const WAITS_MS = [100, 400, 1500, 4000, 8000, 16_000, 30_000];

/**
 * A keychain can fail for a moment, as just after the phone starts. Firebase takes one failed
 * read to mean that nobody is signed in, and deletes the token. So each use is tried again,
 * and a token that still cannot be read is left for the next start.
 */
export function patientVault(vault: Vault, waits = WAITS_MS): Vault {
  const unreadKeys = new Set<string>();
  return {
    async getItem(key) {
      unreadKeys.add(key);
      const value = await withRetries(() => vault.getItem(key), waits);
      unreadKeys.delete(key);
      return value;
    },
    async setItem(key, value) {
      unreadKeys.delete(key);
      await withRetries(() => vault.setItem(key, value), waits);
    },
    async removeItem(key) {
      if (!unreadKeys.has(key)) await withRetries(() => vault.removeItem(key), waits);
    },
  };
}

async function withRetries<T>(work: () => Promise<T>, waits: number[]): Promise<T> {
  for (const wait of waits) {
    try {
      return await work();
    } catch (error) {
      reportError(error);
      await new Promise<void>(resolve => setTimeout(resolve, wait));
    }
  }
  return work();
}
