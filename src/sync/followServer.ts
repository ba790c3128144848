import { ownersToCarry } from '../../domain/leads/carrying';
import { failureOf } from '../api/failure';
import type { Firebase } from '../api/firebase';
import type { Backend } from '../api/records';
import { connectionChanged } from '../store/connection';
import { ownersChanged } from '../store/feeds';
import type { AppStore, RootState } from '../store/rootReducer';
import { reportError } from '../utils/reportError';
import { sendReads } from './alerts/sendReads';
import { followMembership, followWorkspace } from './followAccount';
import { followLeads } from './followLeads';
import { keepHistories } from './keepHistories';
import type { Scope } from './Scope';

/** Drops or wants an owner's leads as the member's role, team or choice changes. Needs no network. */
export function trackCarriedOwners(scope: Scope, store: AppStore): void {
  const ownersOf = ({ account, feeds }: RootState) =>
    account.me ? ownersToCarry(account.me, feeds.chosenOwnerIds) : [];
  scope.track(
    store,
    state => ownersOf(state).join() === state.feeds.owners.join(),
    (_, isUpToDate) => {
      if (!isUpToDate) store.dispatch(ownersChanged(ownersOf(store.getState())));
    },
  );
}

/** Keeps the store's copy following the server, until the scope closes. */
export function followServer(
  parent: Scope,
  store: AppStore,
  firebase: Firebase,
  uid: string,
): void {
  followMembership(parent, store, firebase, uid);
  parent.track(
    store,
    state => state.account.workspaceId,
    (inWorkspace, workspaceId) => {
      if (workspaceId === null) return;
      const backend = { ...firebase, uid, workspaceId };
      followWorkspace(inWorkspace, store, backend).catch(inWorkspace.fail);
      sendReads(inWorkspace, store, backend);
      inWorkspace.track(
        store,
        ({ feeds }) => (feeds.isOverLimit ? '' : feeds.owners.join()),
        (scope, owners) => {
          if (owners !== '') keepLeadsCurrent(scope, store, backend);
        },
      );
    },
  );
}

function keepLeadsCurrent(parent: Scope, store: AppStore, backend: Backend) {
  async function catchUp(scope: Scope) {
    await followLeads(scope, store, backend);
    if (!scope.isOpen()) return;
    store.dispatch(connectionChanged({ leads: 'current' }));
    scope.keepTrying(inner => keepHistories(inner, store, backend), reportUnlessUnreachable);
  }

  store.dispatch(connectionChanged({ leads: 'catchingUp' }));
  parent.keepTrying(
    scope => catchUp(scope).catch(scope.fail),
    error => {
      store.dispatch(connectionChanged({ leads: 'failed' }));
      reportUnlessUnreachable(error);
    },
  );
}

function reportUnlessUnreachable(error: unknown) {
  if (failureOf(error).kind !== 'unreachable') reportError(error);
}
