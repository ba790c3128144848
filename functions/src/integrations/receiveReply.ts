import pMap from 'p-map';
import { isClosed } from '../../../domain/leads/standing';
import { byId } from '../../../domain/lists';
import { personOf, type Lead } from '../../../domain/model/lead';
import { SECOND } from '../../../domain/time';
import { sendAlert } from '../alerts/sendAlert';
import { readAll, readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { stopForReply } from '../sequences/stop';
import type { Services } from '../services';
import { entryIdOf, isLogged, putOnTimeline, type Message } from './logMessage';

/**
 * Takes a message from the person behind these leads. Their sequences stop, and their
 * open deal, or else their last one, gets the message and waits for its owner's answer.
 */
export async function receiveReply(
  services: Services,
  data: WorkspaceData,
  leads: Lead[],
  reply: Message,
): Promise<void> {
  const deals = await withOtherDeals(data, leads);
  await stopSequences(services, data, deals, reply);

  const open = deals.filter(deal => !isClosed(deal));
  const newest = new Map((open.length > 0 ? open : deals).map(deal => [threadOf(deal), deal]));
  for (const [thread, lead] of newest) {
    // By the time that a message comes again, another deal may have become the newest.
    const inThread = deals.filter(deal => threadOf(deal) === thread);
    if ((await pMap(inThread, ({ id }) => isLogged(data, id, reply))).includes(true)) continue;
    await alertOwner(services, data, lead, reply);
    // Last, so that a delivery which was cut off is done again in full.
    await putOnTimeline(data, lead.id, reply, { event: 'messageReceived', awaitsAnswer: true });
  }
}

export async function stopSequences(
  services: Services,
  data: WorkspaceData,
  leads: Lead[],
  reply: Message,
) {
  // WhatsApp and Outlook round a message's time down to the second.
  for (const { id } of leads) await stopForReply(services, data, id, reply.at + SECOND);
}

/** A member hears from a person once, however many of their deals they hold. */
function threadOf(lead: Lead): string {
  return `${personOf(lead)} ${lead.ownerId}`;
}

/** Every live deal of these leads' people, oldest first. */
export async function withOtherDeals(data: WorkspaceData, leads: Lead[]): Promise<Lead[]> {
  const others = await pMap(new Set(leads.map(personOf)), async personId => {
    const [first, later] = await Promise.all([
      readOne(data.leads.doc(personId)),
      readAll(data.leads.where('personId', '==', personId)),
    ]);
    return first ? [first, ...later] : later;
  });
  return [...byId([...leads, ...others.flat()]).values()]
    .filter(deal => deal.deletedAt === null)
    .sort((a, b) => a.createdAt - b.createdAt);
}

async function alertOwner(services: Services, data: WorkspaceData, lead: Lead, reply: Message) {
  const owner = await readOne(data.members.doc(lead.ownerId));
  if (!owner) return;
  await sendAlert(services, data, owner, {
    id: entryIdOf(lead.id, reply),
    kind: 'leadReplied',
    params: { leadName: lead.name },
    leadId: lead.id,
  });
}
