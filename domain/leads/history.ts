import type { Activity, StageChange } from '../model/timeline';
import type { Change } from '../ops/op';

export type HistoryEntry = Activity | StageChange;

interface History {
  activities: readonly Activity[];
  stageChanges: readonly StageChange[];
}

export function newestFirst({ activities, stageChanges }: History): HistoryEntry[] {
  return [...activities, ...stageChanges].sort((a, b) => b.at - a.at);
}

/** The entries as they read once a member's own edit, removal or undo has applied. */
export function corrected<H extends History>(history: H, { op, payload }: Change): H {
  const { activities, stageChanges } = history;
  switch (op) {
    case 'editActivity': {
      const { activityId, ...details } = payload;
      const edit = (each: Activity) => (each.id === activityId ? { ...each, ...details } : each);
      return { ...history, activities: activities.map(edit) };
    }
    case 'removeActivity':
      return { ...history, activities: activities.filter(({ id }) => id !== payload.activityId) };
    case 'undoMove':
      return {
        ...history,
        stageChanges: stageChanges.filter(({ id }) => id !== payload.stageChangeId),
      };
    default:
      return history;
  }
}

export function isStageChange(entry: HistoryEntry): entry is StageChange {
  return 'toStageId' in entry;
}
