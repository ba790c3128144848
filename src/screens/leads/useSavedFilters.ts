import type { LeadFilter } from '../../../domain/leads/filter';
import type { SavedFilter } from '../../../domain/leads/savedFilters';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { keptValue } from '../../store/kept';

const savedFilters = keptValue<SavedFilter[]>('savedFilters', []);

/** The member's saved filters, and the one among them that the list is showing. */
export function useSavedFilters(shown: LeadFilter) {
  const { store } = useSession();
  const saved = useStoreSelector(savedFilters.select);
  return {
    saved,
    // Any change to the list's filter makes a new object, so the same object is the same filter.
    active: saved.find(each => each.filter === shown),
    change(next: (before: SavedFilter[]) => SavedFilter[]) {
      store.dispatch(savedFilters.set(next(savedFilters.select(store.getState()))));
    },
  };
}
