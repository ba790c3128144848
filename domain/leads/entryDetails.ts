import type { Activity } from '../model/timeline';
import type { Change } from '../ops/op';

const DETAILS = ['summary', 'outcome', 'durationMin'] as const;

/** What a member can change in an entry that they logged. */
export type EntryDetails = Pick<Activity, (typeof DETAILS)[number]>;
export type LoggedEntry = EntryDetails & Pick<Activity, 'id' | 'leadId'>;

/** What to save so that an entry has these details: nothing, if it has them already. */
export function entryChanges(entry: LoggedEntry, details: EntryDetails): Change[] {
  const changed = DETAILS.filter(field => details[field] !== entry[field]);
  if (changed.length === 0) return [];
  const values = Object.fromEntries(changed.map(field => [field, details[field]]));
  return [
    { op: 'editActivity', payload: { leadId: entry.leadId, activityId: entry.id, ...values } },
  ];
}
