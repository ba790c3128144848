import { newId } from '../utils/newId';
import { keptValue } from './kept';
import { inQueueOrder } from './queue';
import type { AppStore } from './rootReducer';

const keptId = keptValue<string | null>('phoneId', null);

/** Made when it is first asked for. A queue that outlived the rest of the store passes its own on. */
export function phoneIdIn({ getState, dispatch }: AppStore): string {
  const kept = keptId.select(getState());
  if (kept) return kept;
  const id = inQueueOrder(getState().queue).at(-1)?.phoneId ?? newId();
  dispatch(keptId.set(id));
  return id;
}
