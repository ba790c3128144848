import { contactSpeeds } from '../../../domain/reports/firstContact';
import { countLostReasons } from '../../../domain/reports/lostReasons';
import { presetRange, type DateRange } from '../../../domain/reports/range';
import { tallyBySource } from '../../../domain/reports/sources';
import { trendOf } from '../../../domain/reports/trend';
import { selectLeads } from './leads';
import { createViewSelector } from './views';

/** The same object for as long as the dates are the same, so a new minute walks no leads. */
const selectRange = createViewSelector(
  [(_, range: DateRange) => range.from, (_, range: DateRange) => range.until],
  (from, until): DateRange => ({ from, until }),
);

export const selectSourceTallies = createViewSelector([selectLeads, selectRange], tallyBySource);

export const selectContactSpeeds = createViewSelector([selectLeads, selectRange], contactSpeeds);

export const selectLostReasons = createViewSelector([selectLeads, selectRange], countLostReasons);

export const selectTrend = createViewSelector(
  [selectLeads, (_, now: number) => presetRange('thisMonth', now).from],
  trendOf,
);
