import pMap from 'p-map';
import { chunksOf } from '../../../domain/lists';
import { deliverAlert } from '../alerts/sendAlert';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { Enquiry } from './enquiry';
import { ENQUIRIES_PER_COMMIT, storeEnquiries, type StoredEnquiries } from './storeEnquiries';
import { storeInTurn } from './storeInTurn';

/**
 * The one way in: each enquiry becomes a lead and is assigned, or joins the lead
 * it matches, and the owner is alerted. Returns each enquiry's lead id, by enquiry id.
 */
export async function receiveEnquiries(
  services: Services,
  data: WorkspaceData,
  enquiries: readonly Enquiry[],
): Promise<Map<string, string>> {
  const leadIds = new Map<string, string>();
  for (const chunk of chunksOf(enquiries, ENQUIRIES_PER_COMMIT)) {
    const stored = await storeEnquiries(services, data, chunk);
    stored.leadIds.forEach((leadId, enquiryId) => leadIds.set(enquiryId, leadId));
    await deliverAll(services, stored.alerts);
  }
  return leadIds;
}

/** The same for a request that brings one enquiry, and may be one of a burst. Returns its lead's id. */
export async function receiveEnquiry(
  services: Services,
  data: WorkspaceData,
  enquiry: Enquiry,
): Promise<string> {
  const { leadIds, alerts } = await storeInTurn(services, data, enquiry);
  const leadId = leadIds.get(enquiry.id);
  if (!leadId) throw new Error(`The enquiry ${enquiry.id} was not stored`);
  const own = alerts.filter(({ alert }) => alert.id === enquiry.id);
  await deliverAll(services, own);
  return leadId;
}

function deliverAll(services: Services, alerts: StoredEnquiries['alerts']) {
  return pMap(alerts, ({ owner, alert }) => deliverAlert(services, owner, alert), {
    concurrency: 20,
  });
}
