import { NO_CONTACT } from '../../../../domain/leadFields/addresses';
import { waitingSince } from '../../../../domain/leads/followUp';
import { departureId } from '../../../../domain/leads/lifecycle';
import { isClosed } from '../../../../domain/leads/standing';
import type { Lead } from '../../../../domain/model/lead';
import { readEmail } from '../../../../domain/readers/email';
import { DAY } from '../../../../domain/time';
import { readExisting } from '../../core/records';
import type { WorkspaceData } from '../../core/workspaceData';
import { findMatches } from '../../intake/findMatches';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import { putOnTimeline, type Message } from '../logMessage';
import { receiveReply, stopSequences, withOtherDeals } from '../receiveReply';
import type { Mail } from './MailReader';

/** People go on answering the address that last wrote to them. */
const FORMER_LEAD_FOLLOWED_FOR = 90 * DAY;

/** Keeps the mail with the member's own leads, and what their former leads still write to them. */
export async function logMails(services: Services, { data, connection }: Connected, mails: Mail[]) {
  const memberId = connection.connectedById;
  const now = services.clock();
  const emailsIn = (mail: Mail) => mail.correspondents.flatMap(each => readEmail(each) ?? []);
  const contacts = mails.flatMap(emailsIn).map(email => ({ ...NO_CONTACT, email }));
  const matches = await findMatches(data, contacts);
  const formerIds = await formerLeadIds(data, memberId, matches, now);

  // Oldest first, since whoever wrote last decides whether the lead is waiting.
  for (const mail of [...mails].sort((a, b) => a.at - b.at)) {
    // The member's own out-of-office reply is no contact.
    if (mail.isSent && mail.isAutomatic) continue;
    const leads = matches.filter(({ email }) => email !== null && emailsIn(mail).includes(email));
    const own = leads.filter(({ ownerId }) => ownerId === memberId);
    const message = asMessage(mail, now);

    if (mail.isSent) {
      const answered = await dealsWaitingAt(data, memberId, own, message.at);
      for (const id of new Set([...current(own), ...answered].map(lead => lead.id)))
        await putOnTimeline(data, id, message, { event: 'messageSent', byMemberId: memberId });
    } else if (mail.isAutomatic) {
      for (const { id } of current(own))
        await putOnTimeline(data, id, message, { event: 'messageReceived' });
    } else {
      const theirs = leads.filter(lead => own.includes(lead) || formerIds.has(lead.id));
      if (theirs.length === 0) continue;
      await stopSequences(
        services,
        data,
        leads.filter(lead => !theirs.includes(lead)),
        message,
      );
      await receiveReply(services, data, theirs, message);
    }
  }
}

function asMessage({ id, subject, preview, at }: Mail, now: number): Message {
  return { id, type: 'email', text: `${subject}\n${preview}`.trim(), at: Math.min(at, now) };
}

/** Leaves out the closed deals of someone who also has an open one. */
function current(leads: Lead[]): Lead[] {
  const hasOpenDeal = ({ email }: Lead) =>
    leads.some(each => each.email === email && !isClosed(each));
  return leads.filter(lead => !isClosed(lead) || !hasOpenDeal(lead));
}

/** A person can be waiting on any of their deals, even a closed one or one with another address. */
async function dealsWaitingAt(data: WorkspaceData, memberId: string, leads: Lead[], at: number) {
  return (await withOtherDeals(data, leads)).filter(deal => {
    const since = waitingSince(deal);
    return deal.ownerId === memberId && since !== null && since <= at;
  });
}

async function formerLeadIds(data: WorkspaceData, memberId: string, leads: Lead[], now: number) {
  const ids = leads
    .filter(lead => lead.ownerId !== memberId)
    .map(lead => departureId(lead.id, memberId));
  const departures = (await readExisting(data.departures, ids)).map(each => each.data());
  const recent = departures.filter(({ updatedAt }) => now - updatedAt < FORMER_LEAD_FOLLOWED_FOR);
  return new Set(recent.map(({ leadId }) => leadId));
}
