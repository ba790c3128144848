import type { Transaction } from 'firebase-admin/firestore';
import { departureOf } from '../../../domain/leads/lifecycle';
import { personOf, type Lead } from '../../../domain/model/lead';
import type { LeadPair } from '../../../domain/people/calls';
import { barToMerging, planMerge, refuseMerge } from '../../../domain/people/merge';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { DAY, MINUTE } from '../../../domain/time';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { wallClockIn } from '../core/timeZones';
import { leadUpdateOver, type WorkspaceData } from '../core/workspaceData';
import { entriesHolding } from '../intake/longEntries';
import { enrolmentId, enrolmentsIn } from '../sequences/collections';
import type { Services } from '../services';
import { finishMerge } from './finishMerge';
import { giveDealsTo, readChangeable, readDealsOf } from './linkPair';
import { describeMerged } from './mergeNote';
import { mergesIn, type MergeRecord } from './merges';

/** For this long, work that a phone queued for the erased lead finds the kept one. */
const REMEMBERED_FOR = 90 * DAY;

/** One commit decides the merge. The history, which may be long, follows it. */
export async function mergePair(services: Services, caller: Caller, pair: LeadPair): Promise<void> {
  const merge = await inTransaction(caller.data, async transaction => {
    const kept = await readChangeable(transaction, caller, pair.keptId);
    const begun = (await transaction.get(mergesIn(caller.data).doc(pair.otherId))).data();
    if (begun?.keptId === kept.id) return begun;
    const other = await readChangeable(transaction, caller, pair.otherId);
    return beginMerge(transaction, caller, kept, other, services.clock());
  });
  if (merge.resumeAt !== null) await finishMerge(services, caller.data, merge);
}

async function beginMerge(
  transaction: Transaction,
  caller: Caller,
  kept: Lead,
  other: Lead,
  now: number,
): Promise<MergeRecord> {
  const { data, member } = caller;
  const bar = barToMerging(kept, other, now, time => wallClockIn(member.timeZone, time).day);
  if (bar) throw refuseMerge(bar);

  const { changes, differing } = planMerge(kept, other);
  const summary = await describeMerged(caller, kept, other, differing);
  const deals = await readDealsOf(transaction, data, other);
  const enrolments = await transaction.get(
    enrolmentsIn(data).where('leadId', 'in', [kept.id, other.id]),
  );

  transaction.update(data.leads.doc(kept.id), leadUpdateOver(kept, changes));
  transaction.delete(data.leads.doc(other.id));
  for (const departure of departuresOf(kept, other, now))
    transaction.set(data.departures.doc(departure.id), departure);
  const about = { id: data.activities.doc().id, leadId: kept.id, byMemberId: member.id, at: now };
  for (const entry of entriesHolding(summary, { ...about, event: 'merged' }))
    transaction.create(data.activities.doc(entry.id), entry);
  const furtherDeals = deals.filter(deal => deal.id !== other.id);
  giveDealsTo(transaction, data, furtherDeals, personOf(kept));
  moveEnrolments(
    transaction,
    data,
    enrolments.docs.map(enrolment => enrolment.data()),
    kept.id,
  );

  const merge: MergeRecord = {
    id: other.id,
    keptId: kept.id,
    formerOwnerId: other.ownerId,
    wasOptedOut: other.optedOutAt !== null,
    resumeAt: now + MINUTE,
    expiresAt: now + REMEMBERED_FOR,
  };
  transaction.set(mergesIn(data).doc(merge.id), merge);
  return merge;
}

/** Whoever loses a lead to a merge counts as a former owner of the kept one, so their unsent notes still arrive. */
function departuresOf(kept: Lead, other: Lead, now: number) {
  const leaving = other.ownerId === kept.ownerId ? [] : [{ ...kept, ownerId: other.ownerId }];
  return [other, ...leaving].map(lead => departureOf(lead, now));
}

/** A lead has one enrolment in each sequence. Where both had one, the kept lead's stays unless only the other's runs. */
function moveEnrolments(
  transaction: Transaction,
  data: WorkspaceData,
  ofBoth: Enrolment[],
  keptId: string,
) {
  for (const moving of ofBoth.filter(({ leadId }) => leadId !== keptId)) {
    const id = enrolmentId(keptId, moving.sequenceId);
    const held = ofBoth.find(each => each.id === id);
    transaction.delete(enrolmentsIn(data).doc(moving.id));
    if (!held || (held.status !== 'active' && moving.status === 'active'))
      transaction.set(enrolmentsIn(data).doc(id), { ...moving, id, leadId: keptId });
  }
}
