import { randomUUID } from 'node:crypto';
import { addressesOf } from '../../../domain/leads/duplicates';
import type { Contact, Lead } from '../../../domain/model/lead';
import { newActivity } from '../../../domain/model/timeline';
import { inTransaction } from '../core/inTransaction';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import { findMatches } from '../intake/findMatches';
import type { Services } from '../services';
import { optOutsIn } from './addressLists';
import { stopEnrolments } from './stop';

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
  await optOutsIn(data).add(addressesOf(contact), services.clock());
  for (const lead of await findMatches(data, [contact])) {
    await markOptedOut(services, data, lead.id, byMemberId);
  }
}

/**
 * Only for consent that the person gave themselves. It covers the addresses that
 * they gave, so a lead with another address that opted out stays opted out.
 */
export async function recordConsent(
  services: Services,
  data: WorkspaceData,
  contact: Contact,
): Promise<void> {
  const lifted = await optOutsIn(data).among(addressesOf(contact));
  await optOutsIn(data).remove([...lifted]);

  const marked = (await findMatches(data, [contact])).filter(lead => lead.optedOutAt !== null);
  const hasOptedOut = await readOptOuts(data, marked);
  for (const lead of marked.filter(each => !hasOptedOut(each))) {
    await setMark(data, { leadId: lead.id, event: 'optedIn', at: services.clock() });
  }
}

/** Marks a lead that has come by an address which had already opted out. */
export async function inheritOptOut(services: Services, data: WorkspaceData, lead: Lead) {
  const hasOptedOut = await readOptOuts(data, [lead]);
  if (hasOptedOut(lead)) await markOptedOut(services, data, lead.id);
}

/** Copies an opt-out onto a lead, where phones can see it, and stops the lead's sequences. */
export async function markOptedOut(
  services: Services,
  data: WorkspaceData,
  leadId: string,
  byMemberId: string | null = null,
): Promise<void> {
  await setMark(data, { leadId, event: 'optedOut', at: services.clock(), byMemberId });
  await stopEnrolments(services, data, leadId, 'optedOut');
}

interface Mark {
  leadId: string;
  event: 'optedOut' | 'optedIn';
  at: number;
  byMemberId?: string | null;
}

function setMark(data: WorkspaceData, mark: Mark): Promise<void> {
  const isOptingOut = mark.event === 'optedOut';
  const entry = newActivity({ ...mark, id: randomUUID(), type: 'system' });
  return inTransaction(data, async transaction => {
    const reference = data.leads.doc(mark.leadId);
    const lead = (await transaction.get(reference)).data();
    if (!lead) return;
    const isMarked = lead.optedOutAt !== null;
    if (isMarked === isOptingOut) return;
    transaction.update(reference, leadUpdate({ optedOutAt: isOptingOut ? mark.at : null }));
    transaction.set(data.activities.doc(entry.id), entry);
  });
}
