import { markNotificationsRead } from '../../api/notifications';
import type { Backend } from '../../api/records';
import { readsSent } from '../../store/notifications';
import type { AppStore } from '../../store/rootReducer';
import type { Scope } from '../Scope';

/** Tells the server which notifications were read, until the scope closes. */
export function sendReads(parent: Scope, store: AppStore, backend: Backend): void {
  async function send() {
    const { unsentReads } = store.getState().notifications;
    await markNotificationsRead(backend, unsentReads);
    store.dispatch(readsSent(Object.keys(unsentReads)));
  }

  parent.track(
    store,
    state => Object.keys(state.notifications.unsentReads).join(),
    (scope, ids) => {
      if (ids !== '') scope.keepTrying(attempt => send().catch(attempt.fail), scope.fail);
    },
  );
}
