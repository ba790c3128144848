import { DAY } from '../../../domain/time';
import { hostOf, type Delivery, type Webhook } from '../../../domain/webhooks/webhook';
import { alertAdmins } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { deliveriesIn, webhooksIn } from './collections';
import { GONE } from './delivery';

/** Records a delivery's last failure, marks its webhook and tells the Admins, once a day. A 410 also switches it off. */
export async function giveUp(
  services: Services,
  data: WorkspaceData,
  { id, url }: Webhook,
  failed: Delivery,
): Promise<void> {
  const isGone = failed.replyStatus === GONE;
  const kind = isGone ? 'webhookDisabled' : 'webhookFailing';
  // First, since a delivery whose failure is not yet recorded is tried, and so told of, again.
  await alertAdmins(services, data, {
    id: derivedId(kind, id, url, Math.floor(services.clock() / DAY)),
    kind,
    params: { host: hostOf(url) },
    leadId: null,
  });

  const reference = webhooksIn(data).doc(id);
  await inTransaction(data, async transaction => {
    const latest = (await transaction.get(reference)).data();
    transaction.set(deliveriesIn(data).doc(failed.id), failed);
    if (!latest) return;
    transaction.set(reference, {
      ...latest,
      enabled: latest.enabled && !(isGone && latest.url === url),
      unsentExpiresAt: Math.max(latest.unsentExpiresAt ?? 0, failed.expiresAt),
    });
  });
}
