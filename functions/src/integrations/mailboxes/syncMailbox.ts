import type { MailService } from '../../../../domain/integrations/connection';
import { MINUTE } from '../../../../domain/time';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import { freshAccessToken } from '../oauth/tokens';
import { changeSecret } from '../status';
import { logMails } from './logMails';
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
