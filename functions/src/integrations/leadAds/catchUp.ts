import { pMapIterable } from 'p-map';
import { byId } from '../../../../domain/lists';
import { MINUTE, SECOND } from '../../../../domain/time';
import { readExisting } from '../../core/records';
import { readWorkspace, type WorkspaceData } from '../../core/workspaceData';
import type { Enquiry } from '../../intake/enquiry';
import { receiveEnquiries } from '../../intake/receiveEnquiries';
import { ENQUIRIES_PER_COMMIT } from '../../intake/storeEnquiries';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import { changeSecret } from '../status';
import { AD_LEAD_FIELDS, adLeadSchema, asEnquiry, FORM_FIELDS, formSchema } from './adLead';
import { leadAdsGraph } from './pages';

/** A lead can show in a form's list some time after it was made. */
const OVERLAP = 30 * MINUTE;

/** Takes in a Page's leads since the last whole catch-up, leaving out those that a webhook brought. */
export async function catchUpPage(services: Services, connected: Connected): Promise<void> {
  const { data, connection, secret } = connected;
  const startedAt = services.clock();
  const graph = leadAdsGraph(services, secret.token);
  const [workspace, forms] = await Promise.all([
    readWorkspace(data),
    graph.list(`${connection.accountId}/leadgen_forms`, { fields: FORM_FIELDS }, formSchema),
  ]);

  const since = Math.floor((secret.caughtUpAt - OVERLAP) / SECOND);
  const params = {
    fields: AD_LEAD_FIELDS,
    filtering: JSON.stringify([{ field: 'time_created', operator: 'GREATER_THAN', value: since }]),
    limit: String(ENQUIRIES_PER_COMMIT),
  };
  for (const form of forms) {
    const pages = pMapIterable(
      graph.pagesOf(`${form.id}/leads`, params, adLeadSchema),
      leads =>
        thoseMissed(
          data,
          leads.map(lead => asEnquiry(lead, form, workspace)),
        ),
      // The next page is fetched while one is being stored.
      { concurrency: 1, backpressure: 2 },
    );
    for await (const missed of pages) await receiveEnquiries(services, data, missed);
  }
  await changeSecret(connected, { caughtUpAt: startedAt });
}

async function thoseMissed(data: WorkspaceData, enquiries: Enquiry[]): Promise<Enquiry[]> {
  const ids = enquiries.map(({ id }) => id);
  const taken = byId(await readExisting(data.activities, ids));
  return enquiries.filter(({ id }) => !taken.has(id));
}
