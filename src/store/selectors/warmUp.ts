import { chunksOf } from '../../../domain/lists';
import { leadPreparer, prepareNotes } from '../../../domain/search/prepared';
import type { RootState } from '../rootReducer';
import { relationIndexOf } from './people';
import { selectSearchScope } from './search';

const LEADS_PER_STEP = 200;

/** Short steps that do ahead of time what the first search, and the first lead opened, would have to. */
export function warmUpSteps(state: RootState): (() => unknown)[] {
  const { shards, newestFirst } = state.leads;
  const { customFields, notes } = selectSearchScope(state);
  const inSteps = <T>(items: readonly T[], prepare: (item: T) => unknown) =>
    chunksOf(items, LEADS_PER_STEP).map(chunk => () => chunk.forEach(item => prepare(item)));
  return [
    ...shards.map(shard => () => relationIndexOf(shard)),
    // In the order that a search reads them, so that they lie side by side in memory.
    ...inSteps(newestFirst, leadPreparer(customFields)),
    ...inSteps([...notes.values()], prepareNotes),
  ];
}
