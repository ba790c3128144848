import { SECOND } from '../../domain/time';
import { connectionChanged } from '../store/connection';
import type { AppStore } from '../store/rootReducer';
import type { Scope } from './Scope';

const PATIENCE = 6 * SECOND;

/** Waits for a reply. While it is late, the strip says so. `workTime` is what the server needs to work it out. */
export function noticeDelay<T>(
  parent: Scope,
  store: AppStore,
  reply: Promise<T>,
  workTime = 0,
): Promise<T> {
  const count = (step: number) =>
    store.dispatch(
      connectionChanged({ lateReplies: store.getState().connection.lateReplies + step }),
    );
  const waiting = parent.inner();
  waiting.after(PATIENCE + workTime, () => {
    waiting.onClose(() => count(-1));
    count(1);
  });
  return reply.finally(waiting.close);
}
