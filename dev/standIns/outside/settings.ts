import { createHash } from 'node:crypto';
import type { Outside } from '../../../functions/src/integrations/outside';
import { urls } from '../../ports';

export const BY_HAND_URL = `${urls.standIns}/outside`;

/** The account that the pages start with. Any other name makes a new one. */
export const DEMO_ACCOUNT = 'demo@example.com';

export const DEV_APP = { clientId: 'dev-client', clientSecret: 'dev-client-secret' };

export const DEV_OUTSIDE: Outside = {
  urls: {
    googleConsent: `${urls.standIns}/oauth/Google/consent`,
    googleToken: `${urls.standIns}/oauth/Google/token`,
    // Google's SDKs drop any path from these two.
    gmail: urls.standIns,
    sheets: urls.standIns,
    drive: `${urls.standIns}/drive/v3`,
    microsoftConsent: `${urls.standIns}/oauth/Microsoft/consent`,
    microsoftToken: `${urls.standIns}/oauth/Microsoft/token`,
    microsoftGraph: `${urls.standIns}/outlook`,
    metaConsent: `${urls.standIns}/oauth/Meta/consent`,
    metaGraph: `${urls.standIns}/meta`,
  },
  timeout: 20_000,
  apps: { google: DEV_APP, microsoft: DEV_APP, meta: DEV_APP },
  leadAdsVerifyToken: 'dev-verify-token',
};

/** What an account has at Meta. It follows from the name, so it outlasts a restart. */
export function metaAssetsOf(accountName: string) {
  const digitsFor = (thing: string) =>
    String(createHash('sha256').update(`${thing} ${accountName}`).digest().readUIntBE(0, 6));
  return {
    pageId: digitsFor('page'),
    quietPageId: digitsFor('quiet page'),
    formId: digitsFor('form'),
    phoneNumberId: digitsFor('phone number'),
    businessAccountId: digitsFor('business account'),
    appSecret: digitsFor('app secret'),
  };
}
