import type { AppStore } from '../store/rootReducer';
import type { Scope } from './Scope';

/** Long enough for the screen to have drawn a change, and too short for the member to leave the app. */
const DELAY_MS = 250;

/**
 * Runs `work` shortly after the store changes, so that it adds nothing to the
 * frame of an edit, and once for a whole burst. Runs never overlap. Returns a
 * function that asks for a run.
 */
export function afterChanges(scope: Scope, store: AppStore, work: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  async function run() {
    timer = undefined;
    if (scope.isOpen()) await work();
  }
  function runSoon() {
    timer ??= setTimeout(() => {
      lastRun = lastRun.then(run).catch(scope.fail);
    }, DELAY_MS);
  }

  scope.onClose(store.subscribe(runSoon));
  scope.onClose(() => clearTimeout(timer));
  runSoon();
  return runSoon;
}
