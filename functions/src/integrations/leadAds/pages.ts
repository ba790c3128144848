import { z } from 'zod';
import type { Services } from '../../services';
import type { Account } from '../connections';
import { graphOf, metaIdSchema } from '../meta/graph';
import { appOf, type Grant } from '../oauth/tokens';

export const LEAD_ADS_SCOPES = [
  'leads_retrieval',
  'pages_show_list',
  'pages_read_engagement',
  'pages_manage_metadata',
  'pages_manage_ads',
  'ads_management',
  // Without it, Meta leaves out the Pages that someone manages through a Business Portfolio.
  'business_management',
];

const tokenSchema = z.object({ access_token: z.string() });
const pageSchema = z.object({
  id: metaIdSchema,
  name: z.string(),
  access_token: z.string().optional(),
});

/** The Graph API, with a token of the deployment's own Meta app. */
export function leadAdsGraph(services: Services, token: string) {
  return graphOf(services, { token, appSecret: appOf(services, 'meta').clientSecret });
}

/** A Page's token never expires if it is read with a long-lived user token, which is then let go. */
export async function pagesGranted(services: Services, grant: Grant): Promise<Account[]> {
  const { clientId, clientSecret } = appOf(services, 'meta');
  async function exchange(fields: Record<string, string>) {
    const params = { ...fields, client_id: clientId, client_secret: clientSecret };
    return (await graphOf(services).get('oauth/access_token', params, tokenSchema)).access_token;
  }

  const brief = await exchange({ code: grant.code, redirect_uri: grant.redirectUri });
  const lasting = await exchange({ grant_type: 'fb_exchange_token', fb_exchange_token: brief });
  const fields = 'id,name,access_token';
  const pages = await leadAdsGraph(services, lasting).list('me/accounts', { fields }, pageSchema);
  return pages.flatMap(({ id, name, access_token: token }) => (token ? { id, name, token } : []));
}

export async function subscribeToLeads(services: Services, { id, token }: Account): Promise<void> {
  await leadAdsGraph(services, token).post(`${id}/subscribed_apps`, {
    subscribed_fields: 'leadgen',
  });
}
