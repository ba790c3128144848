import type { WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { PlannedUpdate, Rejection } from '../../../domain/importing/plan';
import { changesFrom } from '../../../domain/importing/rowToLead';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { newActivity } from '../../../domain/model/timeline';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readExisting } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdate } from '../core/workspaceData';
import type { OptOutTest } from './optOuts';
import { importsIn } from './records';

/** A row writes a lead and at most one note. */
const ROWS_PER_COMMIT = 250;
const COMMITS_AT_ONCE = 8;

export interface Creation {
  lead: Lead;
  note: string;
}

interface Writes {
  importId: string;
  creations: Creation[];
  updates: PlannedUpdate[];
  hasOptedOut: OptOutTest;
  now: number;
}

/** Writes an import's leads and records its progress. Returns the updates that could no longer be made. */
export async function writeRows(caller: Caller, writes: Writes): Promise<Rejection[]> {
  const { importId, creations, updates } = writes;
  const missed: Rejection[] = [];
  const commits = [
    ...chunksOf(creations, ROWS_PER_COMMIT).map(chunk => () => createLeads(caller, chunk, writes)),
    ...chunksOf(updates, ROWS_PER_COMMIT).map(chunk => async () => {
      missed.push(...(await updateLeads(caller, chunk, writes)));
    }),
  ];

  let done = 0;
  async function commitAndReport(commit: () => Promise<void>) {
    await commit();
    await importsIn(caller.data)
      .doc(importId)
      .update({ progress: ++done / commits.length });
  }
  // After a failure the rest still finish, so that nothing is written once the lock is let go.
  await pMap(commits, commitAndReport, { concurrency: COMMITS_AT_ONCE, stopOnError: false });
  return missed;
}

/** The same words make the same note, so a file imported twice does not say them twice. */
const noteIdOf = (leadId: string, text: string) => derivedId('importNote', leadId, text);

function addNote(
  batch: WriteBatch,
  { data, member }: Caller,
  leadId: string,
  summary: string,
  at: number,
) {
  const id = noteIdOf(leadId, summary);
  batch.create(
    data.activities.doc(id),
    newActivity({ id, leadId, type: 'note', summary, byMemberId: member.id, at }),
  );
}

function createLeads(
  caller: Caller,
  creations: Creation[],
  { hasOptedOut, now }: Writes,
): Promise<void> {
  const { data } = caller;
  return retryIfContended(async ({ isFirst }) => {
    // A commit whose reply was lost may have landed.
    const landed = isFirst
      ? []
      : await readExisting(
          data.leads,
          creations.map(({ lead }) => lead.id),
        );
    if (landed.length === creations.length) return;

    const batch = data.db.batch();
    for (const { lead, note } of creations) {
      batch.create(
        data.leads.doc(lead.id),
        hasOptedOut(lead) ? { ...lead, optedOutAt: now } : lead,
      );
      if (note) addNote(batch, caller, lead.id, note, now);
    }
    await batch.commit();
  });
}

function updateLeads(
  caller: Caller,
  updates: PlannedUpdate[],
  { hasOptedOut, now }: Writes,
): Promise<Rejection[]> {
  const { data, member } = caller;
  const noteIds = updates
    .filter(({ row }) => row.note)
    .map(({ leadId, row }) => noteIdOf(leadId, row.note));

  return retryIfContended(async () => {
    const [leads, notes] = await Promise.all([
      readExisting(
        data.leads,
        updates.map(update => update.leadId),
      ).then(byId),
      readExisting(data.activities, noteIds).then(byId),
    ]);
    const batch = data.db.batch();
    const missed: Rejection[] = [];
    for (const { leadId, row } of updates) {
      const snapshot = leads.get(leadId);
      const lead = snapshot?.data();
      if (!snapshot || lead?.deletedAt !== null || !oversees(member, lead.ownerId)) {
        missed.push({ row: row.number, cause: 'duplicate' });
        continue;
      }
      const changes: Partial<Lead> = changesFrom(row, lead);
      if (lead.optedOutAt === null && hasOptedOut({ ...lead, ...changes }))
        changes.optedOutAt = now;
      const hasNewNote = row.note !== '' && !notes.has(noteIdOf(leadId, row.note));
      if (hasNewNote) addNote(batch, caller, leadId, row.note, now);
      if (hasNewNote || Object.keys(changes).length > 0)
        batch.update(snapshot.ref, leadUpdate(changes), { lastUpdateTime: snapshot.updateTime });
    }
    await batch.commit();
    return missed;
  });
}
