import { MemoryStorage } from '../../dev/MemoryStorage';
import { openStore } from '../../src/store/openStore';

export function storageOf(entries = {}) {
  const storage = new MemoryStorage();
  storage.values = new Map(
    Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return storage;
}

/** Opens the user's store, dispatches the actions, and closes it again. */
export async function stateIn(storage, actions = [], uid = 'priya') {
  const { store, close } = await openStore(storage, uid);
  actions.forEach(store.dispatch);
  await close();
  return store.getState();
}
