import { tracesOfEnquiry } from '../../../domain/leads/followUp';
import { tracesOfAdding } from '../../../domain/leads/traces';
import { ACTIVITY_LIMITS, newActivity } from '../../../domain/model/timeline';
import { partsOf } from '../../../domain/readers/parts';
import { derivedId } from '../core/ids';
import { retryIfContended } from '../core/retry';
import { leadUpdateOver, type WorkspaceData } from '../core/workspaceData';

/** An email or a WhatsApp message between the team and a lead. */
export interface Message {
  /** The same id is logged once on a lead. */
  id: string;
  type: 'email' | 'whatsapp';
  text: string;
  at: number;
}

interface Meaning {
  event: 'messageReceived' | 'messageSent';
  byMemberId?: string;
  /** Puts the lead on the waiting list. */
  awaitsAnswer?: boolean;
}

export function entryIdOf(leadId: string, { type, id }: Message): string {
  return derivedId(type, id, leadId);
}

export async function isLogged(data: WorkspaceData, leadId: string, message: Message) {
  return (await data.activities.doc(entryIdOf(leadId, message)).get()).exists;
}

/** Puts a message on a timeline, once, with what follows from it on the lead. */
export function putOnTimeline(
  data: WorkspaceData,
  leadId: string,
  message: Message,
  { awaitsAnswer, ...meaning }: Meaning,
): Promise<void> {
  const { type, text, at } = message;
  const [summary = ''] = partsOf(text, ACTIVITY_LIMITS.summary);
  const entry = newActivity({
    ...meaning,
    id: entryIdOf(leadId, message),
    leadId,
    type,
    summary,
    at,
  });

  return retryIfContended(async () => {
    const [found, isThere] = await Promise.all([
      data.leads.doc(leadId).get(),
      isLogged(data, leadId, message),
    ]);
    const lead = found.data();
    if (!lead || isThere) return;
    const traces = {
      ...tracesOfAdding(lead, entry),
      ...(awaitsAnswer && tracesOfEnquiry(lead, at)),
    };
    await data.db
      .batch()
      .create(data.activities.doc(entry.id), entry)
      .update(found.ref, leadUpdateOver(lead, traces), { lastUpdateTime: found.updateTime })
      .commit();
  });
}
