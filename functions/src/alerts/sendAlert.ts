import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Alert, Notification } from '../../../domain/alerts/alert';
import { alertText } from '../../../domain/alerts/wording';
import type { Member } from '../../../domain/model/member';
import { DAY } from '../../../domain/time';
import { readAll } from '../core/records';
import { hasStatus } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { mailAlert } from './mailAlert';

const KEPT_FOR = 30 * DAY;

/** Puts an alert in a member's inbox and delivers it. An alert that is there already is not repeated. */
export async function sendAlert(
  services: Services,
  data: WorkspaceData,
  member: Member,
  alert: Alert,
): Promise<void> {
  if (!member.active) return;
  try {
    await data
      .notificationsOf(member.id)
      .doc(alert.id)
      .create(asNotification(alert, services.clock()));
  } catch (error) {
    if (hasStatus(error, GrpcStatus.ALREADY_EXISTS)) return;
    throw error;
  }
  await deliverAlert(services, member, alert);
}

export function asNotification(alert: Alert, now: number): Notification {
  return { ...alert, createdAt: now, readAt: null, expiresAt: now + KEPT_FOR };
}

/** Pushes and mails an alert that is in the inbox. A failure is logged: the inbox still has it. */
export async function deliverAlert(
  services: Services,
  member: Member,
  alert: Alert,
): Promise<void> {
  const { title, body } = alertText(alert, member.language);
  const deliveries = await Promise.allSettled([
    services.push?.send(member.id, title, body, {
      id: alert.id,
      kind: alert.kind,
      leadId: alert.leadId,
    }),
    mailAlert(services, member, alert),
  ]);
  for (const delivery of deliveries) {
    if (delivery.status === 'rejected')
      logger.error(`The alert ${alert.id} was not delivered`, delivery.reason);
  }
}

export async function alertAdmins(services: Services, data: WorkspaceData, alert: Alert) {
  for (const admin of await readAll(data.members.where('role', '==', 'admin'))) {
    await sendAlert(services, data, admin, alert);
  }
}
