import {
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { pagesOf, readExisting } from './records';
import { retryIfContended } from './retry';
import { leanUpdateOver, type WorkspaceData } from './workspaceData';

const LEADS_PER_PAGE = 1000;
const LEADS_PER_COMMIT = 250;

/** More than a page's, so that the next page is read while one is being written. */
const COMMITS_AT_ONCE = 8;

/**
 * Gives a lead's changes, or null to leave it be, and may add related writes to
 * the batch. It is asked again, with the new copy, about a lead that changed meanwhile.
 */
export type LeadRewrite = (lead: Lead, batch: WriteBatch) => Partial<Lead> | null;

interface ImportedLead extends Lead {
  /** How many of its revisions `rewriteLeads` made, as for a renamed source or a handover. */
  rewrites?: number;
}

/** Whether anyone has changed this very lead since it was imported. */
export function isWorkedOnSinceImport({ revision, rewrites = 0 }: ImportedLead): boolean {
  return revision > 1 + rewrites;
}

/** Changes every lead that a query finds, never over a newer write. Returns how many changed. */
export async function rewriteLeads(
  data: WorkspaceData,
  query: Query<Lead>,
  rewrite: LeadRewrite,
): Promise<number> {
  const counts = await pMap(chunksFoundBy(query), chunk => rewriteChunk(data, chunk, rewrite), {
    concurrency: COMMITS_AT_ONCE,
  });
  return counts.reduce((sum, count) => sum + count, 0);
}

async function* chunksFoundBy(query: Query<Lead>) {
  for await (const page of pagesOf(query, LEADS_PER_PAGE)) yield* chunksOf(page, LEADS_PER_COMMIT);
}

function rewriteChunk(
  data: WorkspaceData,
  chunk: QueryDocumentSnapshot<Lead>[],
  rewrite: LeadRewrite,
) {
  return retryIfContended(async ({ isFirst }) => {
    const snapshots = isFirst
      ? chunk
      : await readExisting(
          data.leads,
          chunk.map(snapshot => snapshot.id),
        );
    const batch = data.db.batch();
    let changed = 0;
    for (const snapshot of snapshots) {
      const lead = snapshot.data();
      const changes = rewrite(lead, batch);
      if (!changes) continue;
      const update = {
        ...leanUpdateOver(snapshot, lead, changes),
        ...(lead.importId !== null && { rewrites: FieldValue.increment(1) }),
      };
      batch.update(snapshot.ref, update, { lastUpdateTime: snapshot.updateTime });
      changed++;
    }
    await batch.commit();
    return changed;
  });
}
