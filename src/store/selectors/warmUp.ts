import { chunksOf } from '../../../domain/lists';
import { leadPreparer, prepareLeads, prepareNotes } from '../../../domain/search/prepared';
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
  // Held in the order that a search reads them, so that the collector leaves them side by side.
  const inOrder: unknown[] = [];
  const prepareLead = leadPreparer(customFields);
  return [
    ...shards.map(shard => () => relationIndexOf(shard)),
    ...inSteps(newestFirst, lead => inOrder.push(prepareLead(lead))),
    () => prepareLeads(newestFirst, customFields),
    ...inSteps([...notes.values()], prepareNotes),
  ];
}
