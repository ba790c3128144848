import type { Storage } from '../services/Services';
import { parsedOrNull } from '../utils/parsedOrNull';
import { isUnsentWork, type Parts } from './storedParts';

/** A part's first row is `user/<uid>/<name>`. Its further rows add `#1`, `#2` and so on. */
const ROW_KEY = /^user\/([^/]+)\/([^#]+)(?:#(\d+))?$/;

/** Android cannot read a row of over 2 MB, and a character takes up to three bytes there. */
const ROW_CHARACTERS = 500_000;

/** The phone's storage refused a write, most likely because it is full. */
export class StorageFailure extends Error {
  constructor(readonly reason: unknown) {
    super('The phone could not store the change');
  }
}

/** By name, whatever text is left of each part that could not be read. */
export type DamagedParts = Record<string, string>;

/** One user's stored parts, each with its number of rows. */
export async function listParts(storage: Storage, uid: string): Promise<[string, number][]> {
  const rowCounts = new Map<string, number>();
  for (const { uid: owner, name, index } of await listRows(storage)) {
    if (owner === uid) rowCounts.set(name, Math.max(rowCounts.get(name) ?? 0, index + 1));
  }
  return [...rowCounts];
}

/** Reads and writes a set of one user's parts. It keeps none of their text. */
export class PartsStorage {
  private readonly rowCounts: Map<string, number>;
  private written: Parts = {};
  private wanted: Parts = {};
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly uid: string,
    listed: [name: string, rowCount: number][],
  ) {
    this.rowCounts = new Map(listed);
  }

  names(): string[] {
    return [...this.rowCounts.keys()];
  }

  /** Rejects if the storage gives nothing at all, so that a passing fault is not taken for damage. */
  async read(names = this.names()): Promise<{ parts: Parts; damaged: DamagedParts }> {
    const rows = await readRows(
      this.storage,
      names.flatMap(name => this.keysOf(name)),
    );
    const parts: Parts = {};
    const damaged: DamagedParts = {};
    for (const name of names) {
      const text = this.keysOf(name)
        .map(key => rows[key])
        .join('');
      const part = parsedOrNull(text);
      if (part === null) damaged[name] = text;
      else parts[name] = part;
    }
    this.written = { ...this.written, ...parts };
    return { parts, damaged };
  }

  /** Writes the parts that are not the very objects last read or written. Writes run one at a time. */
  write(parts: Parts): Promise<void> {
    const writeChanges = () => this.writeChanges();
    this.wanted = parts;
    this.lastWrite = this.lastWrite.then(writeChanges, writeChanges);
    return this.lastWrite;
  }

  /** Waits for the last write asked for, and tries once more if that failed. */
  confirm(): Promise<void> {
    return this.lastWrite.catch(() => this.write(this.wanted));
  }

  private async writeChanges() {
    const parts = this.wanted;
    const changed = Object.entries(parts).filter(([name, part]) => part !== this.written[name]);
    const removed = this.names().filter(name => !(name in parts));
    try {
      if (removed.length > 0) await this.remove(removed);
      if (changed.length > 0) await this.set(changed);
    } catch (error) {
      throw new StorageFailure(error);
    }
    this.written = parts;
  }

  private async remove(names: string[]) {
    await this.storage.removeMany(names.flatMap(name => this.keysOf(name)));
    for (const name of names) this.rowCounts.delete(name);
  }

  /** One atomic write, so a cursor is never stored without the leads it covers. */
  private set(parts: [name: string, part: unknown][]) {
    const entries = parts.flatMap(([name, part]) => {
      const rows = inRows(JSON.stringify(part));
      // A part that shrinks has its spare rows emptied, since removing them would be a second write.
      this.rowCounts.set(name, Math.max(rows.length, this.rowCounts.get(name) ?? 0));
      return this.keysOf(name).map((key, index) => [key, rows[index] ?? '']);
    });
    return this.storage.setMany(Object.fromEntries(entries));
  }

  private keysOf(name: string): string[] {
    const first = `user/${this.uid}/${name}`;
    const length = this.rowCounts.get(name) ?? 0;
    return Array.from({ length }, (_, index) => (index === 0 ? first : `${first}#${index}`));
  }
}

function inRows(text: string): string[] {
  if (text.length <= ROW_CHARACTERS) return [text];
  // Half an emoji at the end of a row would not survive being stored.
  const splitsPair = (text.codePointAt(ROW_CHARACTERS - 1) ?? 0) > 0xffff;
  const end = splitsPair ? ROW_CHARACTERS - 1 : ROW_CHARACTERS;
  return [text.slice(0, end), ...inRows(text.slice(end))];
}

/** One bad row fails a read of many, so they are then read singly, and the bad ones left out. */
async function readRows(storage: Storage, keys: string[]): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch (error) {
    const reads = await Promise.allSettled(keys.map(key => storage.getMany([key])));
    const rows = reads.flatMap(read => (read.status === 'fulfilled' ? [read.value] : []));
    if (rows.length === 0) throw error;
    return Object.assign({}, ...rows);
  }
}

export async function wipeUser(storage: Storage, uid: string): Promise<void> {
  await removeRows(storage, row => row.uid === uid);
}

/** Removes what these users downloaded, and keeps their unsent work. */
export async function wipeCopies(
  storage: Storage,
  isWiped: (uid: string) => boolean,
): Promise<void> {
  await removeRows(storage, row => isWiped(row.uid) && !isUnsentWork(row.name));
}

async function removeRows(
  storage: Storage,
  isRemoved: (row: { uid: string; name: string }) => boolean,
) {
  const keys = (await listRows(storage)).filter(isRemoved).map(row => row.key);
  if (keys.length > 0) await storage.removeMany(keys);
}

async function listRows(storage: Storage) {
  return (await storage.getAllKeys()).flatMap(key => {
    const [, uid, name, index = 0] = ROW_KEY.exec(key) ?? [];
    return uid && name ? [{ key, uid, name, index: Number(index) }] : [];
  });
}
