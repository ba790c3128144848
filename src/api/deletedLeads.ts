import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { Lead } from '../../domain/model/lead';
import { withDeadline } from './deadline';
import { recordsIn, type Backend } from './records';

const PAGE_SIZE = 50;

export type DeletedLead = Lead & { deletedAt: number };

export interface DeletedLeadsPage {
  leads: DeletedLead[];
  /** Null after the last page. */
  readNext: (() => Promise<DeletedLeadsPage>) | null;
}

/** The first page of the leads deleted after `since`, the latest first. */
export function readDeletedLeads(backend: Backend, since: number): Promise<DeletedLeadsPage> {
  return readPage(
    query(
      recordsIn<DeletedLead>(backend, 'leads'),
      where('deletedAt', '>', new Date(since)),
      orderBy('deletedAt', 'desc'),
      limit(PAGE_SIZE),
    ),
  );
}

async function readPage(page: Query<DeletedLead>): Promise<DeletedLeadsPage> {
  const { docs } = await withDeadline(getDocsFromServer(page));
  const last = docs[PAGE_SIZE - 1];
  return {
    leads: docs.map(snapshot => snapshot.data()),
    readNext: last ? () => readPage(query(page, startAfter(last))) : null,
  };
}
