import { byId } from '../../../domain/lists';
import { DAY } from '../../../domain/time';
import { asNotification, deliverAlert } from '../alerts/sendAlert';
import { inTransaction } from '../core/inTransaction';
import { leadUpdate } from '../core/workspaceData';
import { writeChanges } from '../sequences/changeEnrolments';
import { planEnrolments } from '../sequences/enrol';
import type { Services } from '../services';
import { deliveriesIn } from '../webhooks/collections';
import { tryDelivery } from '../webhooks/deliver';
import { firingsIn } from './collections';
import type { Effect, Move } from './effects';

/** Far longer than Cloud Functions goes on redelivering an event. */
const FIRING_KEPT_FOR = 30 * DAY;

/** Writes all of a move's effects in one commit, unless that was done before or the move is undone, and then sends them. */
export async function applyEffects(services: Services, move: Move, effects: Effect[]) {
  const { data, changeId, lead, workspace, now } = move;
  const { tasks, notices, sequences, deliveries } = gathered(effects);

  const hasFired = await inTransaction(data, async transaction => {
    const firing = firingsIn(data).doc(changeId);
    if ((await transaction.get(firing)).exists) return false;
    if (!(await transaction.get(data.stageChanges.doc(changeId))).exists) return false;
    const start = { hours: workspace, byMemberId: null, now, moveId: changeId, again: false };
    const plans = await Promise.all(
      sequences.map(sequence => planEnrolments(transaction, data, [lead], { ...start, sequence })),
    );

    transaction.create(firing, {
      id: changeId,
      leadId: lead.id,
      taskIds: tasks.map(({ id }) => id),
      alerts: notices.map(({ member, id }) => ({ memberId: member.id, id })),
      deliveryIds: deliveries.map(({ id }) => id),
      expiresAt: now + FIRING_KEPT_FOR,
    });
    for (const { changes } of plans) writeChanges(transaction, data, changes);
    for (const task of tasks) transaction.set(data.tasks.doc(task.id), task);
    if (tasks.length > 0) transaction.update(data.leads.doc(lead.id), leadUpdate({}));
    for (const each of deliveries) transaction.set(deliveriesIn(data).doc(each.id), each);
    for (const { member, alert } of notices) {
      transaction.set(data.notificationsOf(member.id).doc(alert.id), asNotification(alert, now));
    }
    return true;
  });
  if (!hasFired) return;

  await Promise.all([
    ...notices.map(({ member, alert }) => deliverAlert(services, member, alert)),
    ...deliveries.map(({ id }) => tryDelivery(services, data, id, now)),
  ]);
}

/** Two triggers that come to the same thing do it once. */
function gathered(effects: Effect[]) {
  const distinct = <T extends { id: string }>(items: T[]) => [...byId(items).values()];
  return {
    tasks: effects.flatMap(({ task }) => task ?? []),
    notices: distinct(
      effects.flatMap(({ notice }) =>
        notice?.member.active ? { ...notice, id: notice.alert.id } : [],
      ),
    ),
    sequences: distinct(effects.flatMap(({ sequence }) => sequence ?? [])),
    deliveries: distinct(effects.flatMap(({ delivery }) => delivery ?? [])),
  };
}
