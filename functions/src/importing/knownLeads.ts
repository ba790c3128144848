import { finished } from 'node:stream/promises';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { KnownLead } from '../../../domain/importing/plan';
import { ADDRESS_FIELDS, ContactIndex, type Contact } from '../../../domain/leadFields/addresses';
import type { WorkspaceData } from '../core/workspaceData';
import { findMatches, VALUES_PER_QUERY } from '../intake/findMatches';

/** A scan is one request but is billed for every lead, so it must not read many more than the file has. */
const MOST_SCANNED_PER_ROW = 100;

/** So many rows are small only beside a quarter of a million leads, which is not worth the wait for a count. */
const ALWAYS_LARGE = 2500;

/** The live leads that share a phone or an email with any of these contacts. */
export async function findKnownLeads(
  data: WorkspaceData,
  contacts: readonly Contact[],
): Promise<KnownLead[]> {
  const isSmall = await isSmallBeside(data, contacts.length);
  return isSmall ? findMatches(data, contacts) : scanForMatches(data, contacts);
}

async function isSmallBeside(data: WorkspaceData, rows: number): Promise<boolean> {
  if (rows <= VALUES_PER_QUERY) return true;
  if (rows >= ALWAYS_LARGE) return false;
  const { count } = (await data.leads.count().get()).data();
  return rows * MOST_SCANNED_PER_ROW < count;
}

/** Streams, so that only the matches are held in memory. */
async function scanForMatches(data: WorkspaceData, contacts: readonly Contact[]) {
  const wanted = new ContactIndex(contacts);
  const matches: KnownLead[] = [];
  const scan = data.leads.select(...ADDRESS_FIELDS, 'ownerId', 'deletedAt').stream();
  scan.on('data', (snapshot: QueryDocumentSnapshot) => {
    const { phone, secondPhone = null, email, ownerId, deletedAt } = snapshot.data();
    const lead: KnownLead = { id: snapshot.id, phone, secondPhone, email, ownerId };
    if (deletedAt === null && wanted.find(lead)) matches.push(lead);
  });
  await finished(scan);
  return matches;
}
