import { rememberingList } from '../../../domain/leads/remembering';
import type { Win } from '../../../domain/reports/credit';
import { reportOf, type ReportScope } from '../../../domain/reports/report';
import { leadsOfMonth, monthByMember } from '../../../domain/team/targets';
import { selectLeads } from './leads';
import { createViewSelector } from './views';

const selectMovedWins = (_: unknown, movedWins: readonly Win[]) => movedWins;

/** Call as `selectReport(state, movedWins, scope)`, with a scope that is memoised. */
export const selectReport = createViewSelector(
  [selectLeads, selectMovedWins, (_, __: unknown, scope: ReportScope) => scope],
  reportOf,
);

const selectMonth = (_: unknown, __: unknown, startOfMonth: number) => startOfMonth;
const selectMonthListing = createViewSelector([selectMonth], month =>
  rememberingList(leads => leadsOfMonth(leads, month)),
);

/** The same list for as long as only other leads change, so Home then counts nothing again. */
const selectLeadsOfMonth = createViewSelector([selectMonthListing, selectLeads], (list, leads) =>
  list(leads),
);

/** Call as `selectMonthByMember(state, movedWins, startOfMonth)`. */
export const selectMonthByMember = createViewSelector(
  [selectLeadsOfMonth, selectMovedWins, selectMonth],
  monthByMember,
);
