import { randomUUID } from 'node:crypto';
import { addressesOf, type Contact } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import { newActivity } from '../../../domain/model/timeline';
import { inTransaction } from '../core/inTransaction';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import { findMatches } from '../intake/findMatches';
import type { Services } from '../services';
import { optInsIn, optOutsIn } from './addressLists';
import { stopEnrolments } from './stop';
import { userIdsOf } from './whatsAppSenders';

/** Reads the opt-outs of these contacts, and gives a test for whether one of them has any. */
export async function readOptOuts(data: WorkspaceData, contacts: readonly Contact[]) {
  const optedOut = await optOutsIn(data).among(contacts.flatMap(addressesOf));
  return (contact: Contact) => addressesOf(contact).some(address => optedOut.has(address));
}

/** No sequence reaches these addresses again, whichever lead has them now or later. */
export async function recordOptOut(
  services: Services,
  data: WorkspaceData,
  contact: Contact,
  byMemberId: string | null = null,
): Promise<void> {
  const at = services.clock();
  for (const address of addressesOf(contact)) await addOptOut(data, address, at, contact.email);
  for (const lead of await findMatches(data, [contact])) {
    await refreshMark(services, data, lead.id, byMemberId);
  }
}

/** Does nothing if the address has opted in since `at`. `email` is the one that opts out in the same act. */
export function addOptOut(data: WorkspaceData, address: string, at: number, email: string | null) {
  const entry = optOutsIn(data).entryOf(address);
  const emailId = email && optOutsIn(data).entryOf(email).id;
  return inTransaction(data, async transaction => {
    const earlier = (await transaction.get(entry)).data();
    const optIn = (await transaction.get(optInsIn(data).entryOf(address))).data();
    if (optIn && optIn.at > at) return;
    // Otherwise anyone could lift a STOP by opting that phone out again beside an email of their own.
    const hasOptedOutApart = earlier && earlier.emailId !== emailId;
    transaction.set(entry, {
      ...earlier,
      id: entry.id,
      at: Math.max(at, earlier?.at ?? 0),
      emailId: hasOptedOutApart ? null : emailId,
    });
  });
}

/** Marks a lead that has come by an address which had already opted out. */
export async function inheritOptOut(services: Services, data: WorkspaceData, lead: Lead) {
  const hasOptedOut = await readOptOuts(data, [lead]);
  if (hasOptedOut(lead)) await refreshMark(services, data, lead.id);
}

/** Shows on a lead, where phones can see it, whether any address of its has opted out. If so, its sequences stop. */
export async function refreshMark(
  services: Services,
  data: WorkspaceData,
  leadId: string,
  byMemberId: string | null = null,
): Promise<void> {
  const userIds = await userIdsOf(data, leadId);
  const isOptedOut = await inTransaction(data, async transaction => {
    const lead = (await transaction.get(data.leads.doc(leadId))).data();
    if (!lead) return false;
    const entries = [...addressesOf(lead), ...userIds].map(optOutsIn(data).entryOf);
    const found = await Promise.all(entries.map(entry => transaction.get(entry)));
    const isListed = found.some(entry => entry.exists);
    const isMarked = lead.optedOutAt !== null;
    if (isListed === isMarked) return isListed;

    const at = services.clock();
    const event = isListed ? 'optedOut' : 'optedIn';
    const news = newActivity({ id: randomUUID(), leadId, type: 'system', event, at, byMemberId });
    transaction.update(data.leads.doc(leadId), leadUpdate({ optedOutAt: isListed ? at : null }));
    transaction.set(data.activities.doc(news.id), news);
    return isListed;
  });
  if (isOptedOut) await stopEnrolments(services, data, leadId, 'optedOut');
}
