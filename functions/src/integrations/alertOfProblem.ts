import type { Alert } from '../../../domain/alerts/alert';
import {
  SERVICE_NAMES,
  type Connection,
  type Problem,
} from '../../../domain/integrations/connection';
import { DAY } from '../../../domain/time';
import { alertAdmins, sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

/**
 * Tells whoever connected it, once for each spell of trouble. The Admins are told
 * if that member can no longer mend it, or if the fault is in the server's own keys.
 */
export async function alertOfProblem(
  services: Services,
  data: WorkspaceData,
  { id, service, connectedAt, connectedById, memberId }: Connection,
  { problem, firstFailedAt }: { problem: Problem; firstFailedAt: number },
): Promise<void> {
  const isServersFault = problem === 'badKeys' || problem === 'noKeys';
  // Bad keys fail every mailbox at once, and an Admin need hear of only one.
  const subject = isServersFault ? [service] : [id, connectedAt];
  const alert: Alert = {
    id: derivedId(...subject, problem, Math.floor(firstFailedAt / DAY)),
    kind: 'integrationError',
    params: { service: SERVICE_NAMES[service] },
    leadId: null,
  };

  const member = await readOne(data.members.doc(connectedById));
  const canMend = member?.active && (memberId !== undefined || member.role === 'admin');
  if (canMend) await sendAlert(services, data, member, alert);
  if (!canMend || isServersFault) await alertAdmins(services, data, alert);
}
