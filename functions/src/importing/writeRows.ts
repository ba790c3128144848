import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { PlannedUpdate, Rejection } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import { updateOf } from '../../../domain/importing/rowToLead';
import { remarkOf } from '../../../domain/leads/traces';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { SECOND } from '../../../domain/time';
import type { Caller } from '../core/handlers';
import { readExisting } from '../core/records';
import { retryIfContended } from '../core/retry';
import { leadUpdateOver } from '../core/workspaceData';
import { addNote, noteIdOf } from './notes';
import type { OptOutTest } from './optOuts';
import { importsIn } from './records';

/** Both keep a commit well under Firestore's 10 MiB. */
const ROWS_PER_COMMIT = 250;
const NOTE_CHARACTERS_PER_COMMIT = 1_000_000;
const COMMITS_AT_ONCE = 10;
const PROGRESS_EVERY_MS = SECOND / 2;

export interface Creation {
  row: ReadRow;
  lead: Lead;
}

interface Writes {
  importId: string;
  creations: Creation[];
  updates: PlannedUpdate[];
  hasOptedOut: OptOutTest;
  now: number;
}

/** Writes an import's leads and records its progress. Returns the updates that came to nothing. */
export async function writeRows(caller: Caller, writes: Writes): Promise<Rejection[]> {
  const { importId, creations, updates } = writes;
  const missed: Rejection[] = [];
  const commits = [
    ...inCommits(creations).map(chunk => () => createLeads(caller, chunk, writes)),
    ...inCommits(updates).map(chunk => async () => {
      missed.push(...(await updateLeads(caller, chunk, writes)));
    }),
  ];

  let done = 0;
  let reportedAt = 0;
  async function commitAndReport(commit: () => Promise<void>) {
    await commit();
    const progress = ++done / commits.length;
    if (progress === 1 || performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    await importsIn(caller.data).doc(importId).update({ progress });
  }
  // After a failure the rest still finish, so that nothing is written once the lock is let go.
  await pMap(commits, commitAndReport, { concurrency: COMMITS_AT_ONCE, stopOnError: false });
  return missed;
}

function inCommits<T extends { row: ReadRow }>(writes: T[]): T[][] {
  const commits: T[][] = [];
  let characters = Infinity;
  for (const write of writes) {
    if (characters > NOTE_CHARACTERS_PER_COMMIT || commits.at(-1)?.length === ROWS_PER_COMMIT) {
      commits.push([]);
      characters = 0;
    }
    commits.at(-1)?.push(write);
    characters += write.row.note.length;
  }
  return commits;
}

function createLeads(
  { data }: Caller,
  creations: Creation[],
  { hasOptedOut, now }: Writes,
): Promise<void> {
  const ids = creations.map(({ lead }) => lead.id);
  return retryIfContended(async ({ isFirst }) => {
    // A commit whose reply was lost may have landed.
    const landed = isFirst ? [] : await readExisting(data.leads, ids);
    if (landed.length === creations.length) return;

    const batch = data.db.batch();
    for (const { lead, row } of creations) {
      batch.create(
        data.leads.doc(lead.id),
        hasOptedOut(lead) ? { ...lead, optedOutAt: now } : lead,
      );
      if (row.note) addNote(batch, data, { leadId: lead.id, note: row.note, at: now });
    }
    await batch.commit();
  });
}

function updateLeads(
  { data, member }: Caller,
  updates: PlannedUpdate[],
  { hasOptedOut, now }: Writes,
): Promise<Rejection[]> {
  const leadIds = updates.map(update => update.leadId);
  return retryIfContended(async () => {
    const snapshots = byId(await readExisting(data.leads, leadIds));
    const missed: Rejection[] = [];
    const edits = updates.flatMap(update => {
      const snapshot = snapshots.get(update.leadId);
      const lead = snapshot?.data();
      if (snapshot && lead?.deletedAt === null && oversees(member, lead.ownerId))
        return { ...update, ...updateOf(update, lead), snapshot, lead };
      missed.push({ row: update.row.number, cause: 'duplicate' });
      return [];
    });
    const noteIds = edits.filter(edit => edit.note).map(edit => noteIdOf(edit.leadId, edit.note));
    const notes = byId(await readExisting(data.activities, noteIds));

    const batch = data.db.batch();
    for (const { leadId, row, changes, note, snapshot, lead } of edits) {
      if (lead.optedOutAt === null && hasOptedOut({ ...lead, ...changes }))
        changes.optedOutAt = now;
      if (note && !notes.has(noteIdOf(leadId, note))) {
        addNote(batch, data, { leadId, note, at: now });
        Object.assign(changes, remarkOf({ summary: note, at: now }));
      }
      if (Object.keys(changes).length === 0) missed.push({ row: row.number, cause: 'unchanged' });
      else
        batch.update(snapshot.ref, leadUpdateOver(lead, changes), {
          lastUpdateTime: snapshot.updateTime,
        });
    }
    await batch.commit();
    return missed;
  });
}
