import { BLANK_FIELDS, LEAD_LIMITS } from '../../../../domain/model/lead';
import { tidyText } from '../../../../domain/readers/text';
import type { WorkspaceData } from '../../core/workspaceData';
import { receiveEnquiry } from '../../intake/receiveEnquiries';
import { markOptedOut } from '../../sequences/optOuts';
import type { Services } from '../../services';
import { isLogged, logMessage, putOnTimeline, type Message } from '../logMessage';
import {
  enquiryIdOf,
  hasOptedOutById,
  lastLeadIdOf,
  leadsOf,
  optOut,
  remember,
  type Person,
} from './people';

const SOURCE = 'WhatsApp';

/** The whole message, so that "near the bus stop" opts nobody out. "Stop promotions" is Meta's own button. */
const STOP = /^\s*(stop( promotions| all)?|unsubscribe|स्टॉप|रोकें|बंद( करो| करें)?)[\s.!।]*$/i;

type NamedPerson = Person & { name: string };

export async function receiveMessage(
  services: Services,
  data: WorkspaceData,
  sender: NamedPerson,
  message: Message,
): Promise<void> {
  const lastLeadId = await lastLeadIdOf(data, sender);
  // Asked of a deleted lead too, so that a repeat does not make it anew.
  if (lastLeadId && (await isLogged(data, lastLeadId, message))) return;

  const isStop = STOP.test(message.text);
  if (isStop) await optOut(services, data, sender);

  const leads = await leadsOf(data, sender);
  for (const lead of leads) await logMessage(services, data, lead, message);
  const [known] = leads;
  if (known) await remember(data, sender, known.id, message.at);
  else if (!isStop) await makeLead(services, data, sender, message, lastLeadId);
}

async function makeLead(
  services: Services,
  data: WorkspaceData,
  sender: NamedPerson,
  message: Message,
  deletedLeadId: string | undefined,
) {
  const name = tidyText(sender.name).slice(0, LEAD_LIMITS.name) || (sender.phone ?? SOURCE);
  const leadId = await receiveEnquiry(services, data, {
    id: await enquiryIdOf(data, sender, deletedLeadId),
    origin: 'whatsapp',
    fields: { ...BLANK_FIELDS, name, phone: sender.phone, source: SOURCE },
  });
  await remember(data, sender, leadId, message.at);
  if (await hasOptedOutById(data, sender)) await markOptedOut(services, data, leadId);
  await putOnTimeline(data, leadId, message);
}
