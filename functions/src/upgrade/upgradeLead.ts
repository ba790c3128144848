import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type QueryDocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { tracesOf } from '../../../domain/leads/traces';
import type { Departure, Lead } from '../../../domain/model/lead';
import type { Activity, StageChange } from '../../../domain/model/timeline';
import { MINUTE } from '../../../domain/time';
import { isFormatOne } from '../../../domain/upgrade/work';
import { derivedId } from '../core/ids';
import { readAll, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdateOver, type WorkspaceData } from '../core/workspaceData';

/** A phone's clock that is out by less than this did no harm worth a write. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/**
 * Stores the fields that reading a lead gives it, and those that only its history can tell:
 * who won it, its last remark, and the true time of what a phone with a wrong clock recorded.
 */
export function upgradeLead(data: WorkspaceData, leadId: string): Promise<void> {
  return retryIfContended(async () => {
    const [snapshot, unread] = await Promise.all([
      data.leads.doc(leadId).get(),
      data.workspace.collection('leads').doc(leadId).get(),
    ]);
    const lead = snapshot.data();
    if (!lead || !snapshot.createTime || !snapshot.updateTime) return;

    const batch = data.db.batch();
    const mended = await mendHistory(batch, data, lead, snapshot.createTime, snapshot.updateTime);
    const { revision: _, updatedAt: __, deletedAt: ___, ...fields } = mended;
    const precondition = { lastUpdateTime: snapshot.updateTime };
    const { lastRemark, lastRemarkAt } = mended;

    // Phones work out the rest for themselves, and are spared downloading every lead again.
    if (!isDeepStrictEqual(mended, { ...lead, lastRemark, lastRemarkAt })) {
      const rewrites = lead.importId !== null && { rewrites: FieldValue.increment(1) };
      batch.update(snapshot.ref, { ...leadUpdateOver(lead, fields), ...rewrites }, precondition);
    } else if (isFormatOne(unread.data() ?? {}) || lastRemark !== lead.lastRemark) {
      batch.update(snapshot.ref, stored(fields), precondition);
    }
    await batch.commit();
  });
}

async function mendHistory(
  batch: WriteBatch,
  data: WorkspaceData,
  lead: Lead,
  createTime: Timestamp,
  updateTime: Timestamp,
): Promise<Lead> {
  const [logged, moved, tasks, departures] = await Promise.all([
    data.activities.where('leadId', '==', lead.id).get(),
    data.stageChanges.where('leadId', '==', lead.id).get(),
    data.tasks.where('leadId', '==', lead.id).get(),
    lead.wonAt === null ? [] : readAll(data.departures.where('leadId', '==', lead.id)),
  ]);
  const createdAt = noLaterThan(createTime, lead.createdAt);

  function mend<T extends object>(entry: QueryDocumentSnapshot<T>, changes: Partial<T>): T {
    const changed = { ...entry.data(), ...changes };
    if (!isDeepStrictEqual(changed, entry.data()))
      batch.update(entry.ref, stored(changes), { lastUpdateTime: entry.updateTime });
    return changed;
  }

  /** Nothing happens before its lead exists, or after it is stored. */
  function trueTimeOf(entry: QueryDocumentSnapshot<Activity | StageChange>): number {
    const { at } = entry.data();
    const isTooEarly = at < createdAt - CLOCK_TOLERANCE && lead.createdAt === createdAt;
    return isTooEarly ? millisOf(entry.createTime) : noLaterThan(entry.createTime, at);
  }

  const activities = logged.docs.map(entry => {
    const isImported = entry.id === derivedId('importNote', lead.id, entry.data().summary);
    const asImported = isImported && { event: 'imported' as const, byMemberId: null };
    return mend(entry, { at: trueTimeOf(entry), ...asImported });
  });
  const moveTimes = new Map(
    moved.docs.map(entry => [entry.data().at, mend(entry, { at: trueTimeOf(entry) }).at]),
  );
  for (const task of tasks.docs) {
    const { doneAt } = task.data();
    if (doneAt !== null) mend(task, { doneAt: noLaterThan(task.updateTime, doneAt) });
  }

  const closeTime = (at: number | null) =>
    at === null ? null : (moveTimes.get(at) ?? noLaterThan(updateTime, at));
  const wonAt = closeTime(lead.wonAt);
  const winningMove = moved.docs.map(entry => entry.data()).find(({ at }) => at === lead.wonAt);
  return {
    ...lead,
    ...(activities.length > 0 && tracesOf(lead, activities)),
    createdAt,
    wonAt,
    wonById: wonAt === null ? null : (ownerAt(wonAt, departures, winningMove) ?? lead.wonById),
    lostAt: closeTime(lead.lostAt),
  };
}

/**
 * The first owner to lose the lead after that time had it then. Only an owner's
 * last departure is kept, so one who also made the move is the surer guess.
 */
function ownerAt(time: number, departures: Departure[], move?: StageChange): string | undefined {
  const ownerIds = departures
    .filter(departure => departure.updatedAt > time)
    .sort((a, b) => a.revision - b.revision)
    .map(departure => departure.ownerId);
  return ownerIds.find(id => id === move?.byMemberId) ?? ownerIds[0];
}

function noLaterThan(storedTime: Timestamp, at: number): number {
  return at > millisOf(storedTime) + CLOCK_TOLERANCE ? millisOf(storedTime) : at;
}

const millisOf = (time: Timestamp) => Math.floor(time.toMillis());
