import type { Change } from '../../domain/ops/op';
import { reconnect, watchSignedInUid } from '../api/session';
import type { Services } from '../services/Services';
import { connectionChanged } from '../store/connection';
import { openStore } from '../store/openStore';
import { opDiscarded, opRetried } from '../store/queue';
import type { AppStore } from '../store/rootReducer';
import { reportError } from '../utils/reportError';
import { sendExportReports } from './exportReports';
import { followServer, trackCarriedOwners } from './followServer';
import { saveChanges } from './saveChanges';
import { Scope } from './Scope';
import { Sender } from './sender';

/** One user's store, and the work that keeps it in step with the server. */
export interface Session {
  uid: string;
  store: AppStore;
  /** Shows the changes at once. Resolves, with their ops' ids, when they are safe on the phone. */
  save(...changes: Change[]): Promise<string[]>;
  /** Resolves once the present state is in storage, or rejects with a StorageFailure. */
  flush(): Promise<void>;
  retry(opId: string): void;
  discard(opId: string): void;
  /** Cuts short every wait before the next try. */
  syncNow(): void;
  /** A scope for work that must end when the session does. */
  newScope(): Scope;
  close(): Promise<void>;
}

export type SessionServices = Pick<Services, 'firebase' | 'storage' | 'network'>;

/** Opens from the phone's storage alone. Syncing runs whenever that user is signed in and online. */
export async function openSession(
  { firebase, storage, network }: SessionServices,
  uid: string,
): Promise<Session> {
  const opened = await openStore(storage, uid);
  const { store } = opened;
  const sender = new Sender(store, firebase, uid);
  const session = new Scope(reportError);
  let syncing: Scope | undefined;
  let isSignedIn = false;

  function restart() {
    const hasRunBefore = syncing !== undefined;
    syncing?.close();
    if (!session.isOpen() || !isSignedIn || !store.getState().connection.isOnline) return;
    syncing = session.inner();
    if (hasRunBefore) reconnect(firebase).catch(syncing.fail);
    followServer(syncing, store, firebase, uid);
    sender.runIn(syncing);
    sendExportReports({ firebase, storage }).catch(syncing.fail);
  }

  trackCarriedOwners(session, store);
  session.onClose(
    network.watch((isOnline, hasSwitched) => {
      // The connections of the network that the phone has left would hang, and not fail.
      if (isOnline === store.getState().connection.isOnline && !hasSwitched) return;
      store.dispatch(connectionChanged({ isOnline }));
      restart();
    }),
  );
  session.onClose(
    watchSignedInUid(firebase, signedInUid => {
      isSignedIn = signedInUid === uid;
      restart();
    }),
  );

  return {
    uid,
    store,
    save: (...changes) => saveChanges(opened, sender, changes),
    flush: opened.flush,
    retry(opId) {
      store.dispatch(opRetried(opId));
      sender.sendNow();
    },
    discard: opId => store.dispatch(opDiscarded(opId)),
    syncNow: restart,
    newScope: () => session.inner(),
    close() {
      session.close();
      return opened.close();
    },
  };
}
