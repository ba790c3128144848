import dayjs from 'dayjs';
import { groupedBy } from '../lists';
import type { Notification } from './alert';

const MOST_LEFT_APART = 2;

export interface AlertGroup {
  id: string;
  newest: Notification;
  others: Notification[];
}

/** Three or more alerts of one kind and one day stand together, where the newest of them would. */
export function groupAlerts(newestFirst: readonly Notification[]): AlertGroup[] {
  const alike = groupedBy(
    newestFirst,
    ({ kind, createdAt }) => `${kind} ${dayjs(createdAt).format('YYYY-MM-DD')}`,
  );
  return [...alike]
    .flatMap(([id, alerts]): AlertGroup[] =>
      alerts.length > MOST_LEFT_APART
        ? [{ id, newest: alerts[0], others: alerts.slice(1) }]
        : alerts.map(alert => ({ id: alert.id, newest: alert, others: [] })),
    )
    .sort((a, b) => b.newest.createdAt - a.newest.createdAt);
}
