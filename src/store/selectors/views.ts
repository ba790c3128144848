import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { rememberingBoard } from '../../../domain/leads/board';
import { filterLeads, type LeadFilter } from '../../../domain/leads/filter';
import { overviewOf } from '../../../domain/leads/overview';
import { rememberingList } from '../../../domain/leads/remembering';
import { rememberingSort, type LeadSort } from '../../../domain/leads/sort';
import { dayOf } from '../../../domain/occasions/occurrence';
import { searchLeads } from '../../../domain/search/searchLeads';
import type { RootState } from '../rootReducer';
import { selectTeam } from './account';
import { selectLeads } from './leads';
import { selectSearchScope } from './search';

/** Remembers only its last answer. The default would keep a list of leads for every search and minute. */
export const createViewSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

export interface LeadQuery {
  search: string;
  filter: LeadFilter;
  sort: LeadSort;
}

export const ALL_LEADS: LeadQuery = { search: '', filter: {}, sort: 'updated' };

const selectCustomFields = (state: RootState) => state.account.workspace?.customFields;
const selectNow = (_: RootState, __: LeadQuery, now: number) => now;
const selectToday = createViewSelector([selectNow], dayOf);

const selectSort = createViewSelector(
  [(_, query: LeadQuery) => query.sort, selectToday, selectCustomFields],
  (sort, today, customFields = []) => rememberingSort(sort, { customFields, today }),
);

// Searching comes last, so a keystroke neither sorts nor filters again.
const selectSorted = createViewSelector([selectSort, selectLeads], (sort, leads) => sort(leads));
const selectFiltered = createViewSelector(
  [selectSorted, (_, query: LeadQuery) => query.filter, selectNow, selectCustomFields],
  filterLeads,
);

/** Call as `selectMatchingLeads(state, query, now)`. */
export const selectMatchingLeads = createViewSelector(
  [
    selectFiltered,
    (_, query: LeadQuery) => query.search,
    // Gathering the notes takes time, which is wasted while nothing is typed.
    (state, query: LeadQuery) => (query.search === '' ? undefined : selectSearchScope(state)),
  ],
  searchLeads,
);

const selectBoardMaker = createViewSelector(
  [state => selectTeam(state)?.stages],
  stages => stages && rememberingBoard(stages),
);

export const selectBoard = createViewSelector(
  [selectBoardMaker, selectLeads],
  (boardOf, leads) => boardOf?.(leads) ?? [],
);

export const selectOverview = createViewSelector(
  [selectLeads, selectTeam, (_, now: number) => now],
  (leads, team, now) => overviewOf(leads, team?.stages ?? [], now),
);

const selectOwnListing = createViewSelector([state => state.account.me?.id], memberId =>
  rememberingList(leads => leads.filter(lead => lead.ownerId === memberId)),
);

/** The member's own leads. It stays the same list when only a colleague's lead changes. */
export const selectOwnLeads = createViewSelector([selectOwnListing, selectLeads], (list, leads) =>
  list(leads),
);
