import { useEffect } from 'react';
import { fieldsInUse } from '../../domain/model/workspace';
import { SECOND } from '../../domain/time';
import { useSession } from '../context/session';
import { useStoreSelector } from '../hooks/useStore';
import type { RootState } from '../store/rootReducer';
import { warmUpSteps } from '../store/selectors/warmUp';

/** Leaves a launch, or the next page of a download, to go first. */
const SETTLING_TIME = 2 * SECOND;

/** Changes when there is more to prepare than a keystroke should take on. */
function workOf({ leads, account }: RootState): string {
  const fields = account.workspace ? fieldsInUse(account.workspace) : [];
  return [leads.shards.length, ...fields.map(field => field.id)].join();
}

/** Draws nothing. It prepares the leads a few at a time, so that no first search or first lead has to. */
export function SearchWarmUp() {
  const { store } = useSession();
  const work = useStoreSelector(workOf);
  const timelines = useStoreSelector(state => state.timelines);
  const hundredsOfTimelines = Math.floor(Object.keys(timelines).length / 100);

  useEffect(() => {
    let timer = setTimeout(() => take(warmUpSteps(store.getState())), SETTLING_TIME);
    function take([step, ...rest]: (() => unknown)[]) {
      if (!step) return;
      step();
      timer = setTimeout(() => take(rest), 1);
    }
    return () => clearTimeout(timer);
  }, [store, work, hundredsOfTimelines]);

  return null;
}
