import type { Win } from '../../../domain/reports/credit';
import { reportOf, type ReportScope } from '../../../domain/reports/report';
import { monthByMember } from '../../../domain/team/targets';
import { selectLeads } from './leads';
import { createViewSelector } from './views';

const selectMovedWins = (_: unknown, movedWins: readonly Win[]) => movedWins;

/** Call as `selectReport(state, movedWins, scope)`, with a scope that is memoised. */
export const selectReport = createViewSelector(
  [selectLeads, selectMovedWins, (_, __: unknown, scope: ReportScope) => scope],
  reportOf,
);

/** Call as `selectMonthByMember(state, movedWins, startOfMonth)`. */
export const selectMonthByMember = createViewSelector(
  [selectLeads, selectMovedWins, (_, __: unknown, month: number) => month],
  monthByMember,
);
