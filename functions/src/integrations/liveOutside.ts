import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { SECOND } from '../../../domain/time';
import { VENDORS, type Outside, type Vendor } from './outside';

type Settings = Partial<Record<string, string>>;

const TIMEOUT = 20 * SECOND;

/** Lead Ads belong to the Marketing API, which drops a version about a year after its release. This one is of July 2026. */
const META_VERSION = 'v26.0';

const LIVE_URLS: Outside['urls'] = {
  googleConsent: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleToken: 'https://oauth2.googleapis.com/token',
  gmail: 'https://gmail.googleapis.com',
  sheets: 'https://sheets.googleapis.com',
  drive: 'https://www.googleapis.com/drive/v3',
  microsoftConsent: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
  microsoftToken: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
  microsoftGraph: 'https://graph.microsoft.com/v1.0',
  metaConsent: `https://www.facebook.com/${META_VERSION}/dialog/oauth`,
  metaGraph: `https://graph.facebook.com/${META_VERSION}`,
};

const idName = (vendor: Vendor) => `${vendor.toUpperCase()}_CLIENT_ID`;
const secretName = (vendor: Vendor) => `${vendor.toUpperCase()}_CLIENT_SECRET`;

export function liveOutside(settings: Settings): Outside {
  const apps: Outside['apps'] = {};
  for (const vendor of VENDORS) {
    const clientId = settings[idName(vendor)];
    const clientSecret = settings[secretName(vendor)];
    if (clientId && clientSecret) apps[vendor] = { clientId, clientSecret };
  }
  return {
    urls: LIVE_URLS,
    timeout: TIMEOUT,
    apps,
    leadAdsVerifyToken: settings.META_VERIFY_TOKEN ?? '',
  };
}

/**
 * The secrets of the vendors that have a client id, since binding a secret that does
 * not exist fails a deploy. The CLI asks before it loads the settings, so their files are read.
 */
export function vendorSecrets(folder: string, projectId: string | undefined): string[] {
  const files = ['.env', `.env.${projectId}`].map(name => join(folder, name)).filter(existsSync);
  const settings: Settings = {
    ...parseEnv(files.map(file => readFileSync(file, 'utf8')).join('\n')),
  };
  return VENDORS.filter(vendor => settings[idName(vendor)]).map(secretName);
}
