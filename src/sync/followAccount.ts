import { checkSignIn } from '../../domain/ops/calls';
import { callServer } from '../api/callServer';
import { codeOf, failureOf } from '../api/failure';
import type { Firebase } from '../api/firebase';
import { watchNotifications } from '../api/notifications';
import type { Backend, Watch } from '../api/records';
import { endSignIn, renewToken } from '../api/session';
import { watchOpenTasks } from '../api/tasks';
import {
  watchMembers,
  watchOwnMember,
  watchStages,
  watchUser,
  watchWorkspace,
} from '../api/workspace';
import { accountReceived } from '../store/account';
import { accessEnded } from '../store/actions';
import { notificationsReceived } from '../store/notifications';
import type { AppStore } from '../store/rootReducer';
import { openTasksReceived } from '../store/tasks';
import { reportError } from '../utils/reportError';
import { noticeDelay } from './noticeDelay';
import type { Scope } from './Scope';

/** Keeps the store told which workspace the user is active in, and wipes the copy when that ends. */
export function followMembership(
  parent: Scope,
  store: AppStore,
  firebase: Firebase,
  uid: string,
): void {
  let token: 'trusted' | 'doubted' | 'renewed' = 'trusted';

  function leave() {
    if (store.getState().account.workspaceId !== null) store.dispatch(accessEnded());
    store.dispatch(accountReceived({ isOutside: true }));
  }

  function followMember(scope: Scope, workspaceId: string) {
    scope.watch(watchOwnMember({ ...firebase, uid, workspaceId }), me => {
      token = 'trusted';
      if (!me?.active) return leave();
      const heldId = store.getState().account.workspaceId;
      if (heldId !== null && heldId !== workspaceId) store.dispatch(accessEnded());
      store.dispatch(accountReceived({ isOutside: false, workspaceId, me }));
    });
  }

  function onFailure(error: unknown) {
    reportError(error);
    if (codeOf(error) !== 'permission-denied') return;
    // A phone that has just woken can be denied for a stale token, so only a second denial ends the sign-in.
    if (token === 'renewed') endSignIn(firebase).catch(reportError);
    else token = 'doubted';
  }

  async function followUser(scope: Scope) {
    if (token !== 'trusted') {
      await signOutIfShutOut(firebase);
      await renewToken(firebase);
      token = 'renewed';
    }
    let member: Scope | undefined;
    const heard = scope.firstOf(watchUser(firebase, uid), user => {
      member?.close();
      member = scope.inner();
      if (user) followMember(member, user.workspaceId);
      else leave();
    });
    await noticeDelay(scope, store, heard);
  }

  parent.keepTrying(scope => followUser(scope).catch(scope.fail), onFailure);
}

async function signOutIfShutOut(firebase: Firebase) {
  try {
    await callServer(firebase, checkSignIn, {});
  } catch (error) {
    // Someone who is no longer a member is refused, and stays signed in.
    if (failureOf(error).kind !== 'refused') throw error;
  }
}

/** Follows the small collections that the phone holds whole. */
export async function followWorkspace(
  parent: Scope,
  { dispatch }: AppStore,
  backend: Backend,
): Promise<void> {
  /** Resolves at the first answer or failure. */
  function follow<T>(watch: Watch<T>, next: (value: T) => void) {
    return new Promise<void>(resolve =>
      parent.keepTrying(
        scope => scope.firstOf(watch, next).then(resolve),
        error => {
          reportError(error);
          resolve();
        },
      ),
    );
  }

  // Firestore takes in all that arrives together without a break, so they start in turn.
  await Promise.all([
    follow(watchWorkspace(backend), workspace => dispatch(accountReceived({ workspace }))),
    follow(watchMembers(backend), members => dispatch(accountReceived({ members }))),
    follow(watchStages(backend), stages => dispatch(accountReceived({ stages }))),
  ]);
  await follow(watchNotifications(backend), inbox => dispatch(notificationsReceived(inbox)));
  await follow(watchOpenTasks(backend), tasks => dispatch(openTasksReceived(tasks)));
}
