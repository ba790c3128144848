import type { Watch } from '../api/records';
import type { AppStore, RootState } from '../store/rootReducer';
import type { Scope } from '../sync/Scope';

/** Runs `work` in an inner scope, and resolves when it is done, its time is up or the scope closes. */
export function within(time: number, parent: Scope, work: (scope: Scope) => Promise<void>) {
  const scope = parent.inner();
  scope.after(time, scope.close);
  work(scope).catch(scope.fail).finally(scope.close);
  return closingOf(scope);
}

/** Resolves once the state is as wanted, or the scope has closed. */
export function until(parent: Scope, store: AppStore, isDone: (state: RootState) => boolean) {
  const scope = parent.inner();
  scope.track(store, isDone, (_, hasEnded) => hasEnded && scope.close());
  return closingOf(scope);
}

/** Resolves once the server has answered the listener, or the scope has closed. */
export function untilAnswered<T>(parent: Scope, watch: Watch<T>) {
  const scope = parent.inner();
  scope.watch(watch, scope.close);
  return closingOf(scope);
}

function closingOf(scope: Scope): Promise<void> {
  return new Promise(resolve => scope.onClose(resolve));
}
