import type { Storage } from '../services/Services';
import { isUnsentWork, type Parts } from './storedParts';

const USER_KEY = /^user\/([^/]+)\/(.+)$/;

/** The phone's storage refused a write, most likely because it is full. */
export class StorageFailure extends Error {
  constructor(readonly reason: unknown) {
    super('The phone could not store the change');
  }
}

/** Reads one user's stored parts. It rejects if any cannot be read, so nothing is ever written over them. */
export async function openParts(storage: Storage, uid: string) {
  const stored = (await listKeys(storage)).filter(entry => entry.uid === uid);
  const texts = await storage.getMany(stored.map(entry => entry.key));
  let written: Parts = Object.fromEntries(
    stored.map(({ key, name }) => [name, JSON.parse(texts[key] ?? '')]),
  );
  let wanted = written;
  let lastWrite: Promise<void> = Promise.resolve();
  const keyOf = (name: string) => `user/${uid}/${name}`;

  // One atomic write, so a cursor is never stored without the leads it covers.
  async function writeChanges() {
    const parts = wanted;
    const changed = Object.keys(parts).filter(name => parts[name] !== written[name]);
    const removed = Object.keys(written).filter(name => !(name in parts));
    try {
      if (removed.length > 0) await storage.removeMany(removed.map(keyOf));
      if (changed.length > 0) {
        await storage.setMany(
          Object.fromEntries(changed.map(name => [keyOf(name), JSON.stringify(parts[name])])),
        );
      }
    } catch (error) {
      throw new StorageFailure(error);
    }
    written = parts;
  }

  /** Writes the parts that are not the very objects last written. Writes run one at a time. */
  function write(parts: Parts): Promise<void> {
    wanted = parts;
    lastWrite = lastWrite.then(writeChanges, writeChanges);
    return lastWrite;
  }

  return {
    read: () => written,
    write,
    /** Waits for the last write asked for, and tries once more if that failed. */
    confirm: () => lastWrite.catch(() => write(wanted)),
  };
}

export async function wipeUser(storage: Storage, uid: string): Promise<void> {
  await removeKeys(storage, entry => entry.uid === uid);
}

/** Removes what these users downloaded, and keeps their unsent work. */
export async function wipeCopies(
  storage: Storage,
  isWiped: (uid: string) => boolean,
): Promise<void> {
  await removeKeys(storage, entry => isWiped(entry.uid) && !isUnsentWork(entry.name));
}

async function removeKeys(
  storage: Storage,
  isRemoved: (entry: { uid: string; name: string }) => boolean,
) {
  const keys = (await listKeys(storage)).filter(isRemoved).map(entry => entry.key);
  if (keys.length > 0) await storage.removeMany(keys);
}

async function listKeys(storage: Storage) {
  return (await storage.getAllKeys()).flatMap(key => {
    const [, uid, name] = USER_KEY.exec(key) ?? [];
    return uid && name ? [{ key, uid, name }] : [];
  });
}
