import pMap from 'p-map';
import { chunksOf } from '../../../domain/lists';
import { deliverAlert } from '../alerts/sendAlert';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { StoredEnquiry } from './commitEnquiries';
import type { Enquiry } from './enquiry';
import { ENQUIRIES_PER_COMMIT, storeEnquiries } from './storeEnquiries';
import { storeInTurn } from './storeInTurn';

/**
 * The one way in: each enquiry joins its person's open deal or opens one, and the owner is
 * alerted. If any cannot be stored, this throws once all the others have been.
 */
export async function receiveEnquiries(
  services: Services,
  data: WorkspaceData,
  enquiries: readonly Enquiry[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const chunk of chunksOf(enquiries, ENQUIRIES_PER_COMMIT)) {
    const { stored, failures } = await storeEnquiries(services, data, chunk);
    errors.push(...failures.values());
    await pMap(stored.values(), each => deliver(services, each), { concurrency: 20 });
  }
  if (errors.length > 0) throw errors[0];
}

/** The same for a request that brings one enquiry, and may be one of a burst. Returns its lead's id. */
export async function receiveEnquiry(
  services: Services,
  data: WorkspaceData,
  enquiry: Enquiry,
): Promise<string> {
  const { stored, failures } = await storeInTurn(services, data, enquiry);
  const own = stored.get(enquiry.id);
  if (!own) throw failures.get(enquiry.id);
  await deliver(services, own);
  return own.leadId;
}

async function deliver(services: Services, { undelivered }: StoredEnquiry) {
  if (undelivered) await deliverAlert(services, undelivered.owner, undelivered.alert);
}
