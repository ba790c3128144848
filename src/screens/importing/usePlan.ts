import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { MatchChoice } from '../../../domain/importing/choices';
import { matchKeysOf } from '../../../domain/importing/matches';
import { planImport, type KnownLeads } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import { gistOf } from '../../../domain/importing/rowNote';
import { remarkOf } from '../../../domain/leads/traces';
import { ACTIVITY_LIMITS } from '../../../domain/model/timeline';
import { partsOf } from '../../../domain/readers/parts';
import type { RootState } from '../../store/rootReducer';
import { selectLeads } from '../../store/selectors/leads';
import { selectTimeline } from '../../store/selectors/timeline';

/** What the import will do, and how many of the rows that it skips say something new. */
export function usePlan(rows: ReadRow[], onMatch: MatchChoice) {
  const store = useStore<RootState>();
  // The leads as they were when the preview opened, so the import's own do not turn into duplicates as they arrive.
  const known = useMemo(() => knownLeadsOf(store.getState(), rows), [store, rows]);

  return useMemo(() => {
    const plan = planImport(rows, known, onMatch);
    const isSkipping = onMatch === 'skip' && plan.skipped.length > 0;
    const ifKept = isSkipping ? planImport(rows, known, 'keep') : plan;
    return { plan, differing: ifKept.creates.length - plan.creates.length };
  }, [rows, known, onMatch]);
}

function knownLeadsOf(state: RootState, rows: ReadRow[]): KnownLeads {
  const inFile = new Set(rows.flatMap(row => matchKeysOf(row.fields)));
  return {
    leads: selectLeads(state).filter(lead => matchKeysOf(lead).some(key => inFile.has(key))),
    isVisible: () => true,
    hasNote: (lead, note) => {
      const { isKnown, activities } = selectTimeline(state, lead.id);
      if (!isKnown) return lead.lastRemark === remarkOf({ summary: note, at: 0 }).lastRemark;
      const [start = ''] = partsOf(note, ACTIVITY_LIMITS.summary);
      return activities.some(({ summary }) => gistOf(summary) === gistOf(start));
    },
  };
}
