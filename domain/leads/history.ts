import type { Activity, StageChange } from '../model/timeline';

export type HistoryEntry = Activity | StageChange;

interface History {
  activities: readonly Activity[];
  stageChanges: readonly StageChange[];
}

export function newestFirst({ activities, stageChanges }: History): HistoryEntry[] {
  return [...activities, ...stageChanges].sort((a, b) => b.at - a.at);
}

export function isStageChange(entry: HistoryEntry): entry is StageChange {
  return 'toStageId' in entry;
}
