import { MINUTE, SECOND } from '../../../../domain/time';
import { readExisting } from '../../core/records';
import { readWorkspace } from '../../core/workspaceData';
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
    for await (const leads of graph.pagesOf(`${form.id}/leads`, params, adLeadSchema)) {
      const enquiries = leads.map(lead => asEnquiry(lead, form, workspace));
      const ids = enquiries.map(({ id }) => id);
      const hasAll = (await readExisting(data.activities, ids)).length === ids.length;
      if (!hasAll) await receiveEnquiries(services, data, enquiries);
    }
  }
  await changeSecret(connected, { caughtUpAt: startedAt });
}
