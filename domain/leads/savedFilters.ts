import type { LeadFilter } from './filter';
import type { LeadSort } from './sort';

export const SAVED_FILTER_LIMITS = { count: 20, name: 30 } as const;

export interface SavedFilter {
  name: string;
  filter: LeadFilter;
  sort: LeadSort;
}

/** Saving under a name that is taken replaces that filter, in its place. */
export function withSavedFilter(saved: readonly SavedFilter[], added: SavedFilter): SavedFilter[] {
  const byName = new Map([...saved, added].map(each => [each.name.toLowerCase(), each]));
  return [...byName.values()];
}
