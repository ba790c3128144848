import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { pagesOf } from './records';
import { workspaceAround, type WorkspaceData } from './workspaceData';

const PAGE_SIZE = 500;
const AT_ONCE = 20;

/** A job's loop over due work in every workspace. One item's failure is logged and stops no other. */
export async function forEachDue<T>(
  query: Query<T>,
  work: (snapshot: QueryDocumentSnapshot<T>, data: WorkspaceData) => Promise<void>,
): Promise<void> {
  async function attempt(snapshot: QueryDocumentSnapshot<T>) {
    try {
      await work(snapshot, workspaceAround(snapshot.ref));
    } catch (error) {
      logger.error(`Scheduled work on ${snapshot.ref.path} failed`, error);
    }
  }
  for await (const page of pagesOf(query, PAGE_SIZE)) {
    await pMap(page, attempt, { concurrency: AT_ONCE });
  }
}
