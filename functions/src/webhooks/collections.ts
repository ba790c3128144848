import type { Delivery, Webhook } from '../../../domain/webhooks/webhook';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function webhooksIn(data: WorkspaceData) {
  return recordsIn<Webhook>(data.workspace, 'webhooks');
}

export function deliveriesIn(data: WorkspaceData) {
  return recordsIn<Delivery>(data.workspace, 'deliveries');
}

/** Apart from its webhook, since no phone reads `secrets`. */
export function signingKeyOf(data: WorkspaceData, webhookId: string) {
  return recordsIn<{ id: string; key: string }>(data.workspace, 'secrets').doc(
    `webhook-${webhookId}`,
  );
}
