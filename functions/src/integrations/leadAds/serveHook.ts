import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';
import type { Route } from '../../core/feature';
import { readWorkspace, workspaceAround } from '../../core/workspaceData';
import { receiveEnquiry } from '../../intake/receiveEnquiries';
import type { Services } from '../../services';
import { connectionsEverywhere, readConnected, type Connected } from '../connections';
import { metaIdSchema } from '../meta/graph';
import { answerChallenge, changesIn, isSignedWith } from '../meta/webhook';
import { ServiceFailure } from '../ServiceFailure';
import { withStatus } from '../status';
import { AD_LEAD_FIELDS, adLeadSchema, asEnquiry, FORM_FIELDS, formSchema } from './adLead';
import { leadAdsGraph } from './pages';

const noticeSchema = z.object({ leadgen_id: metaIdSchema, page_id: metaIdSchema });

/** One address serves every Page. A notice holds no answers: each workspace reads them with its own token. */
export const serveLeadAdsHook: Route = async (services, request, response) => {
  const { apps, leadAdsVerifyToken } = services.outside;
  if (request.method === 'GET') return answerChallenge(request, response, leadAdsVerifyToken);
  if (!apps.meta || !isSignedWith(request, apps.meta.clientSecret)) {
    response.sendStatus(401);
    return;
  }

  const outcomes = await pMap(
    changesIn(request, ['leadgen'], noticeSchema),
    async ({ page_id, leadgen_id }) =>
      pMap(await connectionsTo(services, page_id), page => tryToTake(services, page, leadgen_id)),
    { concurrency: 20 },
  );
  response.sendStatus(outcomes.flat().includes('sendAgain') ? 503 : 200);
};

async function connectionsTo(services: Services, pageId: string): Promise<Connected[]> {
  const { docs } = await connectionsEverywhere(services)
    .where('service', '==', 'leadAds')
    .where('accountId', '==', pageId)
    .get();
  const found = await pMap(docs, ({ ref, id }) => readConnected(workspaceAround(ref), id));
  return found.filter(connected => connected !== undefined);
}

/** A lead that Meta will not hand over is left to the catch-up, which finds it after a reconnection. */
async function tryToTake(services: Services, connected: Connected, adLeadId: string) {
  try {
    await withStatus(services, connected, () => take(services, connected, adLeadId));
    return 'done';
  } catch (error) {
    logger.error(`Workspace ${connected.data.id} did not get the ad lead ${adLeadId}`, error);
    return error instanceof ServiceFailure && !error.isPassing ? 'done' : 'sendAgain';
  }
}

async function take(services: Services, { data, secret }: Connected, adLeadId: string) {
  const graph = leadAdsGraph(services, secret.token);
  const lead = await graph.get(adLeadId, { fields: AD_LEAD_FIELDS }, adLeadSchema);
  const [form, workspace] = await Promise.all([
    graph.get(lead.form_id, { fields: FORM_FIELDS }, formSchema),
    readWorkspace(data),
  ]);
  await receiveEnquiry(services, data, asEnquiry(lead, form, workspace));
}
