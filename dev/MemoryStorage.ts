import type { Storage } from '../src/services/Services';

const LARGEST_ROW_BYTES = 2 * 1024 * 1024;

/** An Android phone's storage, which can be made to fail. */
export class MemoryStorage implements Storage {
  values = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.failsToRead) throw new Error('Storage cannot be read');
    if (keys.some(key => isTooLarge(this.values.get(key) ?? '')))
      throw new Error('Row too big to fit into CursorWindow');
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

/** A character takes three bytes at most, so short rows need no counting. */
function isTooLarge(row: string): boolean {
  return row.length > LARGEST_ROW_BYTES / 3 && Buffer.byteLength(row) > LARGEST_ROW_BYTES;
}
