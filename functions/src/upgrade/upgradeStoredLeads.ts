import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { SECOND } from '../../../domain/time';
import { pagesOf, readOne, recordsIn } from '../core/records';
import { workspaceAround, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { upgradeLead } from './upgradeLead';

const PAGE_SIZE = 200;
const AT_ONCE = 20;

/** So that a run is over before the next begins. */
const LONGEST_RUN = 45 * SECOND;

interface Progress {
  id: string;
  /** The path of the last lead upgraded. */
  after: string | null;
  isDone: boolean;
}

export const upgradeProgressIn = (db: Firestore) =>
  recordsIn<Progress>(db, 'jobs').doc('upgradeStoredLeads');

/**
 * Writes every lead in the present format, once, so that queries find the new
 * fields. A page that fails or is cut off is taken again by the next run.
 */
export async function upgradeStoredLeads({ db, clock }: Services, now: number): Promise<void> {
  const progress = upgradeProgressIn(db);
  const { after = null, isDone = false } = (await readOne(progress)) ?? {};
  if (isDone) return;

  const leads = db.collectionGroup('leads').orderBy(FieldPath.documentId());
  for await (const lastPath of upgradePages(after ? leads.startAfter(db.doc(after)) : leads)) {
    await progress.set({ id: progress.id, after: lastPath, isDone: false });
    if (clock() - now > LONGEST_RUN) return;
  }
  await progress.set({ id: progress.id, after: null, isDone: true });
}

/** Call before counting wins by `wonById`, which the job may not have reached yet. */
export async function creditStoredWins(data: WorkspaceData): Promise<void> {
  if ((await readOne(upgradeProgressIn(data.db)))?.isDone) return;
  const won = data.workspace.collection('leads').where('wonAt', '!=', null).orderBy('wonAt');
  const credited = data.leads.where('wonById', '!=', null);
  const [all, done] = await Promise.all([won.count().get(), credited.count().get()]);
  if (all.data().count === done.data().count) return;

  for await (const page of pagesOf(won.select('wonAt', 'wonById'), PAGE_SIZE)) {
    const uncredited = page.filter(lead => lead.get('wonById') === undefined);
    await pMap(uncredited, ({ id }) => upgradeLead(data, id), { concurrency: AT_ONCE });
  }
}

async function* upgradePages(leads: Query) {
  for await (const page of pagesOf(leads.select(), PAGE_SIZE)) {
    await pMap(page, ({ id, ref }) => upgradeLead(workspaceAround(ref), id), {
      concurrency: AT_ONCE,
      stopOnError: false,
    });
    yield page.at(-1)?.ref.path ?? null;
  }
}
