import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { chunksOf, groupedBy } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { MINUTE } from '../../../domain/time';
import { derivedId } from '../core/ids';
import { asRecords, pagesOf, readExisting, readOne, recordsIn } from '../core/records';
import { workspaceAround, type WorkspaceData } from '../core/workspaceData';
import { LONGEST_CATCH_UP } from './sinceLastRun';

// A run first lists the leads whose time has come, a page to a commit, and then tells each
// workspace of its own. So a member gets one alert for thousands, a crowd in one workspace
// holds up no other, and a run that is cut off loses and repeats nothing.

const PAGE_SIZE = 500;
const PAGES_A_RUN = 40;
const WORKSPACES_AT_ONCE = 20;

export type Whom = 'owner' | 'manager';

/** Leads of which someone has yet to be told. */
interface DueList {
  id: string;
  whom: Whom;
  leadIds: string[];
  dueAt: number;
}

export interface Held {
  leadId: string;
  dueAt: number;
}

export interface DueLeadsJob {
  name: string;
  /** Where each workspace's lists wait. */
  collection: string;
  timeField: string;
  /** How long after that time each is told, soonest first. */
  delays: [{ whom: Whom; after: number }, ...{ whom: Whom; after: number }[]];
  /** Gets the leads as they now stand, and gives back those to be offered again later. */
  tell(data: WorkspaceData, leads: Lead[], whom: Whom): Promise<Held[]>;
}

export async function runDueLeadsJob(db: Firestore, now: number, job: DueLeadsJob): Promise<void> {
  await listDueLeads(db, job, now);

  const { docs } = await db
    .collectionGroup(job.collection)
    .withConverter(asRecords<DueList>())
    .where('dueAt', '<=', new Date(now))
    .get();
  const turns = groupedBy(docs, list => `${list.ref.parent.path} ${list.data().whom}`);
  await pMap(
    [...turns.values()].sort((a, b) => a.length - b.length),
    lists =>
      tellOf(job, lists).catch(error =>
        logger.error(`Alerts of ${lists[0].ref.path} failed`, error),
      ),
    { concurrency: WORKSPACES_AT_ONCE },
  );
}

interface Progress {
  id: string;
  reachedAt: number;
  /** The path of the last lead listed, while others with the same time may remain. */
  lastPath?: string;
}

async function listDueLeads(db: Firestore, job: DueLeadsJob, now: number) {
  const { timeField, delays } = job;
  const progress = recordsIn<Progress>(db, 'jobs').doc(job.name);
  const { reachedAt = 0, lastPath } = (await readOne(progress)) ?? {};
  const since = reachedAt > now ? now - MINUTE : Math.max(reachedAt, now - LONGEST_CATCH_UP);
  const timeOf = (lead: QueryDocumentSnapshot): number => lead.get(timeField).toMillis();

  const fallenDue = db
    .collectionGroup('leads')
    .where('deletedAt', '==', null)
    .where(timeField, '<=', new Date(now - delays[0].after))
    .orderBy(timeField)
    .orderBy(FieldPath.documentId())
    .select(timeField)
    .startAfter(new Date(since - delays[0].after), ...(lastPath ? [db.doc(lastPath)] : []));

  let pages = 0;
  for await (const page of pagesOf(fallenDue, PAGE_SIZE)) {
    const batch = db.batch();
    for (const leads of groupedBy(page, lead => lead.ref.parent.path).values()) {
      const leadIds = leads.map(lead => lead.id);
      for (const { whom, after } of delays) {
        const list = listOf(whom, leadIds, timeOf(leads[0]) + after);
        batch.set(listsOf(job, workspaceAround(leads[0].ref)).doc(list.id), list);
      }
    }
    for (const last of page.slice(-1)) {
      const reached = { reachedAt: timeOf(last) + delays[0].after, lastPath: last.ref.path };
      batch.set(progress, { id: job.name, ...reached });
    }
    await batch.commit();
    if (++pages === PAGES_A_RUN) return;
  }
  await progress.set({ id: job.name, reachedAt: now });
}

type Lists = [QueryDocumentSnapshot<DueList>, ...QueryDocumentSnapshot<DueList>[]];

async function tellOf(job: DueLeadsJob, lists: Lists) {
  const data = workspaceAround(lists[0].ref);
  const { whom } = lists[0].data();
  const leadIds = [...new Set(lists.flatMap(list => list.data().leadIds))].sort();
  const pages = await pMap(chunksOf(leadIds, PAGE_SIZE), ids => readExisting(data.leads, ids), {
    concurrency: 2,
  });
  const leads = pages.flat().map(snapshot => snapshot.data());
  const live = leads.filter(lead => lead.deletedAt === null);
  const held = await job.tell(data, live, whom);

  const batch = data.db.batch();
  for (const list of lists) batch.delete(list.ref);
  for (const [dueAt, together] of groupedBy(held, each => each.dueAt)) {
    const heldIds = together.map(each => each.leadId);
    for (const list of chunksOf(heldIds, PAGE_SIZE).map(ids => listOf(whom, ids, dueAt)))
      batch.set(listsOf(job, data).doc(list.id), list);
  }
  await batch.commit();
}

function listsOf(job: DueLeadsJob, data: WorkspaceData) {
  return recordsIn<DueList>(data.workspace, job.collection);
}

function listOf(whom: Whom, leadIds: string[], dueAt: number): DueList {
  return { id: derivedId(whom, dueAt, ...leadIds), whom, leadIds, dueAt };
}
