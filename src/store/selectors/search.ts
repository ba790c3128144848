import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Activity } from '../../../domain/model/timeline';
import { fieldsInUse } from '../../../domain/model/workspace';
import type { SearchScope } from '../../../domain/search/lines';
import type { RootState } from '../rootReducer';
import { entriesAfter, NO_ENTRIES, type TimelineEntries } from '../timelines';
import { selectPreview } from './pending';

/** What a member or the person said. The other entries hold the names of members and sequences. */
const SEARCHED_EVENTS: Activity['event'][] = [
  null,
  'imported',
  'merged',
  'enquiry',
  'repeatEnquiry',
  'messageReceived',
];

const notesIn = weakMapMemoize((activities: readonly Activity[]) =>
  activities.filter(({ event }) => SEARCHED_EVENTS.includes(event)).map(({ summary }) => summary),
);

/** The custom fields and the notes, unsent ones too, that a search of the phone's leads reads. */
export const selectSearchScope = createSelector(
  [
    (state: RootState) => state.account.workspace,
    (state: RootState) => state.timelines,
    selectPreview,
  ],
  (workspace, held, { outcomes }): SearchScope => {
    const timelines = new Map<string, TimelineEntries>(Object.entries(held));
    for (const { op, outcome } of outcomes) {
      const { leadId } = op.payload;
      if (leadId) timelines.set(leadId, entriesAfter(timelines.get(leadId) ?? NO_ENTRIES, outcome));
    }
    const notes = new Map<string, string[]>();
    timelines.forEach(({ activities }, leadId) => notes.set(leadId, notesIn(activities)));
    return { customFields: workspace ? fieldsInUse(workspace) : [], notes };
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
