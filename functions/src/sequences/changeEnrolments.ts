import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { chunksOf } from '../../../domain/lists';
import {
  ACTIVITY_LIMITS,
  newActivity,
  type Activity,
  type ActivityEvent,
} from '../../../domain/model/timeline';
import { partsOf } from '../../../domain/readers/parts';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { inTransaction } from '../core/inTransaction';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import { enrolmentsIn } from './collections';

export const ENROLMENTS_PER_COMMIT = 250;

/** An enrolment as it is to stand, and what its lead's timeline is to say about that. */
export interface EnrolmentChange {
  enrolment: Enrolment;
  entries: Activity[];
}

/** A change that the timeline need not tell of. */
export function quietly(enrolment: Enrolment, changes: Partial<Enrolment> = {}): EnrolmentChange {
  return { enrolment: { ...enrolment, ...changes }, entries: [] };
}

/** A timeline entry whose summary is the sequence's name, then any detail. */
export function entryAbout(
  { leadId, sequenceName }: Enrolment,
  event: ActivityEvent,
  at: number,
  detail?: string,
): Activity {
  const text = detail ? `${sequenceName}: ${detail}` : sequenceName;
  const [summary = ''] = partsOf(text, ACTIVITY_LIMITS.summary);
  return newActivity({ id: randomUUID(), leadId, type: 'system', event, summary, at });
}

export async function readEnrolments(
  transaction: Transaction,
  data: WorkspaceData,
  ids: string[],
): Promise<Enrolment[]> {
  if (ids.length === 0) return [];
  const enrolments = enrolmentsIn(data);
  const snapshots = await transaction.getAll(...ids.map(id => enrolments.doc(id)));
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

export function writeChanges(
  transaction: Transaction,
  data: WorkspaceData,
  changes: EnrolmentChange[],
): void {
  const enrolments = enrolmentsIn(data);
  for (const { enrolment } of changes) transaction.set(enrolments.doc(enrolment.id), enrolment);
  writeEntries(transaction, data, changes);
}

export function writeEntries(
  transaction: Transaction,
  data: WorkspaceData,
  changes: EnrolmentChange[],
): void {
  const entries = changes.flatMap(change => change.entries);
  for (const entry of entries) transaction.set(data.activities.doc(entry.id), entry);
  const leadIds = new Set(entries.map(entry => entry.leadId));
  for (const leadId of leadIds) transaction.update(data.leads.doc(leadId), leadUpdate({}));
}

/** Changes enrolments from their latest state. `change` gives null to leave one be. */
export async function changeEnrolments(
  data: WorkspaceData,
  enrolments: { id: string }[],
  change: (enrolment: Enrolment) => EnrolmentChange | null,
): Promise<Enrolment[]> {
  const changed: Enrolment[] = [];
  const ids = enrolments.map(({ id }) => id);
  for (const chunk of chunksOf(ids, ENROLMENTS_PER_COMMIT)) {
    const written = await inTransaction(data, async transaction => {
      const latest = await readEnrolments(transaction, data, chunk);
      const changes = latest.flatMap(enrolment => change(enrolment) ?? []);
      writeChanges(transaction, data, changes);
      return changes;
    });
    changed.push(...written.map(({ enrolment }) => enrolment));
  }
  return changed;
}
