import { BLANK_FIELDS, LEAD_LIMITS } from '../../../../domain/leadFields/schema';
import { tidyText } from '../../../../domain/readers/text';
import type { WorkspaceData } from '../../core/workspaceData';
import { receiveEnquiry } from '../../intake/receiveEnquiries';
import { refreshMark } from '../../sequences/optOuts';
import type { Services } from '../../services';
import { isLogged, putOnTimeline, type Message } from '../logMessage';
import { receiveReply } from '../receiveReply';
import { enquiryIdOf, lastLeadIdOf, leadsOf, remember, type Person } from './people';
import { preferenceIn, recordPreference } from './preferences';

const SOURCE = 'WhatsApp';

type NamedPerson = Person & { name: string };

export async function receiveMessage(
  services: Services,
  data: WorkspaceData,
  sender: NamedPerson,
  message: Message,
): Promise<void> {
  const preference = preferenceIn(message.text);
  if (preference) await recordPreference(services, data, sender, preference, message.at);

  // Read first, so that a lead which another message makes meanwhile is not taken for a deleted one.
  const lastLeadId = await lastLeadIdOf(data, sender);
  const leads = await leadsOf(data, sender);
  await receiveReply(services, data, leads, message);
  const [known] = leads;
  if (known) await remember(data, sender, known.id, message.at);
  else if (preference !== 'stop') await makeLead(services, data, sender, message, lastLeadId);
}

async function makeLead(
  services: Services,
  data: WorkspaceData,
  sender: NamedPerson,
  message: Message,
  deletedLeadId: string | undefined,
) {
  // A repeat must not make a deleted lead anew.
  if (deletedLeadId && (await isLogged(data, deletedLeadId, message))) return;

  const name = tidyText(sender.name).slice(0, LEAD_LIMITS.name) || (sender.phone ?? SOURCE);
  const leadId = await receiveEnquiry(services, data, {
    id: await enquiryIdOf(data, sender, deletedLeadId),
    origin: 'whatsapp',
    fields: { ...BLANK_FIELDS, name, phone: sender.phone, source: SOURCE },
  });
  await remember(data, sender, leadId, message.at);
  await refreshMark(services, data, leadId);
  await putOnTimeline(data, leadId, message, { event: 'messageReceived' });
}
