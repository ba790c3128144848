import type { Lead } from '../../../domain/model/lead';
import { ACTIVITY_LIMITS, newActivity } from '../../../domain/model/timeline';
import { SECOND } from '../../../domain/time';
import { sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { stopEnrolments } from '../sequences/stop';
import type { Services } from '../services';

/** An email or a WhatsApp message between the team and a lead. */
export interface Message {
  /** The same id is logged once on a lead. */
  id: string;
  type: 'email' | 'whatsapp';
  event: 'messageReceived' | 'messageSent';
  text: string;
  at: number;
}

function entryOf(data: WorkspaceData, leadId: string, { type, id }: Message) {
  return data.activities.doc(derivedId(type, id, leadId));
}

export async function isLogged(data: WorkspaceData, leadId: string, message: Message) {
  return (await entryOf(data, leadId, message).get()).exists;
}

export async function putOnTimeline(data: WorkspaceData, leadId: string, message: Message) {
  const { type, event, text, at } = message;
  const entry = entryOf(data, leadId, message);
  const summary = text.slice(0, ACTIVITY_LIMITS.summary);
  await entry.set(newActivity({ id: entry.id, leadId, type, event, summary, at }));
}

/** Puts a message on a timeline, once. One from the lead also stops its sequences and alerts its owner. */
export async function logMessage(
  services: Services,
  data: WorkspaceData,
  lead: Lead,
  message: Message,
): Promise<void> {
  if (await isLogged(data, lead.id, message)) return;
  if (message.event === 'messageReceived') await actOnReply(services, data, lead, message);
  // Last, so that a delivery which was cut off is done again in full.
  await putOnTimeline(data, lead.id, message);
}

async function actOnReply(services: Services, data: WorkspaceData, lead: Lead, reply: Message) {
  // WhatsApp and Outlook round a message's time down to the second.
  await stopEnrolments(services, data, lead.id, 'replied', reply.at + SECOND);
  const owner = await readOne(data.members.doc(lead.ownerId));
  if (!owner) return;
  await sendAlert(services, data, owner, {
    id: entryOf(data, lead.id, reply).id,
    kind: 'leadReplied',
    params: { leadName: lead.name },
    leadId: lead.id,
  });
}
