import { SECOND } from '../../domain/time';
import { connectionChanged } from '../store/connection';
import type { AppStore } from '../store/rootReducer';
import type { Scope } from './Scope';

export const PATIENCE = 6 * SECOND;

/** Waits for a reply. While it is late, the strip says that the server is not answering. */
export function noticeDelay<T>(parent: Scope, store: AppStore, reply: Promise<T>): Promise<T> {
  const count = (step: number) =>
    store.dispatch(
      connectionChanged({ lateReplies: store.getState().connection.lateReplies + step }),
    );
  const waiting = parent.inner();
  waiting.after(PATIENCE, () => {
    waiting.onClose(() => count(-1));
    count(1);
  });
  return reply.finally(waiting.close);
}
