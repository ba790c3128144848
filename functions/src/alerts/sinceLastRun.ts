import type { Firestore } from 'firebase-admin/firestore';
import { HOUR, MINUTE } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { readOne, recordsIn } from '../core/records';

/** After a longer outage an alert would be stale. Its lead still shows on Home. */
export const LONGEST_CATCH_UP = 12 * HOUR;
const RETRIED_FOR = 15 * MINUTE;

export interface Run {
  /** The run answers for what fell due after this time, up to now. */
  since: number;
  /** As `forEachDue`, and an item that fails is tried again by the next runs. */
  forEach: typeof forEachDue;
}

/**
 * Lets a job that runs each minute carry on from where it last finished, so a
 * missed or cut-off run loses nothing. Work may come twice, and must bear that.
 */
export async function sinceLastRun(
  db: Firestore,
  jobName: string,
  now: number,
  job: (run: Run) => Promise<void>,
): Promise<void> {
  const progress = recordsIn<{ id: string; reachedAt: number }>(db, 'jobs').doc(jobName);
  const reachedAt = (await readOne(progress))?.reachedAt ?? 0;
  const since = Math.min(Math.max(reachedAt, now - LONGEST_CATCH_UP), now - MINUTE);

  let nextSince = now;
  await job({
    since,
    forEach: (query, work) =>
      forEachDue(query, (snapshot, data) =>
        work(snapshot, data).catch(error => {
          nextSince = Math.max(since, now - RETRIED_FOR);
          throw error;
        }),
      ),
  });
  await progress.set({ id: jobName, reachedAt: nextSince });
}
