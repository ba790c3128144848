import type { Services } from '../../services';
import type { Secret } from '../connections';
import type { RefreshingVendor } from '../oauth/tokens';

export const MAILS_PER_PAGE = 50;

export interface Mail {
  /** Its Message-ID, which is the same in every mailbox that holds it. */
  id: string;
  isSent: boolean;
  /** No person wrote it for this occasion, as with an out-of-office reply. */
  isAutomatic: boolean;
  /** The recipients of sent mail, and the sender of any other. */
  correspondents: string[];
  subject: string;
  preview: string;
  at: number;
}

export interface Place {
  cursor: Secret['cursor'];
  /** Where to start from when the cursor is empty or has expired. */
  since: number;
}

export interface MailPage {
  mails: Mail[];
  cursor: Place['cursor'];
  hasMore: boolean;
}

/** A mail service's wire calls. A mail may come more than once, and in any order. */
export interface MailReader {
  vendor: RefreshingVendor;
  readAddress(services: Services, accessToken: string): Promise<string>;
  readPage(services: Services, accessToken: string, place: Place): Promise<MailPage>;
}
