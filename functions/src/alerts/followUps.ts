import { followUpAlert } from '../../../domain/alerts/alert';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { asRecords, readOne } from '../core/records';
import type { Services } from '../services';
import { sendAlert } from './sendAlert';
import { sinceLastRun } from './sinceLastRun';

/** Alerts each owner whose follow-up has fallen due. */
export function alertDueFollowUps(services: Services, now: number): Promise<void> {
  return sinceLastRun(services.db, 'alertDueFollowUps', now, run => {
    const fallenDue = services.db
      .collectionGroup('leads')
      .withConverter(asRecords<Lead>())
      .where('deletedAt', '==', null)
      .where('nextFollowUpAt', '>', new Date(run.since))
      .where('nextFollowUpAt', '<=', new Date(now))
      .orderBy('nextFollowUpAt');

    return run.forEach(fallenDue, async (snapshot, data) => {
      const lead = snapshot.data();
      const dueAt = openFollowUpAt(lead);
      if (dueAt === null) return;
      const owner = await readOne(data.members.doc(lead.ownerId));
      if (owner) await sendAlert(services, data, owner, followUpAlert(lead, dueAt));
    });
  });
}
