import { finished } from 'node:stream/promises';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { MatchChoice } from '../../../domain/importing/choices';
import { createMatcher, hasFieldsOf } from '../../../domain/importing/matches';
import type { KnownLeads } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import {
  ADDRESS_FIELDS,
  addressesOf,
  ContactIndex,
  type Contact,
} from '../../../domain/leadFields/addresses';
import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Caller } from '../core/handlers';
import { readAll, readExisting } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { findMatches, VALUES_PER_QUERY } from '../intake/findMatches';
import { noteIdOf } from './notes';

/** A scan is one request but is billed for every lead, so it must not read many more than the file has. */
const MOST_SCANNED_PER_ROW = 100;

/** So many rows are small only beside a quarter of a million leads, which is not worth the wait for a count. */
const ALWAYS_LARGE = 2500;

const LEADS_PER_READ = 500;

type Scan = (Contact & { id: string })[];

/** Every lead's addresses, or null for a file so small that asking for its own costs less. */
export async function scanAddresses(data: WorkspaceData, rowCount: number): Promise<Scan | null> {
  if (await isSmallBeside(data, rowCount)) return null;
  const scan: Scan = [];
  const stream = data.leads.select(...ADDRESS_FIELDS).stream();
  stream.on('data', (snapshot: QueryDocumentSnapshot) => {
    const { phone, secondPhone = null, email } = snapshot.data();
    scan.push({ id: snapshot.id, phone, secondPhone, email });
  });
  await finished(stream);
  return scan;
}

/** The live leads that these rows match, oldest first. */
export async function findKnownLeads(
  { data, member }: Caller,
  rows: readonly ReadRow[],
  scan: Scan | null,
  onMatch: MatchChoice,
): Promise<KnownLeads> {
  const contacts = rows.map(row => row.fields);
  const hasNameOnly = rows.some(row => row.isExported && addressesOf(row.fields).length === 0);
  const found = await Promise.all([
    scan ? readScanned(data, scan, contacts) : findMatches(data, contacts),
    hasNameOnly ? readAll(data.leads.where('phone', '==', null).where('email', '==', null)) : [],
  ]);
  const leads = [...byId(found.flat()).values()]
    .filter(lead => lead.deletedAt === null)
    .sort((a, b) => a.createdAt - b.createdAt);

  // An update looks for its note as it writes.
  const noteIds = onMatch === 'keep' ? await findNotes(data, rows, leads) : new Set();
  return {
    leads,
    isVisible: lead => oversees(member, lead.ownerId),
    hasNote: (lead, note) => noteIds.has(noteIdOf(lead.id, note)),
  };
}

async function isSmallBeside(data: WorkspaceData, rows: number): Promise<boolean> {
  if (rows <= VALUES_PER_QUERY) return true;
  if (rows >= ALWAYS_LARGE) return false;
  const { count } = (await data.leads.count().get()).data();
  return rows * MOST_SCANNED_PER_ROW < count;
}

async function readScanned(data: WorkspaceData, scan: Scan, contacts: readonly Contact[]) {
  const wanted = new ContactIndex(contacts);
  const ids = scan.filter(lead => wanted.find(lead)).map(lead => lead.id);
  const found = await pMap(chunksOf(ids, LEADS_PER_READ), part => readExisting(data.leads, part), {
    concurrency: 4,
  });
  return found.flat().map(snapshot => snapshot.data());
}

/** The notes by which a row may turn out to be identical to a lead. */
async function findNotes(data: WorkspaceData, rows: readonly ReadRow[], leads: Lead[]) {
  const matchesOf = createMatcher(leads);
  const ids = rows
    .filter(row => row.note)
    .flatMap(row =>
      matchesOf(row)
        .filter(lead => hasFieldsOf(lead, row))
        .map(lead => noteIdOf(lead.id, row.note)),
    );
  return new Set((await readExisting(data.activities, ids)).map(note => note.id));
}
