import type { Alert } from '../../../domain/alerts/alert';
import type { Member } from '../../../domain/model/member';
import { derivedId } from '../core/ids';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { sendAlert } from './sendAlert';

const MOST_SENT_SINGLY = 3;

/** Sends a few alerts as they are, and more as one that counts them. */
export async function sendGrouped(
  services: Services,
  data: WorkspaceData,
  member: Member,
  alerts: Alert[],
  kind: 'followUpsDue' | 'leadsWaiting' | 'teamLeadsWaiting',
): Promise<void> {
  const count = alerts.length;
  const id = derivedId(alerts.map(alert => alert.id).join());
  const sent: Alert[] =
    count > MOST_SENT_SINGLY ? [{ id, kind, params: { count }, leadId: null }] : alerts;
  await Promise.all(sent.map(alert => sendAlert(services, data, member, alert)));
}
