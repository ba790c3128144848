import { NO_CONTACT } from '../../../../domain/leadFields/addresses';
import type { MailService } from '../../../../domain/integrations/connection';
import { readEmail } from '../../../../domain/readers/email';
import { MINUTE } from '../../../../domain/time';
import { findMatches } from '../../intake/findMatches';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import { logMessage } from '../logMessage';
import { freshAccessToken } from '../oauth/tokens';
import { changeSecret } from '../status';
import type { Mail } from './MailReader';
import { MAIL_READERS } from './readers';

/** Stays under Gmail's 300 messages a minute, and leaves a run time for other mailboxes. The next run reads on. */
const PAGES_PER_RUN = 5;

/** Mail can reach a mailbox some time after it is dated. */
const OVERLAP = 10 * MINUTE;

/** Reads what is new in a member's mailbox, and keeps only the mail with that member's leads. */
export async function syncMailbox(
  services: Services,
  connected: Connected,
  service: MailService,
): Promise<void> {
  const reader = MAIL_READERS[service];
  const startedAt = services.clock();
  const accessToken = await freshAccessToken(services, reader.vendor, connected);
  const place = { cursor: connected.secret.cursor, since: connected.secret.caughtUpAt - OVERLAP };

  for (let pages = 0; pages < PAGES_PER_RUN; pages++) {
    const { mails, cursor, hasMore } = await reader.readPage(services, accessToken, place);
    await logMails(services, connected, mails);
    const progress = hasMore ? { cursor } : { cursor, caughtUpAt: startedAt };
    const isStillConnected = await changeSecret(connected, progress);
    if (!hasMore || !isStillConnected) return;
    place.cursor = cursor;
  }
}

async function logMails(services: Services, { data, connection }: Connected, mails: Mail[]) {
  const emailsIn = (mail: Mail) => mail.correspondents.map(readEmail);
  const contacts = mails.flatMap(emailsIn).map(email => ({ ...NO_CONTACT, email }));
  const matches = await findMatches(data, contacts);

  for (const lead of matches.filter(({ ownerId }) => ownerId === connection.memberId)) {
    for (const mail of mails.filter(each => emailsIn(each).includes(lead.email))) {
      await logMessage(services, data, lead, {
        id: mail.id,
        type: 'email',
        event: mail.isSent ? 'messageSent' : 'messageReceived',
        text: `${mail.subject}\n${mail.preview}`.trim(),
        at: mail.at,
      });
    }
  }
}
