import { randomUUID } from 'node:crypto';
import { newLead } from '../../../domain/leads/lifecycle';
import { firstOpenStage } from '../../../domain/model/workspace';
import { exampleLead } from '../../../domain/sequences/exampleLead';
import { refuseWebhook } from '../../../domain/webhooks/calls';
import type { Caller } from '../core/handlers';
import { readAll, readOne } from '../core/records';
import { readWorkspace } from '../core/workspaceData';
import type { Services } from '../services';
import { deliveriesIn, webhooksIn } from './collections';
import { postSigned } from './deliver';
import { afterTry, newDelivery } from './delivery';

/** The test has a real delivery's shape, so a Zap can be set up from it. */
export async function sendTest(
  services: Services,
  { data, member: owner }: Caller,
  { webhookId }: { webhookId: string },
) {
  const [webhook, workspace, stage] = await Promise.all([
    readOne(webhooksIn(data).doc(webhookId)),
    readWorkspace(data),
    readAll(data.stages).then(firstOpenStage),
  ]);
  if (!webhook) throw refuseWebhook('webhookGone');

  const at = services.clock();
  const fields = exampleLead(workspace, at);
  const lead = newLead({ id: 'example', fields, ownerId: owner.id, stage, origin: 'hand', at });
  const delivery = newDelivery(
    { id: randomUUID(), webhookId, type: 'webhook.test' },
    { workspace, lead, owner, stage, previousStage: undefined, at },
    at,
  );

  const tried = afterTry(delivery, await postSigned(services, data, webhook, delivery), at);
  await deliveriesIn(data).doc(tried.id).set(tried);
  return { isDelivered: tried.status === 'delivered' };
}
