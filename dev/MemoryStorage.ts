import type { Storage } from '../src/services/Services';

/** A phone's storage, which can be made to fail. */
export class MemoryStorage implements Storage {
  values = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.failsToRead) throw new Error('Storage cannot be read');
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.failsToWrite) throw new Error('Storage is full');
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
