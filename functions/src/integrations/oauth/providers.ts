import type { MailService, OAuthService } from '../../../../domain/integrations/connection';
import type { Services } from '../../services';
import type { Account } from '../connections';
import { LEAD_ADS_SCOPES, pagesGranted, subscribeToLeads } from '../leadAds/pages';
import { MAIL_READERS } from '../mailboxes/readers';
import type { Vendor } from '../outside';
import { redeem, type Grant } from './tokens';

interface Provider {
  vendor: Vendor;
  /** Added to the consent page's address. */
  params: Record<string, string>;
  /** Redeems a grant, and gives the accounts that it opens. */
  accountsOf(services: Services, grant: Grant): Promise<Account[]>;
  /** Readies the chosen account at the service. */
  prepare?(services: Services, account: Account): Promise<void>;
}

const GMAIL_SCOPE = 'https://www.googleapis.com/auth/gmail.readonly';
const OUTLOOK_SCOPE = 'Mail.Read';
/** Opens only the files that this app creates. */
const SHEETS_SCOPE = 'https://www.googleapis.com/auth/drive.file';

/** Without these, Google gives a refresh token only the first time. */
const GOOGLE_OFFLINE = { access_type: 'offline', prompt: 'consent' };

export const PROVIDERS: Record<OAuthService, Provider> = {
  leadAds: {
    vendor: 'meta',
    params: { scope: LEAD_ADS_SCOPES.join(','), auth_type: 'rerequest' },
    accountsOf: pagesGranted,
    prepare: subscribeToLeads,
  },
  gmail: {
    vendor: 'google',
    params: { ...GOOGLE_OFFLINE, scope: GMAIL_SCOPE },
    accountsOf: mailboxGranted('gmail', GMAIL_SCOPE),
  },
  outlook: {
    vendor: 'microsoft',
    params: { scope: `offline_access User.Read ${OUTLOOK_SCOPE}`, prompt: 'select_account' },
    accountsOf: mailboxGranted('outlook', OUTLOOK_SCOPE),
  },
  sheets: {
    vendor: 'google',
    params: { ...GOOGLE_OFFLINE, scope: SHEETS_SCOPE },
    async accountsOf(services, grant) {
      const { refreshToken } = await redeem(services, 'google', grant, SHEETS_SCOPE);
      return [{ id: 'drive', name: 'Google Drive', token: refreshToken }];
    },
  },
};

function mailboxGranted(service: MailService, scope: string): Provider['accountsOf'] {
  return async (services, grant) => {
    const reader = MAIL_READERS[service];
    const { accessToken, refreshToken } = await redeem(services, reader.vendor, grant, scope);
    const address = await reader.readAddress(services, accessToken);
    return [{ id: address, name: address, token: refreshToken }];
  };
}
