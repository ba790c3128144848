import type { Language } from '../../domain/model/member';
import type { Storage } from '../services/Services';
import { parsedOrNull } from '../utils/parsedOrNull';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** Null follows the phone's language. */
  language: Language | null;
  lastUid: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: null, lastUid: null };

const keyOf = (name: string) => `phone/${name}`;

export async function readPreferences(storage: Storage): Promise<Preferences> {
  const names = Object.keys(DEFAULT_PREFERENCES);
  const texts = await storage.getMany(names.map(keyOf));
  const stored = names.flatMap(name => {
    const value = parsedOrNull(texts[keyOf(name)] ?? '');
    return value === null ? [] : [[name, value]];
  });
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(stored) };
}

export function writePreference<Name extends keyof Preferences>(
  storage: Storage,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return storage.setMany({ [keyOf(name)]: JSON.stringify(value) });
}
