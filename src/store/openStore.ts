import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Storage } from '../services/Services';
import { reportError } from '../utils/reportError';
import { describeDamage, mended, unseenDamage } from './damage';
import { listParts, PartsStorage } from './partsStorage';
import { rootReducer, type AppStore, type RootState } from './rootReducer';
import { isHistory, StoredHistory } from './storedHistory';
import { fromParts, toParts } from './storedParts';

export interface OpenStore {
  store: AppStore;
  /** Resolves once the present state, timelines aside, is in storage, or rejects with a StorageFailure. */
  flush(): Promise<void>;
  /** Writes what is left, and nothing after. */
  close(): Promise<void>;
}

/** Opens one user's store, filled from the phone's storage. The timelines follow a moment later. */
export async function openStore(storage: Storage, uid: string): Promise<OpenStore> {
  const listed = await listParts(storage, uid);
  const partsWhere = (isWanted: (name: string) => boolean) =>
    new PartsStorage(
      storage,
      uid,
      listed.filter(([name]) => isWanted(name)),
    );
  const parts = partsWhere(name => !isHistory(name));
  const { store, persistor } = await restoreStore(parts, uid);
  const history = new StoredHistory(store, partsWhere(isHistory));

  async function flush() {
    // redux-persist resolves even when its write failed, so the storage is asked as well.
    await Promise.all([persistor.flush(), parts.confirm()]);
  }

  let closing: Promise<void> | undefined;
  return {
    store,
    flush,
    close() {
      persistor.pause();
      return (closing ??= flush().finally(() => history.close()));
    },
  };
}

async function restoreStore(storage: PartsStorage, uid: string) {
  // Read here, where a failure stops the opening. redux-persist would carry on with an empty state.
  const { parts, damaged } = await storage.read();
  const damagedNames = Object.keys(damaged);
  const persistence = {
    key: uid,
    blacklist: ['connection', 'timelines', 'areTimelinesRestored'],
    serialize: false,
    deserialize: false,
    // With a time limit, a slow read would start an empty store and write it over the real one.
    timeout: 0,
    storage: engineOver(storage, fromParts(mended(parts, damagedNames))),
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistence, rootReducer),
    // These debug checks walk the whole state after every action.
    middleware: defaults => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const started = persistStore(store, null, () => resolve(started));
  });

  if (damagedNames.length > 0) {
    const earlier = unseenDamage.select(store.getState());
    store.dispatch(unseenDamage.set(describeDamage(damaged, earlier)));
  }
  return { store, persistor };
}

/** A redux-persist storage engine that keeps the state in parts. */
function engineOver(storage: PartsStorage, restored: Partial<RootState>) {
  return {
    getItem: async () => restored,
    setItem: (_: string, state: RootState) => storage.write(toParts(state)).catch(reportError),
    removeItem: () => storage.write({}),
  };
}
