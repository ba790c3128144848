import { alertText } from '../../domain/alerts/wording';
import { readAll } from '../../functions/src/core/records';

/** A member's alerts, oldest first, each with its title and body in English. */
export async function inboxOf({ data }, member) {
  const alerts = await readAll(data.notificationsOf(member.id).orderBy('createdAt'));
  return alerts.map(alert => ({ ...alert, ...alertText(alert, 'en') }));
}
