import { NO_CONTACT } from '../../../../domain/leadFields/addresses';
import type { Lead } from '../../../../domain/model/lead';
import { derivedId } from '../../core/ids';
import { readOne } from '../../core/records';
import type { WorkspaceData } from '../../core/workspaceData';
import { findMatches } from '../../intake/findMatches';
import { sendersIn } from '../../sequences/whatsAppSenders';

/** Someone on WhatsApp. One who has a username may come with no phone, and only a business-scoped id. */
export interface Person {
  phone: string | null;
  userId: string | null;
}

function idOf({ userId, phone }: Person): string {
  return derivedId(userId ?? phone ?? '');
}

/** By their id or, failing that, by the number that a step was sent to. */
export async function lastLeadIdOf(data: WorkspaceData, person: Person) {
  const leadIdOf = async (known: Person) =>
    (await readOne(sendersIn(data).doc(idOf(known))))?.leadId;
  const leadId = await leadIdOf(person);
  return leadId || !person.phone ? leadId : leadIdOf({ ...person, userId: null });
}

export async function remember(data: WorkspaceData, person: Person, leadId: string, at: number) {
  const id = idOf(person);
  await sendersIn(data).doc(id).set({ id, userId: person.userId, leadId, at });
}

/** The same for a person's first few messages, so that they make one lead, and never that of an earlier lead. */
export async function enquiryIdOf(data: WorkspaceData, person: Person, deletedLeadId = '') {
  const sender = sendersIn(data).doc(idOf(person));
  await sender.set({ userId: person.userId }, { merge: true });
  const { createTime } = await sender.get();
  return derivedId(sender.id, createTime?.toMillis() ?? 0, deletedLeadId);
}

/** The live leads with the person's phone or, failing that, the one that they last wrote to. */
export async function leadsOf(data: WorkspaceData, person: Person): Promise<Lead[]> {
  const matches = await findMatches(data, [{ ...NO_CONTACT, phone: person.phone }]);
  if (matches.length > 0) return matches;
  const leadId = await lastLeadIdOf(data, person);
  const lead = leadId ? await readOne(data.leads.doc(leadId)) : undefined;
  return lead?.deletedAt === null ? [lead] : [];
}
