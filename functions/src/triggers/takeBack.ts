import { inTransaction } from '../core/inTransaction';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import { takeBackEnrolments } from '../sequences/moves';
import type { Services } from '../services';
import { deliveriesIn } from '../webhooks/collections';
import { ended } from '../webhooks/delivery';
import { firingsIn } from './collections';

/**
 * Takes back what followed from a move or a status edit that has been undone. A message that
 * was sent, a webhook that was delivered and a task that was done stay. It bears a repeat.
 */
export function takeBack(
  { clock }: Services,
  data: WorkspaceData,
  leadId: string,
  changeId: string,
): Promise<void> {
  return inTransaction(data, async transaction => {
    const lead = (await transaction.get(data.leads.doc(leadId))).data();
    const isUndone = !(await transaction.get(data.stageChanges.doc(changeId))).exists;
    if (!lead || !isUndone) return;

    const found = (await transaction.get(firingsIn(data).doc(changeId))).data();
    const firing = found?.leadId === leadId ? found : undefined;
    const { taskIds = [], deliveryIds = [], alerts = [] } = firing ?? {};
    const [tasks, deliveries] = await Promise.all([
      Promise.all(taskIds.map(id => transaction.get(data.tasks.doc(id)))),
      Promise.all(deliveryIds.map(id => transaction.get(deliveriesIn(data).doc(id)))),
    ]);
    await takeBackEnrolments(transaction, data, { lead, changeId, now: clock() });

    const openTasks = tasks.filter(task => task.data()?.done === false);
    for (const { ref } of openTasks) transaction.delete(ref);
    if (openTasks.length > 0) transaction.update(data.leads.doc(leadId), leadUpdate({}));
    for (const { memberId, id } of alerts)
      transaction.delete(data.notificationsOf(memberId).doc(id));
    for (const each of deliveries) {
      const delivery = each.data();
      if (delivery?.body) transaction.set(each.ref, ended(delivery, 'cancelled'));
    }
  });
}
