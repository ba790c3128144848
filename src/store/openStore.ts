import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Storage } from '../services/Services';
import { reportError } from '../utils/reportError';
import { openParts } from './partsStorage';
import { rootReducer, type AppStore, type RootState } from './rootReducer';
import { fromParts, toParts } from './storedParts';

export interface OpenStore {
  store: AppStore;
  /** Resolves once the present state is in storage, or rejects with a StorageFailure. */
  flush(): Promise<void>;
  /** Writes what is left, and nothing after. */
  close(): Promise<void>;
}

/** Opens one user's store, filled from the phone's storage. */
export async function openStore(storage: Storage, uid: string): Promise<OpenStore> {
  const parts = await openParts(storage, uid);
  const persistence = {
    key: uid,
    blacklist: ['connection'],
    serialize: false,
    deserialize: false,
    // With a time limit, a slow read would start an empty store and write it over the real one.
    timeout: 0,
    storage: engineOver(parts),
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
      return (closing ??= flush());
    },
  };
}

/** A redux-persist storage engine that keeps the state in parts. */
function engineOver(parts: Awaited<ReturnType<typeof openParts>>) {
  // Read here, where a failure stops the opening. redux-persist would carry on with an empty state.
  const restored = fromParts(parts.read());
  return {
    getItem: async () => restored,
    setItem: (_: string, state: RootState) => parts.write(toParts(state)).catch(reportError),
    removeItem: () => parts.write({}),
  };
}
