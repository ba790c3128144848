import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Activity } from '../../../domain/model/timeline';
import { fieldsInUse } from '../../../domain/model/workspace';
import type { SearchScope } from '../../../domain/search/lines';
import type { RootState } from '../rootReducer';

const notesIn = weakMapMemoize((activities: readonly Activity[]) =>
  activities.map(activity => activity.summary),
);

/** The custom fields and the notes that a search of the phone's leads reads. */
export const selectSearchScope = createSelector(
  [(state: RootState) => state.account.workspace, (state: RootState) => state.timelines],
  (workspace, timelines): SearchScope => ({
    customFields: workspace ? fieldsInUse(workspace) : [],
    notes: new Map(
      Object.entries(timelines).map(([leadId, { activities }]) => [leadId, notesIn(activities)]),
    ),
  }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
